#include "voice/contour.h"

#include "core/audio.h"

namespace linnet::voice {
namespace {

/** The pitch moves during the consonant, so that the vowel arrives in tune. */
constexpr double kAnticipationSec = 0.022;
/** A step is a quick glide less a share of a slow one, which prepares it and overshoots. */
constexpr double kGlideSec = 0.019, kOvershootSec = 0.045, kOvershootShare = 0.25;
constexpr double kLongestScoopSec = 0.15, kScoopShare = 0.22;
constexpr double kLongestVibratoDelaySec = 0.28, kLeastVibratoDelaySec = 0.12;
constexpr double kVibratoDelayShare = 0.18, kVibratoGrowthPerDelay = 1.7;
constexpr double kTremoloDbPerSemitone = 1.8, kFormantsPerSemitone = 0.008;
constexpr double kEffortSmoothingSec = 0.025;
/** A swell over the length of its note, and the fall at the end of a phrase. */
constexpr Point kSwell[] = {{0, -0.4}, {0.15, -0.5}, {0.55, 0.45}, {0.75, 0.3}, {1, -0.4}};
constexpr double kFadeDb = -4, kLongestFadeSec = 0.5, kFadeShare = 0.3;
constexpr double kShortestRestSec = 0.02;
/** A dip's depth, by the seconds since the start of its note. */
constexpr Point kDip[] = {{-0.09, 0}, {-0.04, 1}, {-0.02, 1}, {0.02, 0}};
constexpr double kDipSemitonesPerDb = 0.08;

/** An unsteadiness: how often it turns, and how far it goes. */
struct Drift {
  uint32_t stream;
  double perSec, reach;

  double at(uint32_t seed, double sec) const { return reach * wander(seed + stream, sec * perSec); }
};
constexpr Drift kSlowSemitones{1, 4, 0.11}, kQuickSemitones{2, 22, 0.06};
constexpr Drift kSlowDb{3, 3.5, 0.7}, kQuickDb{4, 30, 0.3};
constexpr Drift kVibratoRateShare{5, 2, 0.08}, kVibratoDepthShare{6, 2.5, 0.25};
constexpr Drift kFormantShare{7, 2, 0.009}, kHeldFrames{8, 4, 1.4};

/** What the notes ask for, before the throat smooths it. */
struct Intent {
  Curve pitchMidi, vibratoSemitones, forceDb;

  void add(const Note& note, double sec, bool closesPhrase) {
    const double sinceSec = sec - note.startSec;
    const double scoopSec = std::min(kLongestScoopSec, kScoopShare * note.durSec);
    const double fallen = std::clamp(sinceSec / note.durSec, 0.0, 1.0);
    pitchMidi.push_back(note.pitchMidi - note.scoopSemitones * (1 - ease(sinceSec / scoopSec)) -
                        note.fallSemitones * fallen);

    const double delaySec = std::clamp(kVibratoDelayShare * note.durSec, kLeastVibratoDelaySec,
                                       kLongestVibratoDelaySec);
    vibratoSemitones.push_back(note.vibratoSemitones *
                               ease((sinceSec - delaySec) / (kVibratoGrowthPerDelay * delaySec)));

    const double fadeSec = std::min(kLongestFadeSec, kFadeShare * note.durSec);
    const double fadeDb = closesPhrase ? kFadeDb * fadeSec / kLongestFadeSec : 0;
    forceDb.push_back(note.forceDb + note.swellDb * along(kSwell, sinceSec / note.durSec) +
                      fadeDb * ease(1 + (sec - note.endSec()) / fadeSec) - note.fallDb * fallen);
  }
};

Intent intentOf(const std::vector<Note>& notes, int steps, double stepSec) {
  Intent intent;
  int step = 0;
  for (size_t i = 0; i < notes.size(); ++i) {
    const double nextSec = i + 1 < notes.size() ? notes[i + 1].startSec : INFINITY;
    const bool rests = nextSec - notes[i].endSec() > kShortestRestSec;
    const double untilSec = rests ? (notes[i].endSec() + nextSec) / 2 : nextSec - kAnticipationSec;
    for (; step < steps && step * stepSec < untilSec; ++step) {
      intent.add(notes[i], step * stepSec, rests);
    }
  }
  return intent;
}

double dipDbAt(const std::vector<Note>& notes, double sec) {
  double db = 0;
  for (const Note& note : notes) {
    if (note.dipDb > 0) db += note.dipDb * along(kDip, sec - note.startSec);
  }
  return db;
}

}  // namespace

Contour shapeContour(const Part& part, int steps, double stepSec) {
  const Intent intent = intentOf(part.notes, steps, stepSec);
  const Curve quick = blurCurve(intent.pitchMidi, kGlideSec / stepSec);
  const Curve slow = blurCurve(intent.pitchMidi, kOvershootSec / stepSec);
  const Curve depth = blurCurve(intent.vibratoSemitones, kEffortSmoothingSec / stepSec);
  const Curve forceDb = blurCurve(intent.forceDb, kEffortSmoothingSec / stepSec);

  Contour contour;
  double cycles = 0;
  for (int step = 0; step < steps; ++step) {
    const auto drift = [&](const Drift& kind) { return kind.at(part.seed, step * stepSec); };
    cycles += part.vibratoHz * (1 + drift(kVibratoRateShare)) * stepSec;
    const double vibrato =
        depth[step] * (1 + drift(kVibratoDepthShare)) * std::sin(2 * kPi * cycles);
    const double dipDb = dipDbAt(part.notes, step * stepSec);
    contour.pitchMidi.push_back(quick[step] + kOvershootShare * (quick[step] - slow[step]) +
                                vibrato + drift(kSlowSemitones) + drift(kQuickSemitones) -
                                kDipSemitonesPerDb * dipDb);
    contour.forceDb.push_back(forceDb[step] + kTremoloDbPerSemitone * vibrato + drift(kSlowDb) +
                              drift(kQuickDb) - dipDb);
    contour.formantScale.push_back(part.formantScale *
                                   (1 + kFormantsPerSemitone * vibrato + drift(kFormantShare)));
    contour.driftFrames.push_back(drift(kHeldFrames));
  }
  return contour;
}

}  // namespace linnet::voice
