// Gains that move over time with a finite memory. Unlike a compressor's feedback, each value
// depends only on its near neighbours, so a change in one place leaves the rest of a song as it
// was.
#pragma once

#include "core/audio.h"

namespace linnet::mix {

/** A curve has one value for each hop, which holds at the hop's first frame. */
inline constexpr int kHopFrames = 64;
using Curve = std::vector<float>;

struct Timing {
  double attackSec, holdSec, releaseSec;

  /** The farthest that a value is felt, either way. */
  constexpr double reachSec() const {
    return holdSec + releaseSec + 4.0 * kHopFrames / kSampleRate;
  }
};

/** A curve that rises ahead of each hop's amount, covers that whole hop, holds and falls away. */
Curve anticipate(const Curve& amounts, const Timing& timing);
void applyCurve(const Curve& gains, std::span<float> samples);

}  // namespace linnet::mix
