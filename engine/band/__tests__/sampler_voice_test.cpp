#include "band/sampler_voice.h"

#include <gtest/gtest.h>

namespace linnet::band {
namespace {

constexpr double kHeldSec = 2;
constexpr float kHalfScale = 16384;

/** The source is silent outside the given interval. Each envelope stage lasts 1 s. */
Track renderVoice(double signalStartSec = 0, double signalEndSec = 10) {
  Settings settings{};
  settings[kAmpDelay] = -12000;
  settings[kCutoff] = 13500;
  SamplerVoice voice(settings, {0, toFrames(kHeldSec), 60, 1}, 1);
  Playhead::Block source;
  Track track;
  while (!voice.isFinished()) {
    const double sec = static_cast<double>(track.left.size()) / kSampleRate;
    source.fill(sec >= signalStartSec && sec < signalEndSec ? kHalfScale : 0);
    voice.advanceModulators();
    voice.addBlock(source, false, track);
  }
  return track;
}

double getReleaseSec(const Track& track) {
  return static_cast<double>(track.left.size()) / kSampleRate - kHeldSec;
}

TEST(SamplerVoice, EndsWhenItsReleaseHasFallenBy60Db) {
  EXPECT_NEAR(getReleaseSec(renderVoice()), 60.0 / 96, 0.01);
}

TEST(SamplerVoice, EndsSoonAfterItsReleaseIfInaudible) {
  EXPECT_NEAR(getReleaseSec(renderVoice(0, 1)), 0.046, 0.005);
}

TEST(SamplerVoice, PlaysARecordingWhoseLeadingSilenceOutlastsTheNote) {
  EXPECT_GT(dsp::peak(renderVoice(kHeldSec + 0.1).left), 0.1);
}

TEST(SamplerVoice, SlowAttackIsLinear) {
  const Track track = renderVoice();
  EXPECT_NEAR(track.left[toFrames(0.25)] / track.left[toFrames(1.5)], 0.25, 1e-4);
}

}  // namespace
}  // namespace linnet::band
