// Harmonics plus noise. Each hop's harmonics become one cycle of a wave, which an oscillator plays
// while fading from the cycle before, so the cost does not depend on the pitch.
#pragma once

#include <array>
#include <complex>

#include "core/audio.h"
#include "dsp/fft.h"
#include "dsp/noise.h"

namespace linnet::voice {

inline constexpr int kHop = 256;
inline constexpr double kHopSec = static_cast<double>(kHop) / kSampleRate;
inline constexpr int kMostHarmonics = 160;
inline constexpr int kNoiseBins = kHop + 1;
inline constexpr float kNoiseBinHz = kSampleRate / (2.0f * kHop);

/** The voice at one instant. */
struct Sound {
  float pitchHz = 0;
  /** Each harmonic's amplitude and phase, from the fundamental up. */
  std::array<std::complex<float>, kMostHarmonics> harmonics{};
  /** Amplitude per root hertz. */
  std::array<float, kNoiseBins> noise{};
  /** How far the noise comes in puffs, one per cycle, as it does through vibrating folds. */
  float pulsing = 0;
};

class Vocoder {
 public:
  explicit Vocoder(uint32_t seed) : random_(seed) {}

  /** Adds the hop of samples that leads from the last sound, or from silence, to this one. */
  void advance(const Sound& sound, std::span<float, kHop> out);

 private:
  static constexpr int kCycleSize = 1024;
  using Cycle = std::array<float, kCycleSize + 1>;
  using Hop = std::array<float, kHop>;

  Cycle cycleOf(const Sound& sound);
  Hop nextNoise(const Sound& sound);

  dsp::Fft cycleFft_{kCycleSize}, noiseFft_{2 * kHop};
  dsp::Noise random_;
  Cycle cycle_{};
  Hop noiseTail_{};
  float pitchHz_ = 0, pulsing_ = 0;
  /** Wraps once per cycle. */
  uint32_t phase_ = 0;
};

}  // namespace linnet::voice
