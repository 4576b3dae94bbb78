// Makes room for the words: while the lead sings, the band dips a little, and its centre dips
// further in the frequencies that carry speech.
#pragma once

#include "mix/gain_curve.h"

namespace linnet::mix {

inline constexpr Timing kDuckTiming{.attackSec = 0.06, .holdSec = 0.06, .releaseSec = 0.16};

void duck(StereoSpan band, std::span<const float> lead);

}  // namespace linnet::mix
