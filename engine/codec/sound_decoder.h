// Reads the sound files that users bring: WAV, FLAC and MP3, whatever their names.
#pragma once

#include <filesystem>

#include "core/audio.h"

namespace linnet::codec {

/** At most `maxSec` of a file, in mono at `rateHz`. Only in a WAV file is `fromSec` exact. */
Samples decodeSound(const std::filesystem::path& path, int rateHz, double maxSec,
                    double fromSec = 0);

/** Streams the same into a 16-bit WAV file, and returns its length in seconds. */
double copySound(const std::filesystem::path& from, int rateHz, double maxSec,
                 const std::filesystem::path& to);

}  // namespace linnet::codec
