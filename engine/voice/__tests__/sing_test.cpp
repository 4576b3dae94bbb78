#include "voice/sing.h"

#include <gtest/gtest.h>
#include <unistd.h>

#include "core/clip_file.h"
#include "dsp/biquad.h"
#include "dsp/noise.h"
#include "dsp/vectors.h"
#include "voice/contour.h"
#include "voice/take.h"

namespace linnet::voice {
namespace {

// "Seat", on A3 from 0.3 to 2.3 s.
const std::string kSeat = R"({
  "network": "en-thrush", "durSec": 4,
  "phrases": [{
    "tokens": [{"symbol": "$"}, {"symbol": "s"}, {"symbol": "ˈ"}, {"symbol": "i"}, {"symbol": "t"},
               {"symbol": "ˈ"}, {"symbol": "ɪ"}, {"symbol": "!"}, {"symbol": "$"}],
    "vowels": [{"fromToken": 2, "toToken": 4, "glides": false,
                "startSec": 0.3, "lastNoteSec": 0.3, "endSec": 2.3}],
    "shadow": {"fromToken": 5, "toToken": 7, "soundsSec": 0},
    "earliestSec": 0, "latestSec": 2.38}],
  "breaths": [], "backing": [],
  "lead": {
    "seed": 1, "vibratoHz": 5.5, "breathiness": 0.3, "formantScale": 1, "presenceDb": 3,
    "gainDb": 0, "consonantsDb": 0, "pan": 0, "lateSec": 0,
    "notes": [{"startSec": 0.3, "durSec": 2, "pitchMidi": 57, "scoopSemitones": 0,
               "vibratoSemitones": 0.3, "forceDb": 0, "swellDb": 3}]},
  "space": {"reverb": 0.4, "roomSec": 1.5, "echo": 0.2, "echoSec": 0.3}})";

Clip singSeat(const std::string& from = "", const std::string& to = "") {
  std::string text = kSeat;
  text.replace(text.find(from), from.size(), to);
  const std::filesystem::path path = testing::TempDir() + "sung-" + std::to_string(getpid());
  sing(Json::parse(text), LINNET_ASSETS, path);
  Clip clip = readClip(path);
  std::filesystem::remove(path);
  return clip;
}

double levelDb(const Samples& samples, double fromSec, double toSec) {
  const auto part = std::span(samples).subspan(toFrames(fromSec), toFrames(toSec - fromSec));
  return 10 * std::log10(dsp::meanSquare(part) + 1e-20);
}

TEST(Sing, HoldsTheNotesPitch) {
  const Samples lead = singSeat().lead;
  const float* held = &lead[toFrames(0.5)];
  const auto likeness = [&](int lag) { return dsp::dot(held, held + lag, toFrames(1)); };
  int period = 50;
  for (int lag = period; lag < 350; ++lag) {
    if (likeness(lag) > likeness(period)) period = lag;
  }
  EXPECT_NEAR(period, kSampleRate / 220.0, 1.5);
}

TEST(Sing, StartsTheVowelOnTheNoteAndReleasesTheClosingStop) {
  Samples low = singSeat().lead, high = low;
  dsp::Biquad::lowPass(600).process(low);
  dsp::Biquad::highPass(4000).process(high);
  EXPECT_GT(levelDb(high, 0.2, 0.27), levelDb(low, 0.2, 0.27) + 10);
  EXPECT_GT(levelDb(low, 0.32, 0.36), levelDb(low, 0.2, 0.27) + 15);
  EXPECT_GT(levelDb(high, 2.28, 2.38), -45);
}

TEST(Sing, SwellsALongNote) {
  const Samples lead = singSeat().lead;
  EXPECT_NEAR(levelDb(lead, 0.4, 2), -20, 3);
  EXPECT_GT(levelDb(lead, 1.2, 1.7), levelDb(lead, 0.4, 0.8) + 0.5);
}

TEST(Sing, GlidesBetweenTheNotesOfAMelisma) {
  Part part = readVocalClip(Json::parse(kSeat)).lead;
  part.notes = {{0, 0.3, 60, 0, 0, 0, 0}, {0.3, 0.15, 64, 0, 0, 0, 0}, {0.45, 0.3, 62, 0, 0, 0, 0}};
  const Curve pitch = shapeContour(part, 150, 0.005).pitchMidi;
  EXPECT_NEAR(pitch[72], 64, 0.4);
  for (size_t i = 1; i < pitch.size(); ++i) EXPECT_NEAR(pitch[i], pitch[i - 1], 0.6);
}

