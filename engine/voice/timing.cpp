#include "voice/timing.h"

#include <numeric>

namespace linnet::voice {
namespace {

/** The most of a note that goes to the consonants after its vowel. */
constexpr double kMostConsonantShare = 0.5, kMostClosingShare = 0.3;
/** On a short note, consonants share the time with a vowel that asks for this much. */
constexpr double kVowelClaimSec = 0.11;
/** With no room before the first note, its consonants still get this long, and delay it. */
constexpr double kLeastOpeningSec = 0.06, kMostOpeningShare = 0.25;
/** Silence beyond a stop's closure is a speaker's pause, which a singer passes over. */
constexpr double kLongestClosureSec = 0.04, kPauseStretch = 0.25;
/** A held note moves through this many frames on either side of its purest. */
constexpr double kHoldReachFrames = 2;
/** How much slower than speech a long note leaves its vowel. */
constexpr double kLeavingStretch = 1.4, kGlideStretch = 1.8;
constexpr double kSettlingSec = 0.15;

/** The frames between two vowels, and how long each would like to be sung. */
class Consonants {
 public:
  Consonants(const Chant& chant, const Phrase& phrase, const Landmarks& marks, int from, int to)
      : from_(from) {
    double silentSec = 0;
    for (int frame = from; frame < to; ++frame) {
      silentSec = marks.belowVowelsDb(frame) > kSilenceDb ? silentSec + kChantFrameSec : 0;
      const double stretch = phrase.tokens[chant.tokenAt(frame)].stretch;
      seconds_.push_back(kChantFrameSec *
                         (silentSec > kLongestClosureSec ? kPauseStretch : stretch));
    }
  }

  double wantedSec() const { return std::accumulate(seconds_.begin(), seconds_.end(), 0.0); }

  void place(double startSec, double endSec, Timing& timing) const {
    const double scale = (endSec - startSec) / wantedSec();
    double frame = from_;
    for (const double seconds : seconds_) {
      timing.frames.push_back({startSec, frame++});
      startSec += seconds * scale;
    }
  }

 private:
  int from_;
  std::vector<double> seconds_;
};

/** Enters the vowel at the speed of speech, rests near its purest frame, and leaves it late. */
void placeVowel(const VowelFrames& vowel, bool glides, double startSec, double endSec,
                Timing& timing) {
  const double first = vowel.first, hold = vowel.hold, last = vowel.last;
  timing.frames.push_back({startSec, first});
  const double stretch = (endSec - startSec) / ((last - first) * kChantFrameSec);
  if (stretch <= 1) return;

  const double left = std::max(hold - kHoldReachFrames, (first + hold) / 2);
  const double right = std::min(hold + kHoldReachFrames, (hold + last) / 2);
  const double leaving = std::min(stretch, glides ? kGlideStretch : kLeavingStretch);
  const double fromSec = startSec + (left - first) * kChantFrameSec;
  const double toSec = endSec - (last - right) * kChantFrameSec * leaving;
  timing.frames.insert(timing.frames.end(), {{fromSec, left}, {toSec, right}});
  if (toSec - fromSec > 2 * kSettlingSec) {
    timing.held.insert(
        timing.held.end(),
        {{fromSec, 0}, {fromSec + kSettlingSec, 1}, {toSec - kSettlingSec, 1}, {toSec, 0}});
  }
}

}  // namespace

Timing mapTime(const Chant& chant, const Phrase& phrase, const Landmarks& marks) {
  Timing timing{.frames = {}, .held = {{0, 0}}};
  const SungVowel& opening = phrase.vowels.front();
  const Consonants onset(chant, phrase, marks, marks.start, marks.vowels.front().first);
  const double leastSec = std::min({onset.wantedSec(), kLeastOpeningSec,
                                    kMostOpeningShare * (opening.endSec - opening.startSec)});
  double startSec = std::max(opening.startSec, phrase.earliestSec + leastSec);
  onset.place(std::max(phrase.earliestSec, startSec - onset.wantedSec()), startSec, timing);

  for (size_t i = 0; i < phrase.vowels.size(); ++i) {
    const bool closes = i + 1 == phrase.vowels.size();
    const Consonants after(chant, phrase, marks, marks.vowels[i].last,
                           closes ? marks.end : marks.vowels[i + 1].first);
    const double wantedSec = after.wantedSec();
    double endSec = closes ? phrase.vowels[i].endSec : phrase.vowels[i + 1].startSec;
    const double spillSec = closes ? std::min(wantedSec, phrase.latestSec - endSec) : 0;
    const double share = std::min(closes ? kMostClosingShare : kMostConsonantShare,
                                  wantedSec / (wantedSec + kVowelClaimSec));
    const double noteSec = endSec - std::max(startSec, phrase.vowels[i].lastNoteSec);
    const double vowelEndSec = endSec - std::min(wantedSec - spillSec, share * noteSec);
    endSec += spillSec;
    placeVowel(marks.vowels[i], phrase.vowels[i].glides, startSec, vowelEndSec, timing);
    after.place(vowelEndSec, endSec, timing);
    startSec = endSec;
  }
  timing.frames.push_back({startSec, static_cast<double>(marks.end)});
  return timing;
}

}  // namespace linnet::voice
