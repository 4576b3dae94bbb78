#include <numeric>
#include <utility>

#include "__tests__/helpers.h"
#include "band/drum_machine.h"
#include "band/sampler.h"
#include "band/synth.h"
#include "dsp/biquad.h"

namespace linnet::test {
namespace {

using namespace band;

const std::filesystem::path kBankFolder = LINNET_ASSETS "/instruments";

Sampler sampled(int program) { return {Bank::open(kBankFolder), Sampler::Kind::kPitched, program}; }

Synth synth(const std::string& wave) {
  return Synth(
      Json::parse(R"({"oscillators":[{"level":1,"wave":")" + wave +
                  R"("}],"amp":{"attackSec":0,"decaySec":0,"sustain":1,"releaseSec":0}})"));
}

Samples played(Instrument&& instrument, float pitch, double sec, float velocity = 0.75f) {
  Track track;
  instrument.play({0, toFrames(sec), pitch, velocity}, track);
  return track.left;
}

Samples slopes(Samples samples) {
  samples.push_back(0);
  std::adjacent_difference(samples.begin(), samples.end(), samples.begin());
  return samples;
}

double trebleDb(Samples samples) {
  for (int pass = 0; pass < 2; ++pass) dsp::Biquad::highPass(2500).process(samples);
  return levelDb(samples);
}

int centsSharp(const Samples& samples, double pitch) {
  std::pair<double, int> best{-1000, 0};
  for (int cents = -100; cents <= 100; cents += 4) {
    best = std::max(best, {toneDb(samples, midiToHz(pitch + cents / 100.0)), cents});
  }
  return best.second;
}

TEST(Sampler, PlaysInTune) {
  for (const int program : {0, 4, 11, 24, 33, 56, 71, 73}) {
    for (const float pitch : {57, 70}) {
      const Samples note = between(played(sampled(program), pitch, 0.6), 0.1, 0.6);
      EXPECT_LE(std::abs(centsSharp(note, pitch)), 12) << program << " at " << pitch;
    }
  }
}

TEST(Sampler, AHarderNoteIsLouderAndBrighter) {
  for (const int program : {0, 24, 25}) {
    const Samples soft = played(sampled(program), 60, 0.3, 0.3f),
                  hard = played(sampled(program), 60, 0.3, 1);
    const double louder = levelDb(hard) - levelDb(soft);
    EXPECT_GT(louder, 10) << program;
    EXPECT_GT(trebleDb(hard) - trebleDb(soft), louder + 3) << program;
  }
}

TEST(Sampler, HoldsALoopForAsLongAsTheKeyAndThenStops) {
  const Samples note = played(sampled(73), 72, 20);
  EXPECT_NEAR(levelDb(between(note, 18, 20)), levelDb(between(note, 2, 4)), 2);
  EXPECT_LT(note.size(), toFrames(21.5));
  EXPECT_LT(std::abs(note.back()), 1e-4);
}

TEST(Bank, DecodesOnlyWhatIsPlayedAndStaysInItsBudget) {
  const auto bank = std::make_shared<Bank>(kBankFolder);
  const auto piano = [&](float pitch, double sec, float velocity) {
    return played(Sampler(bank, Sampler::Kind::kPitched, 0), pitch, sec, velocity);
  };
  const Samples first = piano(60, 0.2, 1);
  EXPECT_LT(bank->decodedBytes(), 300'000u);
  for (int key = 27; key < 90; key += 2) {
    for (const float velocity : {0.5f, 1.0f}) piano(key, 6, velocity);
  }
  EXPECT_LE(bank->decodedBytes(), 32u << 20);
  EXPECT_TRUE(piano(60, 0.2, 1) == first);
}

TEST(Bank, ReportsADamagedRecording) {
  const Scratch folder;
  const Preset piano(Json::parse(InputFile(kBankFolder / "sampled-0.json").readAll()));
  Recording recording = piano.recording(piano.zones().front());
  std::vector<std::byte> stream(recording.bytes);
  InputFile(kBankFolder / "recordings.bin").read(std::exchange(recording.offset, 0), stream);
  OutputFile copy(folder / "recordings.bin");
  copy.append(stream);
  copy.commit();
  const auto decode = [&] { Bank(folder.path()).decode(recording, 1); };
  EXPECT_EQ(failureOf(decode), "");
  flipByte(folder / "recordings.bin", 3000);
  EXPECT_TRUE(failureOf(decode).starts_with("Damaged file"));
}

TEST(Synth, KeepsAliasesOutOfHearing) {
  constexpr float kPitch = 96;
  const double hz = midiToHz(kPitch);
  for (const char* wave : {"saw", "square", "triangle"}) {
    const Samples note = between(played(synth(wave), kPitch, 0.5), 0.1, 0.4);
    for (int harmonic = 16; harmonic <= 26; ++harmonic) {
      EXPECT_LT(toneDb(note, std::abs(kSampleRate - harmonic * hz)), toneDb(note, hz) - 48) << wave;
    }
  }
}

TEST(Synth, StartsAndStopsWithoutAClickEvenWithNoEnvelope) {
  for (const double sec : {0.1, 0.1037, 0.1071}) {
    const Samples note = played(synth("sine"), 40, sec);
    EXPECT_LT(dsp::peak(slopes(note)), 0.02 * dsp::peak(note));
  }
}

TEST(Drums, EveryKeySoundsAndDiesAway) {
  for (int key = 35; key <= 82; ++key) {
    std::vector<Samples> hits = {played(DrumMachine(DrumModel::kDeep), key, 0.1),
                                 played(DrumMachine(DrumModel::kPunchy), key, 0.1)};
    for (const int kit : {0, 16, 32, 40}) {
      hits.push_back(played(Sampler(Bank::open(kBankFolder), Sampler::Kind::kKit, kit), key, 0.1));
    }
    for (const Samples& hit : hits) {
      EXPECT_GT(dsp::peak(hit), 0.002) << key;
      EXPECT_LT(dsp::peak(hit), 1) << key;
      EXPECT_LT(std::abs(hit.back()), 1e-4) << key;
    }
  }
}

}  // namespace
}  // namespace linnet::test