TEST(Sing, LetsASpokenNoteFall) {
  Part part = readVocalClip(Json::parse(kSeat)).lead;
  part.notes = {{0, 0.3, 50, 0, 0, 0, 0, 4, 6}};
  const Contour contour = shapeContour(part, 60, 0.005);
  EXPECT_NEAR(contour.pitchMidi[15] - contour.pitchMidi[45], 2, 0.4);
  EXPECT_GT(contour.forceDb[15], contour.forceDb[45] + 1);
}

TEST(Sing, DipsBeforeARepeatedNote) {
  const Samples lead = singSeat("\"swellDb\": 3}", R"("swellDb": 0},
    {"startSec": 1.3, "durSec": 1, "pitchMidi": 57, "scoopSemitones": 0, "vibratoSemitones": 0,
     "forceDb": 0, "swellDb": 0, "dipDb": 11})")
                           .lead;
  EXPECT_LT(levelDb(lead, 1.255, 1.285), levelDb(lead, 1.33, 1.4) - 5);
}

TEST(Sing, KeepsTheLeadDry) {
  const Clip clip = singSeat();
  EXPECT_LT(levelDb(clip.lead, 2.45, 2.7), -100);
  EXPECT_GT(levelDb(clip.left, 2.45, 2.7), -60);
}

TEST(Sing, DependsOnlyOnItsClip) {
  const Clip first = singSeat();
  EXPECT_NE(first.left, singSeat("\"seed\": 1", "\"seed\": 2").left);
  EXPECT_NE(first.left, singSeat("en-thrush", "en-wren").left);
  EXPECT_EQ(first.left, singSeat().left);
}

TEST(Sing, RefusesAClipThatMakesNoSense) {
  EXPECT_THROW(singSeat("\"s\"", "\"ж\""), std::invalid_argument);
  EXPECT_THROW(singSeat("\"toToken\": 4", "\"toToken\": 40"), std::invalid_argument);
  EXPECT_THROW(singSeat("\"endSec\": 2.3", "\"endSec\": 0.1"), std::invalid_argument);
  EXPECT_ANY_THROW(singSeat("en-thrush", "nobody"));
}

TEST(Sing, TimeRunsForwardForAnyNotes) {
  const auto network = Network::load(LINNET_ASSETS "/voices/en-wren.safetensors");
  const std::vector<std::string> consonants{"s", "t", "ɹ", "m", "ʤ", "h", " "};
  const std::vector<std::string> vowels{"i", "ə", "I", "ɑ", "O"};
  dsp::Noise random(7);
  for (int trial = 0; trial < 12; ++trial) {
    Phrase phrase{{{"$"}}, {}, {}, 0, 0};
    Part part = readVocalClip(Json::parse(kSeat)).lead;
    part.notes.clear();
    double sec = trial % 2 * 0.3;
    for (int syllable = 0; syllable <= trial % 5; ++syllable) {
      for (int count = random.bits() % 4; count > 0; --count) {
        phrase.tokens.push_back({consonants[random.bits() % consonants.size()], 1.4, 6});
      }
      const int from = static_cast<int>(phrase.tokens.size());
      phrase.tokens.insert(phrase.tokens.end(), {{"ˈ"}, {vowels[random.bits() % vowels.size()]}});
      const double durSec = 0.05 * std::pow(80, random.unit());
      phrase.vowels.push_back({from, from + 2, false, sec, sec, sec + durSec});
      part.notes.push_back({sec, durSec, 40 + 40 * random.unit(), 1, 0.5, 0, 3});
      phrase.latestSec = sec += durSec;
    }
    phrase.tokens.insert(phrase.tokens.end(), {{"!"}, {"$"}});

    const PreparedPhrase prepared = prepare(*network, phrase);
    const auto& points = prepared.timing.frames;
    EXPECT_GE(points.front().x, 0);
    EXPECT_LE(points.back().x, sec);
    for (size_t i = 1; i < points.size(); ++i) {
      ASSERT_GT(points[i].x, points[i - 1].x);
      ASSERT_GT(points[i].y, points[i - 1].y);
    }
    const float peak = dsp::peak(singTake({&prepared, 1}, part));
    EXPECT_TRUE(peak > 0.05f && peak < 2) << peak;
  }
}

}  // namespace
}  // namespace linnet::voice
