#include "band/play.h"

#include "__tests__/helpers.h"
#include "band/channel.h"

namespace linnet::test {
namespace {

constexpr double kToneHz = 1000, kToneDb = -21.4;

Track throughChannel(const std::string& settings) {
  const Samples tone = sine(kToneHz, 2, dbToGain(kToneDb));
  Track track{tone, tone};
  band::Channel(Json::parse(R"({"gainDb":0,)" + settings + "}"))
      .process(track.whole(), {.beatSec = 0.5, .firstBeatSec = 0.1});
  return track;
}

Samples drums(const std::vector<std::pair<double, int>>& hits) {
  std::string notes;
  for (const auto& [sec, key] : hits) {
    notes += (notes.empty() ? "" : ",") +
             (R"({"durSec":0.1,"velocity":1,"startSec":)" + std::to_string(sec)) +
             R"(,"pitchMidi":)" + std::to_string(key) + "}";
  }
  const std::string clip = R"({"seed":1,"beatSec":0.5,"firstBeatSec":0,"roomSec":1,"parts":[{
      "instrument":{"kind":"drumMachine","model":"deep"},"channel":{"gainDb":0},"notes":[)";
  return band::play(Json::parse(clip + notes + "]}]}"), LINNET_ASSETS).left;
}

TEST(Channel, PansWithConstantPower) {
  const Track track = throughChannel(R"("pan":1)");
  EXPECT_LT(levelDb(track.left), -120);
  EXPECT_NEAR(toneDb(track.right, kToneHz), kToneDb + 3, 0.1);
}

TEST(Channel, DriveAddsOvertonesAndLittleLevel) {
  const Track track = throughChannel(R"("drive":0.8)");
  EXPECT_NEAR(toneDb(track.left, kToneHz), kToneDb, 2);
  EXPECT_GT(toneDb(track.left, 3 * kToneHz), kToneDb - 20);
}

TEST(Channel, PumpDipsOnEachBeat) {
  const Track track = throughChannel(R"("pump":0.8)");
  for (const double beat : {0.1, 0.6, 1.1}) {
    EXPECT_LT(toneDb(between(track.left, beat, beat + 0.03), kToneHz), kToneDb - 9);
    EXPECT_NEAR(toneDb(between(track.left, beat + 0.35, beat + 0.45), kToneHz), kToneDb, 0.1);
  }
}

TEST(Channel, ChorusWidensACentredSound) {
  Track track = throughChannel(R"("chorus":0.7)");
  dsp::addScaled(track.left, -1, track.right);
  EXPECT_GT(levelDb(track.right), levelDb(track.left) - 6);
}

TEST(Play, AClosedHiHatStopsAnOpenOne) {
  const auto ringDb = [](int next) {
    return levelDb(between(drums({{0, 46}, {0.05, next}}), 0.2, 0.3));
  };
  EXPECT_LT(ringDb(42), ringDb(75) - 30);
}

TEST(Play, AnAddedNoteLeavesTheOthersAsTheyWere) {
  const Samples plain = drums({{0, 38}, {0.3, 38}, {0.6, 39}});
  const Samples more = drums({{2, 49}, {0, 38}, {0.3, 38}, {0.6, 39}});
  EXPECT_TRUE(between(plain, 0, 1) == between(more, 0, 1));
}

}  // namespace
}  // namespace linnet::test
