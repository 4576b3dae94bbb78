// Finds the vowels and the ends of a chant from its sound, since its alignment is only rough.
#pragma once

#include "voice/chant.h"

namespace linnet::voice {

/** Frames of the chant. `hold` is the one that a long note rests on. */
struct VowelFrames {
  int first, hold, last;
};

struct Landmarks {
  /** The frames at which the sound starts and ends. */
  int start, end;
  std::vector<VowelFrames> vowels;
  /** Each frame's level, and the level that a vowel would have there. */
  Curve levelDb, vowelDb;

  float belowVowelsDb(int frame) const { return vowelDb[frame] - levelDb[frame]; }
};

/** Frames this far below the vowels are silence. */
inline constexpr float kSilenceDb = 42;

Landmarks findLandmarks(const Chant& chant, const Phrase& phrase);

}  // namespace linnet::voice
