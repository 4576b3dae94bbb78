// Copies a song's FLAC frames, as they are, under another label.
#pragma once

#include <filesystem>

#include "codec/label.h"

namespace linnet::codec {

void writeFlac(const std::filesystem::path& song, const Label& label,
               const std::filesystem::path& path);

}  // namespace linnet::codec
