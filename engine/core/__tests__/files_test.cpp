#include <sys/resource.h>

#include <csignal>

#include "__tests__/helpers.h"

namespace linnet::test {
namespace {

TEST(Paths, StayInsideTheHome) {
  EXPECT_EQ(pathInside("/home", "songs/../jobs/é.clip"), "/home/jobs/é.clip");
  for (const char* path : {"", ".", "..", "../x", "a/../../x", "/x", "a/", "a/.."}) {
    EXPECT_THROW(pathInside("/home", path), std::invalid_argument) << path;
  }
}

TEST(OutputFile, WaitsInThePartialFolderUntilItIsWhole) {
  const Scratch songs, waiting;
  const PartialFolder partials(waiting.path());
  OutputFile file(songs / "a");
  file.append(std::string("sound"));
  EXPECT_EQ(songs.fileCount(), 0);
  EXPECT_EQ(waiting.fileCount(), 1);
  file.commit();
  EXPECT_EQ(InputFile(songs / "a").readAll(), "sound");
  EXPECT_EQ(waiting.fileCount(), 0);
}

TEST(ClipFile, KeepsLoudAndQuietSoundAlike) {
  const Scratch folder;
  const Clip clip{noise(1, 0.3, 40), noise(2, 0.3, 0.001f), sine(220, 0.3)};
  writeClip(folder / "a", clip);
  const Clip back = readClip(folder / "a");
  for (const auto channel : {&Clip::left, &Clip::right, &Clip::lead}) {
    Samples error = back.*channel;
    ASSERT_EQ(error.size(), clip.left.size());
    dsp::addScaled(clip.*channel, -1, error);
    EXPECT_LT(levelDb(error), levelDb(clip.*channel) - 90);
  }
}

TEST(ClipFile, RefusesSamplesThatAreNotFinite) {
  const Scratch folder;
  EXPECT_THROW(writeClip(folder / "a", {{0, NAN}, {0, 0}, {}}), std::runtime_error);
  EXPECT_EQ(folder.fileCount(), 0);
}

TEST(ClipFile, ReportsDamageAnywhere) {
  const Scratch folder;
  writeClip(folder / "a", {noise(1, 0.05), noise(2, 0.05), {}});
  const size_t size = std::filesystem::file_size(folder / "a");
  const auto damaged = [&] {
    return failureOf([&] { readClip(folder / "a"); }).starts_with("Damaged file");
  };
  for (size_t offset = 0; offset < size; offset += offset < 40 ? 1 : 211) {
    flipByte(folder / "a", offset);
    EXPECT_TRUE(damaged()) << offset;
    flipByte(folder / "a", offset);
  }
  EXPECT_FALSE(damaged());
  std::filesystem::resize_file(folder / "a", size - 1);
  EXPECT_TRUE(damaged());
}

TEST(ClipFile, AFailedWriteLeavesTheOldFileAndNothingElse) {
  const Scratch folder;
  writeClip(folder / "a", {{1}, {1}, {}});
  rlimit usual;
  getrlimit(RLIMIT_FSIZE, &usual);
  const rlimit small{10000, usual.rlim_max};
  std::signal(SIGXFSZ, SIG_IGN);
  setrlimit(RLIMIT_FSIZE, &small);
  const std::string failure = failureOf([&] {
    writeClip(folder / "a", {noise(1, 1), noise(2, 1), {}});
  });
  setrlimit(RLIMIT_FSIZE, &usual);
  EXPECT_TRUE(failure.starts_with("Cannot write")) << failure;
  EXPECT_EQ(readClip(folder / "a").left.size(), 1u);
  EXPECT_EQ(folder.fileCount(), 1);
}

}  // namespace
}  // namespace linnet::test
