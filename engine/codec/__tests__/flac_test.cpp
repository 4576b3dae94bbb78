#include "__tests__/helpers.h"
#include "codec/flac_decoder.h"
#include "codec/flac_file.h"

namespace linnet::test {
namespace {

/** Gives the file's size. */
size_t expectRoundTrip(Track track) {
  const Scratch folder;
  const int frames = static_cast<int>(track.left.size());
  codec::FlacFile file(folder / "a.flac", frames, {{"TITLE", "Été"}});
  std::vector<int16_t> written;
  for (int first = 0; first < frames; first += codec::kFlacRunFrames) {
    const auto run = codec::encodeFlacRun(
        first, track.at(first, std::min(codec::kFlacRunFrames, frames - first)));
    file.append(run);
    written.insert(written.end(), run.pcm.begin(), run.pcm.end());
  }
  file.finish();
  file.commit();

  const std::string bytes = InputFile(folder / "a.flac").readAll();
  std::vector<int16_t> read(written.size());
  EXPECT_TRUE(codec::decodeFlac(std::as_bytes(std::span(bytes)), 2, read)) << frames;
  EXPECT_TRUE(read == written) << frames;
  return bytes.size();
}

TEST(Flac, IsLosslessAtAnyLength) {
  for (const int frames :
       {1, 2, 8, 9, 10, 255, 4095, 4096, 4097, 4105, codec::kFlacRunFrames + 1}) {
    const double sec = static_cast<double>(frames) / kSampleRate;
    expectRoundTrip({sine(440, sec, 0.5), noise(frames, sec, 0.01f)});
  }
}

TEST(Flac, IsLosslessOnExtremeSound) {
  Samples spike(kSampleRate);
  spike[5000] = 1;
  expectRoundTrip({spike, Samples(kSampleRate)});
  expectRoundTrip({noise(1, 1), noise(2, 1)});
  for (const double hz : {1.0, 50.0, 3000.0, 22000.0}) {
    for (const double amplitude : {0.0001, 1.0, 1000.0}) {
      expectRoundTrip({sine(hz, 0.3, amplitude), sine(hz, 0.3, -amplitude)});
    }
  }
}

TEST(Flac, CompressesWhatItCanPredict) {
  const Samples tone = sine(440, 200, 0.5);
  EXPECT_LT(expectRoundTrip({tone, tone}), tone.size() * 4 / 6);
}

TEST(Flac, RefusesATagNameThatWouldBeMisread) {
  const Scratch folder;
  EXPECT_THROW(codec::FlacFile(folder / "a.flac", 1, {{"A=B", "c"}}), std::invalid_argument);
  EXPECT_EQ(folder.fileCount(), 0);
}

}  // namespace
}  // namespace linnet::test
