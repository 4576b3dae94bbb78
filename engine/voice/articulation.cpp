#include "voice/articulation.h"

namespace linnet::voice {
namespace {

constexpr double kIroningSec = 0.0125;
/** The phase turns slowly, or its changes would be heard as changes of pitch. */
constexpr double kPhaseSmoothingSec = 0.02;
constexpr double kGainSmoothingSec = 0.008;
/** How much of the difference between a phrase's vowels is taken away. */
constexpr float kEvenness = 0.9f, kMostEveningDb = 12;
/** A consonant is lifted by at most this share of its distance below the vowels. */
constexpr float kMostLiftShare = 0.4f;

/** A hum this near to the vowels' level is voice, and so is a dying sound that is mostly hum. */
constexpr float kHumTopHz = 450, kLoudHumDb = 14, kMostlyHumDb = 6;
constexpr int kFadeFrames = 5;
constexpr float kFadeDbPerFrame = -5;

/** The teacher's voicing stops early and ends in creak, which would be sung as a rumble. */
void extendVoicing(Chant& chant, const Landmarks& marks) {
  const Curve humDb = chant.levelDb(100, kHumTopHz);
  for (int frame = 1; frame < chant.frames(); ++frame) {
    const bool dying = chant.voiced[frame - 1] > 0 &&
                       humDb[frame] > marks.levelDb[frame] - kMostlyHumDb &&
                       marks.belowVowelsDb(frame) < kSilenceDb;
    if (dying || humDb[frame] > marks.vowelDb[frame] - kLoudHumDb) chant.voiced[frame] = 1;
  }
}

void markVowels(Chant& chant, const Landmarks& marks) {
  for (const auto& [first, hold, last] : marks.vowels) {
    std::fill(&chant.vowel[first + 1], &chant.vowel[last], 1.0f);
    std::fill(&chant.voiced[std::min(first + 2, hold - 1)],
              &chant.voiced[std::max(last - 1, hold + 2)], 1.0f);
  }
  chant.vowel = blurCurve(chant.vowel, 1);
}

/** Takes the creak out of vowels. */
void iron(Chant& chant) {
  const Matrix steady = blurRows(chant.logAmplitude, kIroningSec / kChantFrameSec);
  for (int frame = 0; frame < chant.frames(); ++frame) {
    float* row = chant.logAmplitude[frame];
    for (int band = 0; band < kBands; ++band) {
      row[band] = mix(row[band], steady[frame][band], chant.vowel[frame]);
    }
  }
  chant.phase = blurRows(chant.phase, kPhaseSmoothingSec / kChantFrameSec);
}

Curve gainsDb(const Chant& chant, const Phrase& phrase, const Landmarks& marks) {
  float usualDb = 0;
  for (const VowelFrames& vowel : marks.vowels) {
    usualDb += marks.levelDb[vowel.hold] / marks.vowels.size();
  }
  Curve gains(chant.frames());
  for (int frame = 0; frame < chant.frames(); ++frame) {
    const float evening =
        std::clamp(kEvenness * (usualDb - marks.vowelDb[frame]), -kMostEveningDb, kMostEveningDb);
    const float lift = std::clamp<float>(kMostLiftShare * marks.belowVowelsDb(frame), 0,
                                         phrase.tokens[chant.tokenAt(frame)].gainDb);
    const float fade =
        kFadeDbPerFrame * std::clamp(frame + kFadeFrames - marks.end, 0, kFadeFrames);
    gains[frame] = kVowelDb - usualDb + evening + lift + fade;
  }
  return blurCurve(gains, kGainSmoothingSec / kChantFrameSec);
}

}  // namespace

void articulate(Chant& chant, const Phrase& phrase, const Landmarks& marks) {
  markVowels(chant, marks);
  extendVoicing(chant, marks);
  iron(chant);
  const Curve gains = gainsDb(chant, phrase, marks);
  for (int frame = 0; frame < chant.frames(); ++frame) {
    for (int band = 0; band < kBands; ++band) {
      chant.logAmplitude[frame][band] += gains[frame] * kNepersPerDb;
    }
  }
}

}  // namespace linnet::voice
