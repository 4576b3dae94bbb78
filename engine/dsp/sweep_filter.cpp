#include "dsp/sweep_filter.h"

#include "core/audio.h"

namespace linnet::dsp {

void SweepFilter::setCutoff(float hz, float q) {
  hz = std::clamp(hz, 20.0f, 0.45f * kSampleRate);
  if (hz == hz_ && q == q_) return;
  hz_ = hz;
  q_ = q;
  const float warpedCutoff = std::tan(static_cast<float>(kPi / kSampleRate) * hz);
  kernel_ = FilterKernel({warpedCutoff, 1 / q, 0, 0, 1});
}

void SweepFilter::process(std::span<float> samples) {
  Float4 state = state_;
  for (size_t i = 0; i < samples.size(); i += 4) kernel_.filterVector(&samples[i], state);
  state_ = state;
}

}  // namespace linnet::dsp
