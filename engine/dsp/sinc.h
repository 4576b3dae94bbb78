// The ideal low-pass, tapered to a finite length: what interpolators and FIR filters are cut from.
#pragma once

#include "core/audio.h"

namespace linnet::dsp {

/** The response `at` samples from the centre, for a cutoff given as a share of the whole band. */
inline float taperedSinc(double at, double halfWidth, double cutoff = 1) {
  const double ideal = at == 0 ? cutoff : std::sin(kPi * cutoff * at) / (kPi * at);
  const double angle = kPi * at / halfWidth;
  return static_cast<float>(ideal * (0.42 + 0.5 * std::cos(angle) + 0.08 * std::cos(2 * angle)));
}

}  // namespace linnet::dsp
