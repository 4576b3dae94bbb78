// Stretches a chant over its notes: each vowel starts on its note, after its consonants.
#pragma once

#include "voice/landmarks.h"

namespace linnet::voice {

struct Timing {
  /** From the clip's seconds to the chant's frames. */
  std::vector<Point> frames;
  /** From the clip's seconds to how firmly a vowel is being held, from 0 to 1. */
  std::vector<Point> held;

  double startSec() const { return frames.front().x; }
  double endSec() const { return frames.back().x; }
};

Timing mapTime(const Chant& chant, const Phrase& phrase, const Landmarks& marks);

}  // namespace linnet::voice
