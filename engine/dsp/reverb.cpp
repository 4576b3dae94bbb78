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

/** A ring buffer whose start is mirrored past its end, so that every block is contiguous. */
class DelayLine {
 public:
  explicit DelayLine(int delayFrames)
      : capacity_((delayFrames / kBlock + 2) * kBlock),
        readIndex_(capacity_ - delayFrames),
        ring_(capacity_ + kMirroredFrames) {}

  /** The delayed block. The two frames after it are readable too. */
  const float* getOutput() const { return &ring_[readIndex_]; }
  float* getInput() { return &ring_[writeIndex_]; }

  /** Call after writing a block to `getInput()`. */
  void advanceBlock() {
    if (writeIndex_ < kMirroredFrames) std::copy_n(getInput(), kBlock, getInput() + capacity_);
    for (int* index : {&readIndex_, &writeIndex_}) {
      *index += kBlock;
      if (*index >= capacity_) *index -= capacity_;
    }
  }

 private:
  static constexpr int kMirroredFrames = 2 * kBlock;

  int capacity_, readIndex_, writeIndex_ = 0;
  Samples ring_;
};

/** Mixes every channel into every other. It multiplies the energy by `kCount`. */
template <size_t kCount>
void applyHadamard(Float4 (&channels)[kCount]) {
  constexpr int kStageCount = std::countr_zero(kCount);
#pragma GCC unroll 4
  for (int stage = 0; stage < kStageCount; ++stage) {
    const size_t stride = size_t{1} << stage;
#pragma GCC unroll 16
    for (size_t c = 0; c < kCount; ++c) {
      if (c & stride) continue;
      const Float4 other = channels[c | stride];
      channels[c | stride] = channels[c] - other;
      channels[c] += other;
    }
  }
}

/** Turns each impulse into eight in every channel, with a flat overall frequency response. */
class DiffusionStage {
 public:
  DiffusionStage(double maxDelaySec, Noise& noise) {
    for (size_t c = 0; c < kDiffusers; ++c) {
      const double delaySec = maxDelaySec * (c * 3 % kDiffusers + noise.unit()) / kDiffusers;
      delays_.emplace_back(kBlock + toFrames(delaySec));
      gains_[c] = Float4{} + std::copysign(1 / std::sqrt(float{kDiffusers}), noise.next());
    }
  }

  void processBlock(std::array<Block, kDiffusers>& channels) {
    const float* outputs[kDiffusers];
    float* inputs[kDiffusers];
    for (size_t c = 0; c < kDiffusers; ++c) {
      outputs[c] = delays_[c].getOutput();
      inputs[c] = delays_[c].getInput();
    }
    for (int i = 0; i < kBlock; i += 4) {
      Float4 delayed[kDiffusers];
      for (size_t c = 0; c < kDiffusers; ++c) delayed[c] = gains_[c] * load4(outputs[c] + i);
      applyHadamard(delayed);
      for (size_t c = 0; c < kDiffusers; ++c) {
        store4(inputs[c] + i, load4(&channels[c][i]));
        store4(&channels[c][i], delayed[c]);
      }
    }
    for (DelayLine& delay : delays_) delay.advanceBlock();
  }

 private:
  std::vector<DelayLine> delays_;
  Float4 gains_[kDiffusers];
};

/** Each line ends in a symmetric three-tap filter, which models the absorption over its length. */
class FeedbackDelayNetwork {
 public:
  explicit FeedbackDelayNetwork(double decaySec) {
    const double dampingResponse = 2 - 2 * std::cos(2 * kPi * kDampingHz / kSampleRate);
    double retainedEnergy = 0;
    for (size_t c = 0; c < kLines; ++c) {
      const double gain = dbToGain(-60.0 * kLineFrames[c] / kSampleRate / decaySec);
      const double sideWeight = std::min(0.25, (1 - gain) / dampingResponse);
      delays_.emplace_back(kLineFrames[c] + 2);
      sideTaps_[c] = Float4{} + static_cast<float>(gain * sideWeight / std::sqrt(kLines));
      centreTaps_[c] =
          Float4{} + static_cast<float>(gain * (1 - 2 * sideWeight) / std::sqrt(kLines));
      retainedEnergy += gain * gain / kLines;
    }
    outputGain_ = static_cast<float>(std::sqrt(1 - retainedEnergy));
  }

  /** Adds one block to `output`, or as much of it as fits. */
  void processBlock(const std::array<Block, kDiffusers>& diffused, StereoSpan output) {
    const float* outputs[kLines];
    float* inputs[kLines];
    for (size_t c = 0; c < kLines; ++c) {
      outputs[c] = delays_[c].getOutput();
      inputs[c] = delays_[c].getInput();
    }
    for (int i = 0; i < kBlock; i += 4) {
      Float4 feedback[kLines];
#pragma GCC unroll 16
      for (size_t c = 0; c < kLines; ++c) {
        const float* delayed = outputs[c] + i;
        feedback[c] = centreTaps_[c] * load4(delayed + 1) +
                      sideTaps_[c] * (load4(delayed) + load4(delayed + 2));
      }
      applyHadamard(feedback);
#pragma GCC unroll 16
      for (size_t c = 0; c < kLines; ++c) {
        const Float4 input = load4(&diffused[c % kDiffusers][i]);
        store4(inputs[c] + i, c % 3 ? feedback[c] + input : feedback[c] - input);
      }
    }
    addScaled({inputs[kLeftLine], output.size()}, outputGain_, output.left);
    addScaled({inputs[kRightLine], output.size()}, outputGain_, output.right);
    for (DelayLine& delay : delays_) delay.advanceBlock();
  }

 private:
  static constexpr size_t kLeftLine = 5, kRightLine = 10;

  std::vector<DelayLine> delays_;
  Float4 centreTaps_[kLines], sideTaps_[kLines];
  float outputGain_;
};

}  // namespace

void addReverb(std::span<const float> send, const Room& room, StereoSpan out) {
  Biquad lowCut = Biquad::highPass(room.lowCutHz), highCut = Biquad::lowPass(room.highCutHz);
  Noise noise(kLayoutSeed);
  std::vector<DiffusionStage> stages;
  for (const double maxDelaySec : kDiffusionSec) stages.emplace_back(maxDelaySec, noise);
  FeedbackDelayNetwork network(room.decaySec);

  std::array<Block, kDiffusers> diffused;
  for (size_t frame = toFrames(room.preDelaySec); frame < out.size(); frame += kBlock) {
    Block input{};
    const size_t inputCount = std::min<size_t>(kBlock, send.size());
    std::copy_n(send.begin(), inputCount, input.begin());
    send = send.subspan(inputCount);
    lowCut.process(input);
    highCut.process(input);
    diffused.fill(input);
    for (DiffusionStage& stage : stages) stage.processBlock(diffused);
    network.processBlock(diffused,
                         out.subspan(frame, std::min<size_t>(kBlock, out.size() - frame)));
  }
}

}  // namespace linnet::dsp
