#include "dsp/echo.h"

#include <algorithm>

#include "dsp/biquad.h"
#include "dsp/vectors.h"

namespace linnet::dsp {
namespace {

constexpr double kLowCutHz = 250;
constexpr double kHighCutHz = 4000;
/** A repeat's level on the far side. */
constexpr float kSpill = 0.35f;

}  // namespace

double Echo::tailSec() const { return delaySec * (1 + std::floor(-3 / std::log10(feedback))); }

void addEcho(std::span<const float> send, const Echo& echo, StereoSpan out) {
  const size_t delay = std::max(1, toFrames(echo.delaySec));
  const auto feedback = static_cast<float>(echo.feedback);
  Biquad lowCut = Biquad::highPass(kLowCutHz), highCut = Biquad::lowPass(kHighCutHz);
  Samples left(delay), right(delay);
  for (size_t from = 0; from + delay < out.size(); from += delay) {
    if (from < send.size())
      addScaled(send.subspan(from, std::min(delay, send.size() - from)), 1, left);
    const size_t count = std::min(delay, out.size() - from - delay);
    const StereoSpan repeat = StereoSpan{left, right}.subspan(0, count);
    const StereoSpan to = out.subspan(from + delay, count);
    lowCut.process(repeat);
    highCut.process(repeat);
    for (size_t i = 0; i < count; ++i) {
      to.left[i] += left[i] + kSpill * right[i];
      to.right[i] += right[i] + kSpill * left[i];
    }
    left.swap(right);
    ramp(left, feedback, feedback);
    ramp(right, feedback, feedback);
  }
}

}  // namespace linnet::dsp
