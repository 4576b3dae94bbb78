#include "dsp/loudness.h"

#include <array>
#include <numeric>

#include "dsp/biquad.h"
#include "dsp/vectors.h"

namespace linnet::dsp {
namespace {

/** The nearest to the standard's 400 ms. */
constexpr size_t kWindowSteps = 17;
constexpr double kAbsoluteGateLufs = -70;
constexpr double kRelativeGateLu = -10;
/** The standard's -0.691, and the 0.047 dB by which its high-pass exceeds unit gain. */
constexpr double kOffsetDb = -0.644;

double meanOf(std::span<const float> values) {
  return std::accumulate(values.begin(), values.end(), 0.0) / values.size();
}

double toLufs(double power) { return kOffsetDb + 10 * std::log10(power); }

}  // namespace

std::vector<float> heardPowers(StereoSpan sound) {
  Biquad head = Biquad::highShelf(1500, 4), rumble = Biquad::highPass(38.135, 0.5);
  std::array<float, kPowerStepFrames> left, right;
  std::vector<float> powers(sound.size() / kPowerStepFrames);
  for (size_t step = 0; step < powers.size(); ++step) {
    std::copy_n(&sound.left[step * kPowerStepFrames], kPowerStepFrames, left.data());
    std::copy_n(&sound.right[step * kPowerStepFrames], kPowerStepFrames, right.data());
    head.process({left, right});
    rumble.process({left, right});
    powers[step] = meanSquare(left) + meanSquare(right);
  }
  return powers;
}

std::optional<double> loudness(std::span<const float> powers) {
  const size_t width = std::clamp<size_t>(powers.size(), 1, kWindowSteps);
  std::vector<float> windows;
  for (size_t step = 0; step + width <= powers.size(); ++step) {
    const double power = meanOf(powers.subspan(step, width));
    if (toLufs(power) > kAbsoluteGateLufs) windows.push_back(static_cast<float>(power));
  }
  if (windows.empty()) return std::nullopt;
  const double gate = toLufs(meanOf(windows)) + kRelativeGateLu;
  std::erase_if(windows, [gate](float power) { return toLufs(power) <= gate; });
  return toLufs(meanOf(windows));
}

}  // namespace linnet::dsp
