// An ID3v2.4 tag, which is where players look for a WAV file's cover and lyrics.
#pragma once

#include "codec/label.h"

namespace linnet::codec {

std::string id3Tag(const Label& label);

}  // namespace linnet::codec
