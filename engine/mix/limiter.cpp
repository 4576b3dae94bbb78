#include "mix/limiter.h"

#include <array>

#include "dsp/sinc.h"
#include "dsp/vectors.h"

namespace linnet::mix {
namespace {

/** Under -1 dBTP by enough for meters to differ. */
constexpr double kCeilingDb = -1.4;
/** A hop whose samples are all this far under the ceiling has no peak worth looking for. */
constexpr double kLargestOvershootDb = 7;
constexpr int kOversampling = 4;
constexpr int kTaps = 48;

const auto kKernels = [] {
  std::array<std::array<float, kTaps>, kOversampling - 1> kernels;
  for (int phase = 1; phase < kOversampling; ++phase) {
    for (int k = 0; k < kTaps; ++k) {
      kernels[phase - 1][k] = dsp::taperedSinc(
          k + 1 - kTaps / 2 - static_cast<double>(phase) / kOversampling, kTaps / 2);
    }
  }
  return kernels;
}();

float truePeak(const float* hop, float harmless) {
  float peak = dsp::peak({hop, kHopFrames + 1});
  if (peak < harmless) return peak;
  for (const auto& kernel : kKernels) {
    for (int i = 0; i < kHopFrames; ++i) {
      peak = std::max(peak, std::abs(dsp::dot(hop + i + 1 - kTaps / 2, kernel.data(), kTaps)));
    }
  }
  return peak;
}

}  // namespace

Curve limiterGains(StereoSpan sound) {
  const float ceiling = dbToGain(kCeilingDb), harmless = dbToGain(kCeilingDb - kLargestOvershootDb);
  Curve cuts(sound.size() / kHopFrames);
  for (size_t hop = 1; hop + 1 < cuts.size(); ++hop) {
    const float peak = std::max({ceiling, truePeak(&sound.left[hop * kHopFrames], harmless),
                                 truePeak(&sound.right[hop * kHopFrames], harmless)});
    cuts[hop] = 1 - ceiling / peak;
  }
  Curve gains = anticipate(cuts, kLimiterTiming);
  for (float& gain : gains) gain = 1 - gain;
  return gains;
}

}  // namespace linnet::mix
