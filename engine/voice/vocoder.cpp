#include "voice/vocoder.h"

#include "voice/curves.h"

namespace linnet::voice {
namespace {

/** The mean square of a complex number whose parts are uniform from -1 to 1. */
constexpr float kRandomPower = 2.0f / 3;

/** Grains of noise that overlap by half under this window keep a steady power. */
const std::array<float, 2 * kHop> kGrainWindow = [] {
  std::array<float, 2 * kHop> window;
  for (int i = 0; i < 2 * kHop; ++i) window[i] = std::sin(kPi * (i + 0.5) / (2 * kHop));
  return window;
}();

}  // namespace

Vocoder::Cycle Vocoder::cycleOf(const Sound& sound) {
  std::array<std::complex<float>, kCycleSize / 2 + 1> spectrum{};
  for (int i = 0; i < kMostHarmonics; ++i)
    spectrum[i + 1] = sound.harmonics[i] * (kCycleSize / 2.0f);
  Cycle cycle;
  cycleFft_.inverse(spectrum, std::span(cycle).first(kCycleSize));
  cycle.back() = cycle.front();
  return cycle;
}

Vocoder::Hop Vocoder::nextNoise(const Sound& sound) {
  const float scale = 2 * kHop * std::sqrt(kNoiseBinHz / (2 * kRandomPower));
  std::array<std::complex<float>, kNoiseBins> spectrum{};
  for (int bin = 1; bin < kNoiseBins - 1; ++bin) {
    spectrum[bin] =
        std::complex<float>{random_.next(), random_.next()} * (scale * sound.noise[bin]);
  }
  std::array<float, 2 * kHop> grain;
  noiseFft_.inverse(spectrum, grain);
  Hop noise;
  for (int i = 0; i < kHop; ++i) {
    noise[i] = noiseTail_[i] + grain[i] * kGrainWindow[i];
    noiseTail_[i] = grain[kHop + i] * kGrainWindow[kHop + i];
  }
  return noise;
}

void Vocoder::advance(const Sound& sound, std::span<float, kHop> out) {
  const Cycle cycle = cycleOf(sound);
  const Hop noise = nextNoise(sound);
  const float fromHz = pitchHz_ > 0 ? pitchHz_ : sound.pitchHz;
  for (int i = 0; i < kHop; ++i) {
    const float share = static_cast<float>(i) / kHop;
    phase_ += static_cast<uint32_t>(mix(fromHz, sound.pitchHz, share) * (0x1p32f / kSampleRate));
    const float turn = (phase_ >> 8) * 0x1p-24f, place = turn * kCycleSize;
    const float puff = 1 + mix(pulsing_, sound.pulsing, share) * (std::abs(4 * turn - 2) - 1);
    out[i] +=
        mix(between(cycle_.data(), place), between(cycle.data(), place), share) + puff * noise[i];
  }
  cycle_ = cycle;
  pitchHz_ = sound.pitchHz;
  pulsing_ = sound.pulsing;
}

}  // namespace linnet::voice
