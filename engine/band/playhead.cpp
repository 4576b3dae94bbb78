#include "band/playhead.h"

#include "dsp/sinc.h"
#include "dsp/vectors.h"

namespace linnet::band {
namespace {

using dsp::Float4;

constexpr int kTaps = 8;
constexpr int kTapsBefore = kTaps / 2 - 1;
constexpr int kPhaseBits = 9;
constexpr uint64_t kOneFrame = uint64_t{1} << 32;

/** Aligned so that no kernel straddles two cache lines. */
alignas(32) const auto kKernels = [] {
  std::array<std::array<float, kTaps>, 1 << kPhaseBits> kernels;
  for (size_t phase = 0; phase < kernels.size(); ++phase) {
    const double fraction = static_cast<double>(phase) / kernels.size();
    for (int tap = 0; tap < kTaps; ++tap) {
      kernels[phase][tap] = dsp::taperedSinc(tap - kTapsBefore - fraction, kTaps / 2);
    }
  }
  return kernels;
}();

/** The sums of neighbouring lanes: `a`'s two, then `b`'s. */
Float4 addPairs(Float4 a, Float4 b) {
  return Float4{a[0], a[2], b[0], b[2]} + Float4{a[1], a[3], b[1], b[3]};
}

}  // namespace

Playhead::Playhead(Bank& bank, const Recording& recording, std::optional<Range> loop,
                   int startFrame)
    : bank_(bank),
      recording_(recording),
      loop_(loop),
      pcm_(bank.decode(recording, startFrame)),
      position_(startFrame * kOneFrame) {}

bool Playhead::read(double speed, Block& block) {
  const auto step = static_cast<uint64_t>(std::min<double>(speed, kTopSpeed) * kOneFrame);
  const auto frame = static_cast<int>(position_ / kOneFrame);
  uint64_t at = position_ % kOneFrame;
  position_ += step * kBlockFrames;
  const bool more = loop_ || position_ + step * kBlockFrames <= recording_.frames * kOneFrame;
  if (step == kOneFrame && at == 0) {
    unroll(frame, block);
    return more;
  }

  std::array<float, kTopSpeed * kBlockFrames + kTaps> source;
  unroll(frame - kTapsBefore,
         std::span(source).first((at + step * kBlockFrames) / kOneFrame + kTaps));
  for (int i = 0; i < kBlockFrames; i += 4) {
    Float4 products[4];
    for (Float4& product : products) {
      const float* from = &source[at / kOneFrame];
      const float* kernel = kKernels[static_cast<uint32_t>(at) >> (32 - kPhaseBits)].data();
      product =
          dsp::load4(from) * dsp::load4(kernel) + dsp::load4(from + 4) * dsp::load4(kernel + 4);
      at += step;
    }
    dsp::store4(&block[i],
                addPairs(addPairs(products[0], products[1]), addPairs(products[2], products[3])));
  }
  return more;
}

void Playhead::unroll(int first, std::span<float> to) {
  for (; first < 0; ++first, to = to.subspan(1)) to[0] = 0;
  const int end = loop_ ? loop_->high : recording_.frames;
  while (!to.empty()) {
    if (first >= end) {
      if (!loop_) return std::fill(to.begin(), to.end(), 0.0f);
      first = loop_->low + (first - end) % (end - loop_->low);
    }
    const int count = std::min(static_cast<int>(to.size()), end - first);
    if (first + count > std::ssize(*pcm_)) pcm_ = bank_.decode(recording_, first + count);
    std::copy_n(pcm_->data() + first, count, to.data());
    to = to.subspan(count);
    first += count;
  }
}

}  // namespace linnet::band
