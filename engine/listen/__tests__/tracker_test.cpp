#include "listen/tracker.h"

#include "__tests__/helpers.h"

namespace linnet::listen {
namespace {

TEST(Tracker, FindsEveryPitchFromABassToAWhistle) {
  for (double pitch = 37; pitch <= 107.5; pitch += 0.7) {
    const auto track = trackPitch(test::sine(midiToHz(pitch) * kSampleRate / kRateHz, 0.1));
    EXPECT_NEAR(track.pitches[track.pitches.size() / 2], pitch, 0.1);
  }
}

TEST(Tracker, FindsNoPitchInNoiseOrSilence) {
  for (const Samples& sound : {test::noise(1, 1), Samples(kRateHz), Samples()}) {
    const auto track = trackPitch(sound);
    EXPECT_EQ(track.pitches, std::vector<float>(sound.size() * kFramesPerSec / kRateHz));
  }
}

}  // namespace
}  // namespace linnet::listen
