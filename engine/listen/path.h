// The strongest path through each frame's candidate pitches, by Viterbi's method.
#pragma once

#include "listen/periods.h"

namespace linnet::listen {

/** A pitch for each frame. A candidate of pitch 0 stands for none. */
std::vector<float> strongestPath(const std::vector<std::vector<Candidate>>& frames,
                                 float (*costOfMove)(float from, float to));

}  // namespace linnet::listen
