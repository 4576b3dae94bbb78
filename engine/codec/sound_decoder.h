// Reads the sound files that users bring: WAV, FLAC and MP3, whatever their names.
#pragma once

#include <filesystem>

#include "core/audio.h"

namespace linnet::codec {

/** At most the first `maxSec` of a file, in mono at `rateHz`. */
Samples decodeSound(const std::filesystem::path& path, int rateHz, double maxSec);

}  // namespace linnet::codec
