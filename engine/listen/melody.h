// Follows the melody of a full mix, as if it had been sung or played alone.
#pragma once

#include <filesystem>

#include "listen/tracker.h"

namespace linnet::listen {

/** The levels are the network's estimates of the melody's own. */
struct MelodyTrack : PitchTrack {
  /** From 0 to 1: how sure it is that a voice, and not an instrument, has the melody. */
  std::vector<float> singing;
};

/** `pack` is the covers pack's folder, and `sound` is at `kRateHz`. */
MelodyTrack trackMelody(const std::filesystem::path& pack, std::span<const float> sound);

}  // namespace linnet::listen
