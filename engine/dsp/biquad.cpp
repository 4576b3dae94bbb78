#include "dsp/biquad.h"

#include <algorithm>

namespace linnet::dsp {

Biquad::Biquad(double hz, Polynomial zeros, Polynomial poles) {
  // Scaling s by `poleFrequency` brings the denominator to the form s² + damping · s + 1.
  const double poleFrequency = std::sqrt(poles.constant / poles.square);
  const double warpedHz = std::tan(kPi * std::clamp(hz / kSampleRate, 1e-5, 0.49));
  filter_ = {.warpedCutoff = static_cast<float>(warpedHz * poleFrequency),
             .damping = static_cast<float>(poles.linear * poleFrequency / poles.constant),
             .highPassGain = static_cast<float>(zeros.square / poles.square),
             .bandPassGain = static_cast<float>(zeros.linear * poleFrequency / poles.constant),
             .lowPassGain = static_cast<float>(zeros.constant / poles.constant)};
  kernel_ = FilterKernel(filter_);
}

Biquad Biquad::lowPass(double hz, double q) { return {hz, {0, 0, 1}, {1, 1 / q, 1}}; }
Biquad Biquad::highPass(double hz, double q) { return {hz, {1, 0, 0}, {1, 1 / q, 1}}; }
Biquad Biquad::bandPass(double hz, double q) { return {hz, {0, 1 / q, 0}, {1, 1 / q, 1}}; }

Biquad Biquad::peak(double hz, double q, double gainDb) {
  const double root = dbToGain(gainDb / 2);
  return {hz, {1, root / q, 1}, {1, 1 / (root * q), 1}};
}

Biquad Biquad::highShelf(double hz, double gainDb) {
  const double root = dbToGain(gainDb / 2);
  const double slope = std::sqrt(root) / kFlatQ;
  return {hz, {root * root, root * slope, root}, {1, slope, root}};
}

Float4 Biquad::filterRemainder(std::span<float> samples, Float4 state) const {
  float bandState = state[0], lowState = state[1];
  for (float& sample : samples.last(samples.size() % 4)) {
    sample = filter_.filterSample(sample, bandState, lowState);
  }
  return Float4{bandState, lowState, 0, 0};
}

void Biquad::process(std::span<float> samples) {
  Float4 state = leftState_;
  for (size_t i = 0; i + 4 <= samples.size(); i += 4) kernel_.filterVector(&samples[i], state);
  leftState_ = filterRemainder(samples, state);
}

// One loop for both channels lets the processor overlap their dependency chains.
void Biquad::process(StereoSpan sound) {
  Float4 leftState = leftState_, rightState = rightState_;
  for (size_t i = 0; i + 4 <= sound.size(); i += 4) {
    kernel_.filterVector(&sound.left[i], leftState);
    kernel_.filterVector(&sound.right[i], rightState);
  }
  leftState_ = filterRemainder(sound.left, leftState);
  rightState_ = filterRemainder(sound.right, rightState);
}

}  // namespace linnet::dsp
