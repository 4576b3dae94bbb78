// Rewrites the M4A file of any system's encoder: labelled, with its index before its sound.
#pragma once

#include <filesystem>
#include <optional>

#include "codec/label.h"

namespace linnet::codec {

/** The part of the encoded sound that is the song. */
struct Trim {
  int delayFrames, frames;
};

/** Without a trim, what the encoder said of its delay is kept. The file is synced. */
void writeM4a(const std::filesystem::path& encoded, const Label& label,
              const std::optional<Trim>& trim, const std::filesystem::path& path);

}  // namespace linnet::codec
