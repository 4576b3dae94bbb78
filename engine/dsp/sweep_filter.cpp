#include "dsp/sweep_filter.h"

#include "core/audio.h"

namespace linnet::dsp {

void SweepFilter::tune(float hz, float q) {
  hz = std::clamp(hz, 20.0f, 0.45f * kSampleRate);
  if (hz == hz_ && q == q_) return;
  hz_ = hz;
  q_ = q;

  // Runs a trapezoidal state-variable filter for four steps, with one cause in each lane.
  const float g = std::tan(static_cast<float>(kPi / kSampleRate) * hz);
  const float scale = 1 / (1 + g * (g + 1 / q));
  Float4 bandState = {1, 0, 0, 0}, lowState = {0, 1, 0, 0}, input = {0, 0, 1, 0};
  for (int step = 0; step < 4; ++step) {
    const Float4 band = scale * (bandState + g * (input - lowState));
    const Float4 low = lowState + g * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    input = Float4{};
    toOutput_[0][step] = low[0];
    toOutput_[1][step] = low[1];
    for (int at = 0; at + step < 4; ++at) toOutput_[2 + at][at + step] = low[2];
    toState_[5 - step] = Float4{bandState[2], lowState[2], 0, 0};
  }
  toState_[0] = Float4{bandState[0], lowState[0], 0, 0};
  toState_[1] = Float4{bandState[1], lowState[1], 0, 0};
}

void SweepFilter::process(std::span<float> samples) {
  Float4 state = state_;
  for (size_t i = 0; i < samples.size(); i += 4) {
    const Float4 in = load4(&samples[i]);
    const auto weigh = [&](const Float4* by) {
      return ((by[2] * in[0] + by[3] * in[1]) + (by[4] * in[2] + by[5] * in[3])) +
             (by[0] * state[0] + by[1] * state[1]);
    };
    store4(&samples[i], weigh(toOutput_));
    state = weigh(toState_);
  }
  state_ = state;
}

}  // namespace linnet::dsp
