// Mixing only a part of a song again. Every other sample is copied from an earlier master, so it
// stays the same whatever has changed in the singer, the band or the mix since.
#pragma once

#include <filesystem>

#include "codec/flac_run.h"
#include "core/json.h"

namespace linnet::mix {

/** A mix writes the song first, and then its stems in this order. */
inline constexpr const char* kStemNames[] = {"vocals", "band", "lead"};

class Patch {
 public:
  Patch(const Json& json, const std::filesystem::path& home, int songFrames);

  /** How many of a mix's files the earlier master has. */
  size_t files() const { return earlier_.size(); }
  bool touches(int stretch) const;
  /** A stretch of one earlier file. Throws if that file is damaged, or not as long as the song. */
  Track read(size_t file, int stretch) const;
  /** Replaces what the patch covers of `sound`, fading in and out just inside its ends. */
  void lay(const codec::FlacRun& fresh, int stretch, Track& sound) const;

 private:
  int first_, end_, songFrames_;
  std::vector<std::filesystem::path> earlier_;
};

}  // namespace linnet::mix
