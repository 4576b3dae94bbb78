// Holds a sound's true peaks, those between its samples included, under the master's ceiling.
#pragma once

#include "mix/gain_curve.h"

namespace linnet::mix {

inline constexpr Timing kLimiterTiming{.attackSec = 0.005, .holdSec = 0.012, .releaseSec = 0.05};

Curve limiterGains(StereoSpan sound);

}  // namespace linnet::mix
