// Loops over samples, written so that SSE and NEON both run them and give the same result.
#pragma once

#include <algorithm>
#include <bit>
#include <cstdint>
#include <cstring>
#include <span>

namespace linnet::dsp {

using Float4 = float __attribute__((vector_size(16)));
using Int4 = int32_t __attribute__((vector_size(16)));

inline Float4 load4(const float* from) {
  Float4 value;
  std::memcpy(&value, from, sizeof value);
  return value;
}

inline void store4(float* to, Float4 value) { std::memcpy(to, &value, sizeof value); }
inline float sum4(Float4 value) { return (value[0] + value[2]) + (value[1] + value[3]); }

/** Rounds a value of less than 2^22, by adding a number so large that no fraction survives. */
inline int32_t nearest(float value) {
  constexpr float kLarge = 0x1.8p23f;
  return std::bit_cast<int32_t>(value + kLarge) - std::bit_cast<int32_t>(kLarge);
}

/** Bends a share from 0 to 1 so that it starts and ends gently. */
inline float ease(float share) { return share * share * (3 - 2 * share); }

/** The largest magnitude; not finite if any sample is not. */
inline float peak(std::span<const float> samples) {
  int32_t largest = 0;
  for (const float sample : samples) {
    largest = std::max(largest, std::bit_cast<int32_t>(sample) & INT32_MAX);
  }
  return std::bit_cast<float>(largest);
}

inline float dot(const float* a, const float* b, size_t count) {
  Float4 sums[4] = {};
  size_t i = 0;
  for (; i + 16 <= count; i += 16) {
    for (size_t k = 0; k < 4; ++k) sums[k] += load4(a + i + 4 * k) * load4(b + i + 4 * k);
  }
  float sum = sum4((sums[0] + sums[1]) + (sums[2] + sums[3]));
  for (size_t k = 0; k < count % 16; ++k) sum += a[i + k] * b[i + k];
  return sum;
}

inline float meanSquare(std::span<const float> samples) {
  return dot(samples.data(), samples.data(), samples.size()) / samples.size();
}

inline void addScaled(std::span<const float> from, float gain, std::span<float> to) {
  for (size_t i = 0; i < from.size(); ++i) to[i] += gain * from[i];
}

/** Multiplies by a gain that moves in a straight line, reaching `to` just after the last sample. */
inline void ramp(std::span<float> samples, float from, float to) {
  const int count = static_cast<int>(samples.size());
  const float slope = (to - from) / count;
  for (int i = 0; i < count; ++i) samples[i] *= from + slope * i;
}

}  // namespace linnet::dsp
