#include "codec/sound_decoder.h"

#include "__tests__/helpers.h"
#include "codec/wav_header.h"

namespace linnet::test {
namespace {

constexpr int kRateHz = 16000;
constexpr size_t kBytesPerSec = 2 * kRateHz;

void writeSilentWav(const std::filesystem::path& path, size_t statedBytes, size_t actualBytes) {
  std::ofstream(path, std::ios::binary)
      << codec::wavHeader(1, kRateHz, codec::kWavHeaderBytes + statedBytes, statedBytes)
      << codec::zeros(actualBytes);
}

TEST(CopySound, DoesNotConvertAFilePastTheLimit) {
  const Scratch scratch;
  writeSilentWav(scratch / "input.wav", 3 * kBytesPerSec, 3 * kBytesPerSec);
  EXPECT_EQ(codec::copySound(scratch / "input.wav", kRateHz, 2, scratch / "output.wav"), 2);
  EXPECT_FALSE(std::filesystem::exists(scratch / "output.wav"));
}

TEST(CopySound, IgnoresThePlaceholderLengthOfAStreamedWav) {
  const Scratch scratch;
  writeSilentWav(scratch / "input.wav", 0x7FFFF000, kBytesPerSec);
  EXPECT_EQ(codec::copySound(scratch / "input.wav", kRateHz, 2, scratch / "output.wav"), 1);
}

}  // namespace
}  // namespace linnet::test
