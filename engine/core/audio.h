// The engine's one sample rate, and the units that all its parts share.
#pragma once

#include <cmath>
#include <cstddef>
#include <span>
#include <vector>

namespace linnet {

inline constexpr int kSampleRate = 44100;
inline constexpr double kPi = 3.14159265358979323846;

using Samples = std::vector<float>;

/** Two channels of equal length that something else owns. */
struct StereoSpan {
  std::span<float> left, right;

  size_t size() const { return left.size(); }
  StereoSpan subspan(size_t first, size_t count) const {
    return {left.subspan(first, count), right.subspan(first, count)};
  }
};

/** A stereo recording that grows as it is played into. */
struct Track {
  Samples left, right;

  StereoSpan whole() { return {left, right}; }
  StereoSpan at(size_t first, size_t count) {
    if (first + count > left.size()) resize(first + count);
    return whole().subspan(first, count);
  }
  void resize(size_t frames) {
    left.resize(frames);
    right.resize(frames);
  }
};

inline int toFrames(double sec) { return static_cast<int>(std::lround(sec * kSampleRate)); }
inline float dbToGain(double db) { return static_cast<float>(std::pow(10.0, db / 20)); }
inline double midiToHz(double pitch) { return 440 * std::exp2((pitch - 69) / 12); }

}  // namespace linnet
