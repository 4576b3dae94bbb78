// Clip files laid out along a song, read a stretch at a time.
#pragma once

#include <filesystem>

#include "core/audio.h"
#include "core/json.h"

namespace linnet::mix {

class Bus {
 public:
  /** Takes a list of Placed paths, and throws at once if a file is missing or cut short. */
  Bus(const Json& placed, const std::filesystem::path& home);

  /** Adds the song's frames from `first` on. `lead` may be empty. */
  void addTo(int first, StereoSpan sound, std::span<float> lead) const;

 private:
  struct Entry {
    std::filesystem::path path;
    int first, end;
  };

  std::vector<Entry> entries_;
};

}  // namespace linnet::mix
