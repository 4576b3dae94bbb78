// A room: three stages of diffusion feeding a network of sixteen delay lines.
#pragma once

#include "core/audio.h"

namespace linnet::dsp {

struct Room {
  /** The time that the middle frequencies take to fall by 60 dB. */
  double decaySec = 1.6;
  double preDelaySec = 0.01;
  double lowCutHz = 180;
  double highCutHz = 8000;
};

/**
 * Adds the reverberation of `send` to `out`, which should be longer by about `decaySec`.
 * Between the cuts it has about the energy of `send` in each channel, whatever the decay.
 */
void addReverb(std::span<const float> send, const Room& room, StereoSpan out);

}  // namespace linnet::dsp
