// Reads the sound files that users bring: WAV, FLAC and MP3, whatever their names.
#pragma once

#include <filesystem>

#include "core/audio.h"

namespace linnet::codec {

/** At most `maxSec` of a file, in mono at `rateHz`. Only in a WAV file is `fromSec` exact. */
Samples decodeSound(const std::filesystem::path& path, int rateHz, double maxSec,
                    double fromSec = 0);

/**
 * Converts the input to a 16-bit mono WAV file, and returns its duration in seconds. For an input
 * of `maxSec` or longer it returns `maxSec`, and may write nothing.
 */
double copySound(const std::filesystem::path& inputPath, int rateHz, double maxSec,
                 const std::filesystem::path& outputPath);

}  // namespace linnet::codec
