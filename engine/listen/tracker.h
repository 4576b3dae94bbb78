// Follows the pitch and level of one voice or whistle.
#pragma once

#include "listen/periods.h"

namespace linnet::listen {

inline constexpr int kFramesPerSec = 100;

/** A value for each frame. Frame 0 is centred on the first sample. */
struct PitchTrack {
  /** In MIDI semitones; 0 where nothing has a pitch. */
  std::vector<float> pitches;
  std::vector<float> levelsDb;
  /** The level of the overtones, which falls at an "l" or an "n" though the voice carries on. */
  std::vector<float> vowelsDb;
};

/** `sound` is at `kRateHz`. */
PitchTrack trackPitch(Samples sound);

}  // namespace linnet::listen
