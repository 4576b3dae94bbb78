#include "voice/landmarks.h"

#include <cmath>
#include <stdexcept>

namespace linnet::voice {
namespace {

/** Where in its span a vowel is at its purest, and how far off that costs 1 dB of sonority. */
constexpr double kPurestShare = 0.45, kPurestShareOfGlide = 0.33;
constexpr double kHoldLatitudeSec = 0.022;
constexpr int kHoldMarginFrames = 2, kEarlyStartFrames = 3;
/** A vowel lasts while its sonority is this near to the held frame's. */
constexpr float kRiseDb = 7, kFallDb = 9;
constexpr float kHissAllowanceDb = 18, kHissWeight = 0.6f, kUnvoicedDb = 6;
constexpr double kSonoritySmoothingSec = 0.008;

/** High where the sound is loud in the formants, voiced and free of hiss. */
Curve sonorityOf(const Chant& chant) {
  const Curve low = chant.levelDb(150, 1000), middle = chant.levelDb(400, 3200);
  const Curve body = chant.levelDb(150, 3200), high = chant.levelDb(4500, 11000);
  Curve sonority(chant.frames());
  for (int i = 0; i < chant.frames(); ++i) {
    const float hiss = std::max(0.0f, high[i] - body[i] + kHissAllowanceDb);
    sonority[i] =
        (low[i] + middle[i]) / 2 - kHissWeight * hiss - kUnvoicedDb * (1 - chant.voiced[i]);
  }
  return blurCurve(sonority, kSonoritySmoothingSec / kChantFrameSec);
}

VowelFrames findVowel(const Chant& chant, const Curve& sonority, const SungVowel& vowel,
                      int previous) {
  const double start = chant.tokenStarts[vowel.fromToken], end = chant.tokenStarts[vowel.toToken];
  const double purest = start + (end - start) * (vowel.glides ? kPurestShareOfGlide : kPurestShare);
  const auto merit = [&](int frame) {
    return sonority[frame] - std::pow((frame - purest) * kChantFrameSec / kHoldLatitudeSec, 2);
  };
  int hold = std::max(static_cast<int>(start), previous) + 1 + kHoldMarginFrames;
  for (int frame = hold + 1; frame < end - 1 - kHoldMarginFrames; ++frame) {
    if (merit(frame) > merit(hold)) hold = frame;
  }
  if (hold + kHoldMarginFrames + 2 >= chant.frames())
    throw std::invalid_argument("A phrase has more vowels than its tokens spell");
  int first = hold - 1, last = hold + 1;
  const double earliest = std::max<double>(start - kEarlyStartFrames, previous);
  while (first - 1 > earliest && sonority[first - 1] > sonority[hold] - kRiseDb) --first;
  while (last + 2 < end && sonority[last + 1] > sonority[hold] - kFallDb) ++last;
  return {first, hold, last};
}

}  // namespace

Landmarks findLandmarks(const Chant& chant, const Phrase& phrase) {
  Landmarks marks{0, chant.frames() - 2, {}, chant.levelDb(100, kTopHz), {}};
  const Curve sonority = sonorityOf(chant);
  std::vector<Point> heldDb;
  for (const SungVowel& vowel : phrase.vowels) {
    const int previous = marks.vowels.empty() ? 0 : marks.vowels.back().last;
    const VowelFrames found = findVowel(chant, sonority, vowel, previous);
    marks.vowels.push_back(found);
    for (const double edge : {found.first, found.last}) {
      heldDb.push_back({edge, marks.levelDb[found.hold]});
    }
  }
  for (int frame = 0; frame < chant.frames(); ++frame)
    marks.vowelDb.push_back(along(heldDb, frame));

  if (const auto& shadow = phrase.shadow) {
    const SungVowel unsung{shadow->fromToken, shadow->toToken, false, 0, 0, 0};
    const VowelFrames found = findVowel(chant, sonority, unsung, marks.vowels.back().last);
    marks.end =
        std::min<int>(found.last, found.first + std::lround(shadow->soundsSec / kChantFrameSec));
  }
  const auto silent = [&](int frame) { return marks.belowVowelsDb(frame) > kSilenceDb; };
  while (marks.start + 1 < marks.vowels.front().first && silent(marks.start + 1)) ++marks.start;
  while (marks.end - 1 > marks.vowels.back().last && silent(marks.end - 1)) --marks.end;
  return marks;
}

}  // namespace linnet::voice
