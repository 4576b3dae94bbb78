#include "mix/bus.h"

#include "core/clip_file.h"

namespace linnet::mix {

Bus::Bus(const Json& placed, const std::filesystem::path& home) {
  for (const Json& entry : placed.items()) {
    const auto path = pathInside(home, entry["clip"].string());
    const int first = toFrames(entry["startSec"].number(-kLongestClipSec, kLongestClipSec));
    entries_.push_back({path, first, first + ClipReader(path).frames()});
  }
}

// A file is open only while it is read, since a phone allows an app few at once.
void Bus::addTo(int first, StereoSpan sound, std::span<float> lead) const {
  const int end = first + static_cast<int>(sound.size());
  for (const Entry& entry : entries_) {
    if (entry.first < end && entry.end > first)
      ClipReader(entry.path).addTo(first - entry.first, sound, lead);
  }
}

}  // namespace linnet::mix
