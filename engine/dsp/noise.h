// Seeded random numbers that are the same on every platform, unlike <random>'s distributions.
#pragma once

#include <cstdint>

namespace linnet::dsp {

class Noise {
 public:
  explicit Noise(uint32_t seed) : counter_(scramble(seed)) {}

  uint32_t bits() { return scramble(counter_ += 0x9e3779b9u); }
  /** Uniform from -1 to 1. */
  float next() { return static_cast<int32_t>(bits()) * 0x1p-31f; }
  /** Uniform from 0 to just under 1. */
  float unit() { return (bits() >> 8) * 0x1p-24f; }

 private:
  static uint32_t scramble(uint32_t value) {
    value = (value ^ (value >> 16)) * 0x85ebca6bu;
    value = (value ^ (value >> 13)) * 0xc2b2ae35u;
    return value ^ (value >> 16);
  }

  uint32_t counter_;
};

}  // namespace linnet::dsp
