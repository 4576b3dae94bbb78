// An echo that bounces from side to side and grows duller each time.
#pragma once

#include "core/audio.h"

namespace linnet::dsp {

struct Echo {
  double delaySec = 0.375;
  /** Each repeat's level against the one before; below 1. */
  double feedback = 0.35;

  /** The time that the repeats take to fall by 60 dB. */
  double tailSec() const;
};

/** Adds the repeats of `send` to `out`, which should be longer by `tailSec`. The first is at full
 * level. */
void addEcho(std::span<const float> send, const Echo& echo, StereoSpan out);

}  // namespace linnet::dsp
