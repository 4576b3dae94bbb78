// A phrase as the network speaks it, decoded to spectra on a mel scale.
#pragma once

#include <array>

#include "voice/curves.h"
#include "voice/network.h"

namespace linnet::voice {

inline constexpr double kChantFrameSec = 0.00625;
inline constexpr int kBands = 256;
inline constexpr float kTopHz = 12000;
inline constexpr float kNepersPerDb = 0.115129255f;

using Bands = std::array<float, kBands>;

/** The centre of a band, and the fractional band at a frequency, which `between` can read. */
float bandHz(float band);
float bandAt(float hz);
const Bands& bandWidthsHz();

/** Every member but `tokenStarts` has one row per frame. */
struct Chant {
  /** The natural logarithm of the amplitude per root hertz, and its minimum phase. */
  Matrix logAmplitude, phase;
  /** The share of noise at 3, 6 and 9 kHz. */
  Matrix noiseDb;
  /** From 0 to 1. `vowel` is set by `articulate`. */
  Curve voiced, vowel;
  /** The frame at which each token starts to sound, and then the end. */
  Curve tokenStarts;

  int frames() const { return logAmplitude.rows(); }
  int tokenAt(int frame) const;
  /** Each frame's power between two frequencies. */
  Curve levelDb(float lowHz, float highHz) const;
};

Chant decode(const Reading& reading);

}  // namespace linnet::voice
