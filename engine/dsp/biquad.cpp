#include "dsp/biquad.h"

#include <algorithm>

namespace linnet::dsp {

Biquad::Biquad(double hz, Polynomial zeros, Polynomial poles) {
  const double k = std::tan(kPi * std::clamp(hz / kSampleRate, 1e-5, 0.49));
  const double scale = 1 / (poles.square + poles.linear * k + poles.constant * k * k);
  b0_ = scale * (zeros.square + zeros.linear * k + zeros.constant * k * k);
  b1_ = scale * 2 * (zeros.constant * k * k - zeros.square);
  b2_ = scale * (zeros.square - zeros.linear * k + zeros.constant * k * k);
  a1_ = scale * 2 * (poles.constant * k * k - poles.square);
  a2_ = scale * (poles.square - poles.linear * k + poles.constant * k * k);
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

void Biquad::process(std::span<float> samples) {
  Biquad inRegisters = *this;
  for (float& sample : samples) sample = inRegisters(sample);
  *this = inRegisters;
}

void Biquad::process(StereoSpan sound) {
  Biquad inRegisters = *this;
  for (size_t i = 0; i < sound.size(); ++i) {
    const Pair out = inRegisters.step(Pair{sound.left[i], sound.right[i]});
    sound.left[i] = static_cast<float>(out[0]);
    sound.right[i] = static_cast<float>(out[1]);
  }
  *this = inRegisters;
}

}  // namespace linnet::dsp
