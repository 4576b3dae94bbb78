#include "mix/gain_curve.h"

#include "dsp/vectors.h"

namespace linnet::mix {

Curve anticipate(const Curve& amounts, const Timing& timing) {
  const int attack = toFrames(timing.attackSec) / kHopFrames;
  const int release = toFrames(timing.releaseSec) / kHopFrames;
  Curve shape;
  for (int step = 1; step <= attack; ++step) shape.push_back(dsp::ease(step / (attack + 1.0f)));
  shape.insert(shape.end(), 2 + toFrames(timing.holdSec) / kHopFrames, 1);
  for (int step = release; step > 0; --step) shape.push_back(dsp::ease(step / (release + 1.0f)));

  Curve padded(amounts.size() + shape.size());
  for (size_t hop = 0; hop < amounts.size(); ++hop) {
    const float amount = amounts[hop];
    if (amount == 0) continue;
    for (size_t k = 0; k < shape.size(); ++k)
      padded[hop + k] = std::max(padded[hop + k], amount * shape[k]);
  }
  return Curve(padded.begin() + attack, padded.begin() + attack + amounts.size());
}

void applyCurve(const Curve& gains, std::span<float> samples) {
  for (size_t hop = 0; hop < gains.size(); ++hop) {
    dsp::ramp(samples.subspan(hop * kHopFrames, kHopFrames), gains[hop],
              gains[std::min(hop + 1, gains.size() - 1)]);
  }
}

}  // namespace linnet::mix
