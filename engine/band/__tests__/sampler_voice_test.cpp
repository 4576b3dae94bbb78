#include "band/sampler_voice.h"

#include <gtest/gtest.h>

namespace linnet::band {
namespace {

constexpr double kHeldSec = 2;
constexpr float kHalfScale = 16384;

/** Plays a constant signal. Every envelope stage is 0 timecents, or 1 s, long. */
Track renderVoice(float sourceValue) {
  Settings settings{};
  settings[kAmpDelay] = -12000;
  settings[kCutoff] = 13500;
  SamplerVoice voice(settings, {0, toFrames(kHeldSec), 60, 1}, 1);
  Playhead::Block source;
  source.fill(sourceValue);
  Track track;
  while (!voice.isFinished()) {
    voice.advanceModulators();
    voice.addBlock(source, false, track);
  }
  return track;
}

double getReleaseSec(const Track& track) {
  return static_cast<double>(track.left.size()) / kSampleRate - kHeldSec;
}

TEST(SamplerVoice, EndsWhenItsReleaseHasFallenBy60Db) {
  EXPECT_NEAR(getReleaseSec(renderVoice(kHalfScale)), 60.0 / 96, 0.01);
}

TEST(SamplerVoice, EndsSoonAfterItsReleaseIfInaudible) {
  EXPECT_NEAR(getReleaseSec(renderVoice(0.5f)), 0.046, 0.005);
}

TEST(SamplerVoice, SlowAttackIsLinear) {
  const Track track = renderVoice(kHalfScale);
  EXPECT_NEAR(track.left[toFrames(0.25)] / track.left[toFrames(1.5)], 0.25, 1e-4);
}

}  // namespace
}  // namespace linnet::band
