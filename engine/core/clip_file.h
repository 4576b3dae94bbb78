// A rendered clip on disk. Each block of each channel holds 16-bit samples with their own scale,
// so nothing clips and quiet tails stay clean, and a checksum, so damage is never played.
#pragma once

#include <filesystem>

#include "core/audio.h"
#include "core/files.h"

namespace linnet {

/** The longest song, with room for its last sounds to die away. */
inline constexpr double kLongestClipSec = 400;

struct Clip {
  /** The sound as it joins the mix, effects included. */
  Samples left, right;
  /** The lead voice alone and dry. Empty, or as long as the others. */
  Samples lead;
};

/** Throws on a sample that is not finite. Silence at the end is left out. */
void writeClip(const std::filesystem::path& path, const Clip& clip);
Clip readClip(const std::filesystem::path& path);

class ClipReader {
 public:
  explicit ClipReader(const std::filesystem::path& path);

  int frames() const { return frames_; }
  bool hasLead() const { return channels_ == 3; }
  /** Adds the frames from `first` on, which may lie outside the clip. `lead` may be empty. */
  void addTo(int first, StereoSpan sound, std::span<float> lead) const;

 private:
  InputFile file_;
  int frames_, channels_;
};

}  // namespace linnet
