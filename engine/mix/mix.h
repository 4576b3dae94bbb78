// Turns a Mix of src/platform/engine.ts into the finished song and its stems.
#pragma once

#include "mix/stretch.h"

namespace linnet::mix {

struct Master {
  Gains gains;
  /** Levels from 0 to 1, evenly spaced over the song. */
  std::vector<float> waveform;
};

Master mix(const Json& request, const std::filesystem::path& home,
           const std::filesystem::path& out);

}  // namespace linnet::mix
