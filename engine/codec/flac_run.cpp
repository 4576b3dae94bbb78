#include "codec/flac_run.h"

#include <array>

#include "codec/crc.h"
#include "dsp/vectors.h"

namespace linnet::codec {
namespace {

constexpr uint32_t kSyncCode = 0xfff8;
constexpr uint32_t kSizeIs4096 = 12, kSizeFollows = 7, kRateIs44100 = 9, kDepthIs16 = 4;
enum Coupling : uint32_t { kLeftRight = 1, kMidSide = 10 };

static_assert(kFlacBlockFrames == 4096 && kSampleRate == 44100);

using Channel = std::array<int32_t, kFlacBlockFrames>;

/** FLAC numbers its frames in the manner of UTF-8. */
void putFrameNumber(BitWriter& out, uint32_t number) {
  if (number < 0x80) return out.put(number, 8);
  int following = (static_cast<int>(std::bit_width(number)) - 2) / 5;
  out.put((0xff80 >> following & 0xff) | number >> 6 * following, 8);
  while (following-- > 0) out.put(0x80 | (number >> 6 * following & 0x3f), 8);
}

/** Grows with the bits that a channel will take. */
double roughness(const Channel& samples, int count) {
  int32_t sum = 1;
  for (int i = 2; i < count; ++i) sum += std::abs(samples[i] - 2 * samples[i - 1] + samples[i - 2]);
  return sum;
}

void appendFrame(Bytes& to, uint32_t number, std::span<const int16_t> pcm) {
  const int count = static_cast<int>(pcm.size() / 2);
  Channel left, right, mid, side;
  for (int i = 0; i < count; ++i) {
    left[i] = pcm[2 * i];
    right[i] = pcm[2 * i + 1];
    mid[i] = (left[i] + right[i]) >> 1;
    side[i] = left[i] - right[i];
  }
  const bool coupled = roughness(mid, count) * roughness(side, count) <
                       roughness(left, count) * roughness(right, count);

  BitWriter out;
  out.put(kSyncCode, 16);
  out.put(count == kFlacBlockFrames ? kSizeIs4096 : kSizeFollows, 4);
  out.put(kRateIs44100, 4);
  out.put(coupled ? kMidSide : kLeftRight, 4);
  out.put(kDepthIs16 << 1, 4);
  putFrameNumber(out, number);
  if (count != kFlacBlockFrames) out.put(count - 1, 16);
  out.put(computeCrc<uint8_t, 0x07>(out.bytes()), 8);
  putSubframe(out, std::span(coupled ? mid : left).first(count), 16);
  putSubframe(out, std::span(coupled ? side : right).first(count), coupled ? 17 : 16);

  const Bytes frame = out.bytes();
  const uint16_t check = computeCrc<uint16_t, 0x8005>(frame);
  to.insert(to.end(), frame.begin(), frame.end());
  to.push_back(check >> 8);
  to.push_back(check & 0xff);
}

int16_t toPcm(float sample) {
  return static_cast<int16_t>(
      dsp::nearest(std::min(std::max(sample * 32768, -32768.0f), 32767.0f)));
}

}  // namespace

FlacRun encodeFlacRun(int firstFrame, StereoSpan sound) {
  FlacRun run{{}, std::vector<int16_t>(2 * sound.size())};
  for (size_t i = 0; i < sound.size(); ++i) {
    run.pcm[2 * i] = toPcm(sound.left[i]);
    run.pcm[2 * i + 1] = toPcm(sound.right[i]);
  }
  run.bytes.reserve(std::span(run.pcm).size_bytes());
  uint32_t number = firstFrame / kFlacBlockFrames;
  for (std::span<const int16_t> rest = run.pcm; !rest.empty();) {
    const size_t count = std::min<size_t>(2 * kFlacBlockFrames, rest.size());
    appendFrame(run.bytes, number++, rest.first(count));
    rest = rest.subspan(count);
  }
  return run;
}

}  // namespace linnet::codec
