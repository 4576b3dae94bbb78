// Writes a song's FLAC as WAV. The label follows the samples, so they always start at byte 44.
#pragma once

#include <filesystem>

#include "codec/label.h"

namespace linnet::codec {

void writeWav(const std::filesystem::path& song, const Label& label,
              const std::filesystem::path& path);

}  // namespace linnet::codec
