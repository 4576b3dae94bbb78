// A singer's pitch and effort from moment to moment: legato, scoops, vibrato and swells.
#pragma once

#include "voice/curves.h"
#include "voice/vocal_clip.h"

namespace linnet::voice {

/** One value per step of `stepSec`, from the clip's start. */
struct Contour {
  Curve pitchMidi, forceDb;
  /** The mouth never stays quite still: factors on the formants, and frames off the held one. */
  Curve formantScale, driftFrames;
};

Contour shapeContour(const Part& part, int steps, double stepSec);

}  // namespace linnet::voice
