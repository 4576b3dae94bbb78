#include "band/oscillator.h"

#include <algorithm>

namespace linnet::band {
namespace {

/** In cycles a sample. Above it, a jump's rounding would overlap the next jump. */
constexpr double kHighestStep = 0.25;

/** A positive phase's distance from the nearest whole cycle, from -0.5 to 0.5. */
float centred(float phase) { return phase - static_cast<int>(phase + 0.5f); }

float triangle(float phase) { return 4 * std::abs(centred(phase + 0.25f)) - 1; }

float sine(float phase) {
  const float x = triangle(phase), xx = x * x;
  return x * (1.5707910f + xx * (-0.6458928f + xx * (0.0794343f - xx * 0.0043331f)));
}

/** A ramp whose drop is smoothed by a cubic B-spline. */
float saw(float phase, float samplesPerCycle) {
  const float ramp = centred(phase);
  const float samplesFromDrop = (0.5f - std::abs(ramp)) * samplesPerCycle;
  const float outer = std::max(0.0f, 2 - samplesFromDrop),
              inner = std::max(0.0f, 1 - samplesFromDrop);
  const float rounding =
      ((outer * outer) * (outer * outer) - 4 * (inner * inner) * (inner * inner)) * (1.0f / 12);
  return 2 * ramp - std::copysign(rounding, ramp);
}

}  // namespace

void Oscillator::render(double hz, Block& block) {
  phase_ -= std::floor(phase_);
  const auto start = static_cast<float>(phase_), step = static_cast<float>(hz / kSampleRate);
  const float period = 1 / step;
  phase_ += hz / kSampleRate * kBlockFrames;
  const auto fill = [&](auto shape) {
    for (int i = 0; i < kBlockFrames; ++i) block[i] = shape(start + step * i);
  };
  if (step > kHighestStep && wave_ != Wave::kNoise) return block.fill(0);
  switch (wave_) {
    case Wave::kSine:
      return fill([](float phase) { return sine(phase); });
    case Wave::kTriangle:
      return fill([](float phase) { return triangle(phase); });
    case Wave::kSaw:
      return fill([=](float phase) { return saw(phase, period); });
    case Wave::kSquare:
      return fill([=](float phase) { return saw(phase, period) - saw(phase + 0.5f, period); });
    case Wave::kNoise:
      return fill([this](float) { return noise_.next(); });
  }
}

}  // namespace linnet::band
