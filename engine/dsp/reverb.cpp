#include "dsp/reverb.h"

#include <algorithm>
#include <array>

#include "dsp/biquad.h"
#include "dsp/noise.h"
#include "dsp/vectors.h"

namespace linnet::dsp {
namespace {

// No delay is shorter than a block, so every loop below runs along time and is vectorised.
constexpr int kBlock = 64;
constexpr size_t kDiffusers = 8;
constexpr std::array kDiffusionSec = {0.007, 0.017, 0.037};
/** Primes, from 28 to 118 ms. */
constexpr std::array kLineFrames = {1237, 3251, 1823, 4327, 1499, 2689, 3929, 2213,
                                    5209, 1361, 2953, 2003, 4751, 1657, 3571, 2437};
constexpr size_t kLines = kLineFrames.size();
/** Sound at this frequency dies in half of the room's decay time. */
constexpr double kDampingHz = 7000;
constexpr uint32_t kLayoutSeed = 11;

using Block = std::array<float, kBlock>;

class Delay {
 public:
  explicit Delay(int frames) : ring_(frames) {}

  void read(float* block) const {
    const int head = headroom();
    std::copy_n(&ring_[at_], head, block);
    std::copy_n(ring_.data(), kBlock - head, block + head);
  }

  void write(const Block& block) {
    const int head = headroom();
    std::copy_n(block.data(), head, &ring_[at_]);
    std::copy_n(block.data() + head, kBlock - head, ring_.data());
    at_ += kBlock;
    if (at_ >= ring_.size()) at_ -= ring_.size();
  }

 private:
  int headroom() const { return std::min(kBlock, static_cast<int>(ring_.size() - at_)); }

  Samples ring_;
  size_t at_ = 0;
};

/** Spreads each channel over all. The energy grows by the number of channels. */
template <size_t kCount>
void hadamard(std::array<Block, kCount>& channels) {
  constexpr int kStages = std::countr_zero(kCount);
  for (int i = 0; i < kBlock; i += 4) {
    Float4 values[kCount];
    for (size_t c = 0; c < kCount; ++c) values[c] = load4(&channels[c][i]);
#pragma GCC unroll 4
    for (int stage = 0; stage < kStages; ++stage) {
      const size_t stride = size_t{1} << stage;
#pragma GCC unroll 16
      for (size_t c = 0; c < kCount; ++c) {
        if (c & stride) continue;
        const Float4 other = values[c | stride];
        values[c | stride] = values[c] - other;
        values[c] += other;
      }
    }
    for (size_t c = 0; c < kCount; ++c) store4(&channels[c][i], values[c]);
  }
}

/** Turns one impulse into 512 in each channel, without colouring their sum. */
class Diffuser {
 public:
  Diffuser() {
    Noise noise(kLayoutSeed);
    for (const double sec : kDiffusionSec) {
      for (size_t c = 0; c < kDiffusers; ++c) {
        delays_.emplace_back(kBlock +
                             toFrames(sec * (c * 3 % kDiffusers + noise.unit()) / kDiffusers));
        gains_.push_back(std::copysign(1 / std::sqrt(float{kDiffusers}), noise.next()));
      }
    }
  }

  void process(std::array<Block, kDiffusers>& channels) {
    for (size_t line = 0; line < delays_.size();) {
      for (Block& channel : channels) {
        Block delayed;
        delays_[line].read(delayed.data());
        delays_[line].write(channel);
        const float gain = gains_[line++];
        for (int i = 0; i < kBlock; ++i) channel[i] = gain * delayed[i];
      }
      hadamard(channels);
    }
  }

 private:
  std::vector<Delay> delays_;
  std::vector<float> gains_;
};

/** A delay that loses what the room absorbs over its length. */
class Line {
 public:
  Line(int frames, double decaySec) : delay_(frames) {
    const double gain = dbToGain(-60.0 * frames / kSampleRate / decaySec);
    const double curve = 2 - 2 * std::cos(2 * kPi * kDampingHz / kSampleRate);
    const double side = std::min(0.25, (1 - gain) / curve);
    side_ = static_cast<float>(gain * side / std::sqrt(kLines));
    centre_ = static_cast<float>(gain * (1 - 2 * side) / std::sqrt(kLines));
    kept_ = gain * gain;
  }

  double keptEnergy() const { return kept_; }
  void write(const Block& block) { delay_.write(block); }

  void read(Block& block) {
    std::copy_n(&recent_[kBlock], 2, recent_.data());
    delay_.read(&recent_[2]);
    const float centre = centre_, side = side_;
    for (int i = 0; i < kBlock; ++i) {
      block[i] = centre * recent_[i + 1] + side * (recent_[i] + recent_[i + 2]);
    }
  }

 private:
  Delay delay_;
  std::array<float, kBlock + 2> recent_{};
  float centre_, side_;
  double kept_;
};

}  // namespace

void addReverb(std::span<const float> send, const Room& room, StereoSpan out) {
  Biquad lowCut = Biquad::highPass(room.lowCutHz), highCut = Biquad::lowPass(room.highCutHz);
  Diffuser diffuser;
  std::vector<Line> lines;
  double kept = 0;
  for (const int frames : kLineFrames) {
    kept += lines.emplace_back(frames, room.decaySec).keptEnergy() / kLines;
  }
  const auto level = static_cast<float>(std::sqrt(1 - kept));

  std::array<Block, kDiffusers> diffused;
  std::array<Block, kLines> ringing;
  for (size_t from = 0, to = toFrames(room.preDelaySec); to < out.size(); to += kBlock) {
    Block input;
    for (float& sample : input) sample = highCut(lowCut(from < send.size() ? send[from++] : 0));
    diffused.fill(input);
    diffuser.process(diffused);
    for (size_t c = 0; c < kLines; ++c) lines[c].read(ringing[c]);
    hadamard(ringing);
    for (size_t c = 0; c < kLines; ++c) {
      addScaled(diffused[c % kDiffusers], c % 3 ? 1 : -1, ringing[c]);
      lines[c].write(ringing[c]);
    }
    const size_t count = std::min<size_t>(kBlock, out.size() - to);
    addScaled(std::span(ringing[5]).first(count), level, out.left.subspan(to));
    addScaled(std::span(ringing[10]).first(count), level, out.right.subspan(to));
  }
}

}  // namespace linnet::dsp
