#include "mix/ducker.h"

#include <array>

#include "dsp/sinc.h"
#include "dsp/vectors.h"

namespace linnet::mix {
namespace {

/** The lead's levels between which the dip goes from nothing to its full depth. */
constexpr double kQuietLeadDb = -52, kFullLeadDb = -34;
constexpr double kWholeDipDb = -1, kSpeechDipDb = -6;
constexpr double kSpeechLowHz = 700, kSpeechHighHz = 9000;
constexpr int kHalfTaps = 48;

/** One half of a linear-phase band-pass, from its centre outwards. */
const auto kSpeechTaps = [] {
  std::array<float, kHalfTaps> taps;
  for (int k = 0; k < kHalfTaps; ++k) {
    taps[k] = dsp::taperedSinc(k, kHalfTaps, 2 * kSpeechHighHz / kSampleRate) -
              dsp::taperedSinc(k, kHalfTaps, 2 * kSpeechLowHz / kSampleRate);
  }
  taps[0] /= 2;
  return taps;
}();

void filterHop(const float* from, float* to) {
  constexpr int kVectors = 8;
  for (int i = 0; i < kHopFrames; i += 4 * kVectors) {
    dsp::Float4 sums[kVectors] = {};
    for (int k = 0; k < kHalfTaps; ++k) {
      for (int v = 0; v < kVectors; ++v) {
        const float* centre = from + i + 4 * v;
        sums[v] += kSpeechTaps[k] * (dsp::load4(centre - k) + dsp::load4(centre + k));
      }
    }
    for (int v = 0; v < kVectors; ++v) dsp::store4(to + i + 4 * v, sums[v]);
  }
}

Curve presenceOf(std::span<const float> lead) {
  const float quiet = dbToGain(kQuietLeadDb), full = dbToGain(kFullLeadDb);
  Curve presence(lead.size() / kHopFrames);
  for (size_t hop = 0; hop < presence.size(); ++hop) {
    const float level = std::sqrt(dsp::meanSquare(lead.subspan(hop * kHopFrames, kHopFrames)));
    presence[hop] = std::clamp((level - quiet) / (full - quiet), 0.0f, 1.0f);
  }
  return anticipate(presence, kDuckTiming);
}

}  // namespace

void duck(StereoSpan band, std::span<const float> lead) {
  Curve curve = presenceOf(lead);
  Samples centre(band.size()), speech(band.size());
  for (size_t i = 0; i < band.size(); ++i) centre[i] = (band.left[i] + band.right[i]) / 2;
  static_assert(kHalfTaps <= kHopFrames);
  for (size_t hop = 1; hop + 1 < curve.size(); ++hop) {
    if (curve[hop] + curve[hop + 1] > 0)
      filterHop(&centre[hop * kHopFrames], &speech[hop * kHopFrames]);
  }
  applyCurve(curve, speech);

  const float wholeDip = 1 - dbToGain(kWholeDipDb);
  for (float& value : curve) value = 1 - wholeDip * value;
  for (const auto channel : {band.left, band.right}) {
    dsp::addScaled(speech, dbToGain(kSpeechDipDb) - 1, channel);
    applyCurve(curve, channel);
  }
}

}  // namespace linnet::mix
