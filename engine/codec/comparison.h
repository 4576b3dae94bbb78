// Holds a decoded copy of a song against the song itself.
#pragma once

#include <filesystem>

namespace linnet::codec {

struct Comparison {
  int frames, copyFrames;
  /** How late the song starts in the copy. */
  int delayFrames;
  /** The song's level over that of the difference, once the two are lined up. */
  double likenessDb;
};

Comparison compareSound(const std::filesystem::path& song, const std::filesystem::path& copy);

}  // namespace linnet::codec
