#include "voice/take.h"

#include "dsp/biquad.h"
#include "dsp/vectors.h"
#include "voice/articulation.h"
#include "voice/contour.h"
#include "voice/timbre.h"

namespace linnet::voice {
namespace {

/** Room for the filters that follow to ring out. */
constexpr double kTailSec = 0.05;

/** The resonances of an open mouth drawing breath. */
struct Resonance {
  double hz, q, gain;
};
constexpr Resonance kInhaling[] = {{850, 3, 0.5}, {1650, 5, 1}, {2750, 5, 0.7}, {4200, 3, 0.3}};
constexpr double kInhalingTopHz = 6500;
/** Above 1, a breath is strongest after its middle. */
constexpr double kInhalingSkew = 1.4;

Samples inhale(int frames, double formantScale, dsp::Noise& random) {
  Samples air(frames), breath(frames);
  for (float& sample : air) sample = random.next();
  dsp::Biquad::lowPass(kInhalingTopHz).process(air);
  for (const auto& [hz, q, gain] : kInhaling) {
    Samples ring = air;
    dsp::Biquad::bandPass(hz * formantScale, q).process(ring);
    dsp::addScaled(ring, gain, breath);
  }
  for (int i = 0; i < frames; ++i) {
    breath[i] *= std::sin(kPi * std::pow(static_cast<double>(i) / frames, kInhalingSkew));
  }
  return breath;
}

}  // namespace

PreparedPhrase prepare(const Network& network, const Phrase& phrase) {
  Chant chant = decode(network.read(phrase.tokens));
  const Landmarks marks = findLandmarks(chant, phrase);
  articulate(chant, phrase, marks);
  Timing timing = mapTime(chant, phrase, marks);
  return {std::move(chant), std::move(timing)};
}

Samples singTake(std::span<const PreparedPhrase> phrases, const Part& part) {
  double endSec = 0;
  for (const PreparedPhrase& phrase : phrases) endSec = std::max(endSec, phrase.timing.endSec());
  const int hops = static_cast<int>((endSec + kTailSec) / kHopSec);
  const Contour contour = shapeContour(part, hops, kHopSec);
  const Timbre timbre(part);
  Vocoder vocoder(part.seed);
  Samples take(static_cast<size_t>(hops) * kHop);
  const auto hopBefore = [&](int hop) {
    return std::span(take).subspan((hop - 1) * kHop).first<kHop>();
  };

  for (const auto& [chant, timing] : phrases) {
    int hop = static_cast<int>(timing.startSec() / kHopSec) + 1;
    for (; hop * kHopSec < timing.endSec(); ++hop) {
      const double sec = hop * kHopSec;
      const float frame =
          along(timing.frames, sec) + along(timing.held, sec) * contour.driftFrames[hop];
      const Moment moment{frame, static_cast<float>(midiToHz(contour.pitchMidi[hop])),
                          contour.forceDb[hop], contour.formantScale[hop]};
      vocoder.advance(timbre.soundOf(chant, moment), hopBefore(hop));
    }
    const Sound silence{.pitchHz = static_cast<float>(midiToHz(contour.pitchMidi[hop]))};
    vocoder.advance(silence, hopBefore(hop));
  }
  return take;
}

void addBreaths(std::span<const Breath> breaths, const Part& part, std::span<float> take) {
  dsp::Noise random(part.seed);
  for (const auto& [startSec, durSec, gainDb] : breaths) {
    const size_t start = toFrames(startSec);
    const Samples breath = inhale(toFrames(durSec), part.formantScale, random);
    if (start + breath.size() > take.size()) continue;
    const float gain = dbToGain(kVowelDb + gainDb) / std::sqrt(dsp::meanSquare(breath));
    dsp::addScaled(breath, gain, take.subspan(start));
  }
}

}  // namespace linnet::voice
