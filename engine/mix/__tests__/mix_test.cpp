#include "mix/mix.h"

#include "__tests__/helpers.h"
#include "codec/flac_decoder.h"
#include "mix/ducker.h"
#include "mix/limiter.h"

namespace linnet::test {
namespace {

constexpr double kSongSec = 12;

class Mix : public testing::Test {
 protected:
  std::string place(double startSec, const Samples& sound, bool lead = false) {
    const std::string name = std::to_string(home_.fileCount());
    writeClip(home_ / name, {sound, sound, lead ? sound : Samples()});
    return R"({"startSec":)" + std::to_string(startSec) + R"(,"clip":")" + name + R"("})";
  }

  /** The left channel of the mix at unit gains. */
  Samples mixed(const std::string& vocals, const std::string& band) {
    mix::mix(Json::parse(R"({"tags":{},"gains":{"vocalsDb":0,"bandDb":0},"durationSec":)" +
                         std::to_string(kSongSec) + R"(,"vocals":[)" + vocals + R"(],"band":[)" +
                         band + "]}"),
             home_.path(), home_ / "song.flac");
    const std::string bytes = InputFile(home_ / "song.flac").readAll();
    Samples left(toFrames(kSongSec));
    std::vector<int16_t> pcm(2 * left.size());
    EXPECT_TRUE(codec::decodeFlac(std::as_bytes(std::span(bytes)), 2, pcm));
    for (size_t i = 0; i < left.size(); ++i) left[i] = pcm[2 * i] / 32768.0f;
    return left;
  }

 private:
  Scratch home_;
};

TEST_F(Mix, AChangedClipChangesNoSampleFarFromIt) {
  // Loud enough that the ducker and the limiter both work throughout.
  const std::string band = place(0, noise(1, kSongSec, 0.7f));
  const std::string vocals =
      place(1, sine(300, 2, 0.5), true) + "," + place(7, sine(400, 3, 0.5), true);
  const Samples before = mixed(vocals, band);
  dsp::Noise random(1);
  for (int trial = 0; trial < 6; ++trial) {
    const double start = 1 + 8 * random.unit(), end = start + 1;
    const std::string extra = "," + place(start, noise(trial, end - start), trial % 2);
    const Samples after = trial % 2 ? mixed(vocals + extra, band) : mixed(vocals, band + extra);
    EXPECT_TRUE(between(after, 0, start - 0.1) == between(before, 0, start - 0.1));
    EXPECT_FALSE(between(after, start, end) == between(before, start, end));
    EXPECT_TRUE(between(after, end + 0.3, kSongSec) == between(before, end + 0.3, kSongSec));
  }
}

TEST_F(Mix, StretchesJoinWithoutASeam) {
  // The same passage, once inside a stretch and once across each part of a join.
  const Samples band = noise(1, 1.2, 0.9f), lead = between(sine(300, 0.3, 0.5), 0, 1.2);
  const auto passageAt = [&](int frame) {
    const double sec = static_cast<double>(frame) / kSampleRate;
    return between(mixed(place(sec + 0.2, lead, true), place(sec, band)), sec, sec + 1.2);
  };
  const Samples inside = passageAt(100 * mix::kHopFrames);
  for (const int hops : {120, 350, 420, 490}) {
    EXPECT_TRUE(passageAt(codec::kFlacRunFrames - hops * mix::kHopFrames) == inside) << hops;
  }
}

TEST_F(Mix, SoundPastEitherEndIsFadedToNothing) {
  const Samples song = mixed("", place(-1, sine(200, kSongSec + 3, 0.5, 1)));
  EXPECT_EQ(song.front(), 0);
  EXPECT_NEAR(toneDb(between(song, 0.1, kSongSec - 1), 200), -6, 0.1);
  EXPECT_LT(levelDb(between(song, kSongSec - 0.01, kSongSec)), -70);
}

TEST(Limiter, CatchesPeaksBetweenSamplesAndDoesNotDistortBass) {
  for (const double hz : {50.0, kSampleRate / 4.0}) {
    Track track{sine(hz, 1.28, 1.2, kPi / 4), {}};
    track.resize(800 * mix::kHopFrames);
    mix::applyCurve(mix::limiterGains(track.whole()), track.left);
    const Samples steady = between(track.left, 0.1, 1.1);
    EXPECT_NEAR(toneDb(steady, hz), -1.4, 0.1);
    EXPECT_LT(toneDb(steady, 150), -60);
  }
}

TEST(Ducker, DipsSpeechFrequenciesMostAndOnlyUnderTheLead) {
  for (const auto& [hz, dipDb] : {std::pair{80.0, -1.4}, {2500.0, -7.0}, {12000.0, -1.0}}) {
    Track band{sine(hz, 2), sine(hz, 2)};
    mix::duck(band.whole(), between(sine(300, 1, 0.1), 0, 2));
    EXPECT_NEAR(toneDb(between(band.left, 0.2, 0.9), hz), dipDb, 0.4);
    EXPECT_NEAR(toneDb(between(band.left, 1.3, 1.9), hz), 0, 0.01);
  }
}

}  // namespace
}  // namespace linnet::test
