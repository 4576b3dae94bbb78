// An exponential function that compilers can vectorise, which they cannot do with std::exp.
#pragma once

#include <numbers>

#include "dsp/vectors.h"

namespace linnet::dsp {

/** The relative error is below 1e-6. `x` is clamped to the range from -80 to 80. */
inline float approximateExp(float x) {
  // ln 2 is split in two, so that its product with `exponent` is exact (Cody and Waite).
  constexpr float kLn2High = 355.0f / 512;
  constexpr auto kLn2Low = static_cast<float>(std::numbers::ln2 - kLn2High);
  x = std::min(std::max(x, -80.0f), 80.0f);
  // std::max returns its first argument for a NaN, which keeps `exponent` in range.
  const int32_t exponent = nearest(std::max(-80.0f, x) * std::numbers::log2e_v<float>);
  const float remainder = x - exponent * kLn2High - exponent * kLn2Low;
  float series = 1.0f / 720;
  for (const float coefficient : {1.0f / 120, 1.0f / 24, 1.0f / 6, 1.0f / 2, 1.0f, 1.0f}) {
    series = series * remainder + coefficient;
  }
  const float powerOfTwo = std::bit_cast<float>((exponent + 127) << 23);
  return series * powerOfTwo;
}

}  // namespace linnet::dsp
