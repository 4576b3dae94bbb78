// What the melody network sees: a sound's spectrum by pitch, through a short window and a long one.
// models/covers/spectrum.py computes the same.
#pragma once

#include <span>

#include "voice/matrix.h"

namespace linnet::listen {

inline constexpr int kSpectrumHop = 320;
inline constexpr int kSpectrumWindows = 2;
inline constexpr int kSpectrumBins = 270;
inline constexpr int kBinsPerSemitone = 3;
inline constexpr int kLowestBinMidi = 27;

/**
 * A row for each bin of each frame, and a column for each window. Frame 0 is centred on the first
 * sample. The sound's loudness makes no difference.
 */
voice::Matrix spectraOf(std::span<const float> sound);

}  // namespace linnet::listen
