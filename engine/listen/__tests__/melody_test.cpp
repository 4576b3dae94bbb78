#include "listen/melody.h"

#include "__tests__/helpers.h"

namespace linnet::listen {
namespace {

const std::filesystem::path kPack = LINNET_ASSETS "/../models/covers/pack";
constexpr float kTune[] = {64, 67, 69, 72, 71, 66, 62, 65, 69, 74, 70, 63};
constexpr int kNoteFrames = kFramesPerSec / 2, kNoteSamples = kRateHz / 2;

template <typename Pitch>
void addTone(Samples& sound, float gain, Pitch pitchAt) {
  double phase = 0;
  for (size_t i = 0; i < sound.size(); ++i) {
    phase += 2 * kPi * midiToHz(pitchAt(i)) / kRateHz;
    for (int harmonic = 1; harmonic <= 8; ++harmonic) {
      sound[i] += gain * std::sin(harmonic * phase) / harmonic;
    }
  }
}

/** Each note of the chord is as loud as the tune. */
Samples tuneOverChord(float gain) {
  Samples sound(std::size(kTune) * kNoteSamples);
  addTone(sound, gain, [](size_t i) {
    return kTune[i / kNoteSamples] + 0.25 * std::sin(2 * kPi * 5.5 * i / kRateHz);
  });
  for (const double pitch : {36, 48, 55}) addTone(sound, gain, [=](size_t) { return pitch; });
  return sound;
}

TEST(Melody, FollowsATuneOverALouderChordAtAnyLevel) {
  for (const float gain : {0.1f, 0.002f}) {
    const auto track = trackMelody(kPack, tuneOverChord(gain));
    ASSERT_EQ(track.pitches.size(), std::size(kTune) * kNoteFrames);
    for (size_t note = 0; note < std::size(kTune); ++note) {
      EXPECT_NEAR(track.pitches[(note + 0.5) * kNoteFrames], kTune[note], 0.5);
    }
  }
}

TEST(Melody, FindsNoneInNoiseOrSilence) {
  for (const Samples& sound : {test::noise(1, 3.2), Samples(kRateHz), Samples(7), Samples()}) {
    EXPECT_EQ(trackMelody(kPack, sound).pitches,
              std::vector<float>(sound.size() * kFramesPerSec / kRateHz));
  }
}

TEST(Melody, NamesADamagedNetwork) {
  const test::Scratch pack;
  const auto file = pack / "melody.safetensors";
  for (const size_t offset : {3, 8, 12}) {
    copy_file(kPack / file.filename(), file, std::filesystem::copy_options::overwrite_existing);
    test::flipByte(file, offset);
    try {
      trackMelody(pack.path(), {});
      ADD_FAILURE() << offset;
    } catch (const std::exception& error) {
      EXPECT_NE(std::string(error.what()).find(file), std::string::npos) << error.what();
    }
  }
}

}  // namespace
}  // namespace linnet::listen
