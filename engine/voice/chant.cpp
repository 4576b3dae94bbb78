#include "voice/chant.h"

#include "core/audio.h"

namespace linnet::voice {
namespace {

/** WORLD codes log power as a cosine transform of this many points, even in mel from 40 Hz up. */
constexpr int kCodedPoints = 512;
constexpr float kBottomHz = 40, kMelBreakHz = 700;
const float kBandStep = std::log((kTopHz + kMelBreakHz) / (kBottomHz + kMelBreakHz)) / kBands;
/** The teacher's sound runs ahead of its own alignment. */
constexpr double kLeadSec = 0.055;

/** The layer that sums a frame's cepstrum over `wave`, halved to turn power into amplitude. */
Linear cepstralSum(double (*wave)(double)) {
  Matrix weight(kBands, kFrameSize);
  for (int band = 0; band < kBands; ++band) {
    const double angle = kPi * (band * kCodedPoints / kBands + 0.5) / kCodedPoints;
    for (int k = 0; k < kCepstrumSize; ++k) {
      weight[band][k] = wave(k * angle) * (k == 0 ? 0.5 : std::sqrt(0.5));
    }
  }
  return Linear(weight.values, Bands{});
}

}  // namespace

float bandHz(float band) {
  return (kBottomHz + kMelBreakHz) * std::exp(band * kBandStep) - kMelBreakHz;
}

float bandAt(float hz) {
  const float band = std::log((hz + kMelBreakHz) / (kBottomHz + kMelBreakHz)) / kBandStep;
  return std::clamp(band, 0.0f, kBands - 1.001f);
}

const Bands& bandWidthsHz() {
  static const Bands widths = [] {
    Bands all;
    for (int band = 0; band < kBands; ++band) all[band] = bandHz(band + 0.5f) - bandHz(band - 0.5f);
    return all;
  }();
  return widths;
}

int Chant::tokenAt(int frame) const {
  const auto second = tokenStarts.begin() + 1;
  return static_cast<int>(std::upper_bound(second, tokenStarts.end() - 1, frame) - second);
}

Curve Chant::levelDb(float lowHz, float highHz) const {
  const Bands& widths = bandWidthsHz();
  const int low = static_cast<int>(bandAt(lowHz)) + 1, high = static_cast<int>(bandAt(highHz));
  Curve levels(frames());
  for (int frame = 0; frame < frames(); ++frame) {
    float power = 1e-9f;
    for (int band = low; band <= high; ++band) {
      power += std::exp(2 * logAmplitude[frame][band]) * widths[band];
    }
    levels[frame] = 10 * std::log10(power);
  }
  return levels;
}

Chant decode(const Reading& reading) {
  // The mel scale is close to an all-pass warp, under which the minimum phase is the sine series.
  static const Linear toLogAmplitude = cepstralSum([](double x) { return std::cos(x); });
  static const Linear toPhase = cepstralSum([](double x) { return -std::sin(x); });

  const int frames = reading.frames.rows();
  Chant chant{.logAmplitude = toLogAmplitude(reading.frames),
              .phase = toPhase(reading.frames),
              .noiseDb = Matrix(frames, kNoiseBands),
              .voiced = Curve(frames),
              .vowel = Curve(frames),
              .tokenStarts = {-kLeadSec / kChantFrameSec}};
  for (int frame = 0; frame < frames; ++frame) {
    for (int band = 0; band < kNoiseBands; ++band) {
      chant.noiseDb[frame][band] = std::min(0.0f, 10 * reading.frames[frame][kCepstrumSize + band]);
    }
    chant.voiced[frame] = reading.frames[frame][kVoicingColumn] > 0;
  }
  for (const int slots : reading.slots) {
    chant.tokenStarts.push_back(chant.tokenStarts.back() + slots * kFramesPerSlot);
  }
  return chant;
}

}  // namespace linnet::voice
