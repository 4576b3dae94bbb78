#include "voice/vocoder.h"

#include <gtest/gtest.h>

#include "dsp/vectors.h"

namespace linnet::voice {
namespace {

/** A steady sound, without the hop in which it fades in. */
Samples sustain(const Sound& sound, int hops) {
  Vocoder vocoder(1);
  Samples out(hops * kHop);
  for (int hop = 0; hop < hops; ++hop) {
    vocoder.advance(sound, std::span(out).subspan(hop * kHop).first<kHop>());
  }
  return {out.begin() + kHop, out.end()};
}

TEST(Vocoder, PlaysEachHarmonicAtItsAmplitudeAndPhase) {
  Sound sound{.pitchHz = 220};
  sound.harmonics[0] = 0.5f;
  sound.harmonics[9] = std::polar(0.1f, 1.0f);
  const Samples out = sustain(sound, 20);
  for (size_t i = 0; i < out.size(); ++i) {
    const double angle = 2 * kPi * 220 * (kHop + i + 1) / kSampleRate;
    ASSERT_NEAR(out[i], 0.5 * std::cos(angle) + 0.1 * std::cos(10 * angle + 1), 2e-4);
  }
}

TEST(Vocoder, MakesNoiseOfTheGivenDensity) {
  Sound sound{.pitchHz = 220};
  sound.noise.fill(std::sqrt(0.01f / (kSampleRate / 2)));
  EXPECT_NEAR(dsp::meanSquare(sustain(sound, 200)), 0.01, 0.0005);
}

}  // namespace
}  // namespace linnet::voice
