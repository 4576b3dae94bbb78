// A second-order linear filter in state-space form, advanced four samples at a time. Its outputs
// and next state are weighted sums of the state and the inputs, so each step is vector arithmetic.
#pragma once

#include "dsp/vectors.h"

namespace linnet::dsp {

/** A trapezoidal state-variable filter. It stays accurate in floats at low cutoff frequencies. */
struct StateVariableFilter {
  /** tan(π · cutoff / sample rate), and 1 / Q. */
  float warpedCutoff, damping;
  float highPassGain, bandPassGain, lowPassGain;

  /** `Value` is a float, or a vector of independent signals. */
  template <typename Value>
  Value filterSample(Value input, Value& bandState, Value& lowState) const {
    const float scale = 1 / (1 + warpedCutoff * (warpedCutoff + damping));
    const Value band = scale * (bandState + warpedCutoff * (input - lowState));
    const Value low = lowState + warpedCutoff * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    return highPassGain * (input - damping * band - low) + bandPassGain * band + lowPassGain * low;
  }
};

class FilterKernel {
 public:
  FilterKernel() = default;

  explicit FilterKernel(const StateVariableFilter& filter) {
    // Lanes 0 to 2 hold the responses to a unit band state, a unit low state and a unit impulse.
    Float4 bandState = {1, 0, 0, 0}, lowState = {0, 1, 0, 0}, input = {0, 0, 1, 0};
    for (int step = 0; step < 4; ++step) {
      const Float4 output = filter.filterSample(input, bandState, lowState);
      input = Float4{};
      outputWeights_[0][step] = output[0];
      outputWeights_[1][step] = output[1];
      for (int i = 0; i + step < 4; ++i) outputWeights_[2 + i][i + step] = output[2];
      stateWeights_[5 - step] = Float4{bandState[2], lowState[2], 0, 0};
    }
    stateWeights_[0] = Float4{bandState[0], lowState[0], 0, 0};
    stateWeights_[1] = Float4{bandState[1], lowState[1], 0, 0};
  }

  /** Filters four samples in place. Lanes 0 and 1 of `state` are the band and low states. */
  void filterVector(float* samples, Float4& state) const {
    const Float4 input = load4(samples);
    const auto sumWeighted = [&](const Float4* weights) {
      return ((weights[2] * input[0] + weights[3] * input[1]) +
              (weights[4] * input[2] + weights[5] * input[3])) +
             (weights[0] * state[0] + weights[1] * state[1]);
    };
    const Float4 output = sumWeighted(outputWeights_);
    state = sumWeighted(stateWeights_);
    store4(samples, output);
  }

 private:
  /** For the two states, then for the four inputs. */
  Float4 outputWeights_[6] = {}, stateWeights_[6] = {};
};

}  // namespace linnet::dsp
