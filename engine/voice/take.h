// One singer's dry take of a line. The phrases are prepared once and shared by all who sing them.
#pragma once

#include "core/audio.h"
#include "voice/timing.h"

namespace linnet::voice {

struct PreparedPhrase {
  Chant chant;
  Timing timing;
};

PreparedPhrase prepare(const Network& network, const Phrase& phrase);

/** From the clip's start to just after the last phrase. */
Samples singTake(std::span<const PreparedPhrase> phrases, const Part& part);

void addBreaths(std::span<const Breath> breaths, const Part& part, std::span<float> take);

}  // namespace linnet::voice
