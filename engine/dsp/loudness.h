// Loudness after ITU-R BS.1770, in two halves so that stretches of a song are measured apart.
#pragma once

#include <optional>

#include "core/audio.h"

namespace linnet::dsp {

inline constexpr size_t kPowerStepFrames = 1024;

/** The power of each whole step, weighted as the ear hears it. */
std::vector<float> heardPowers(StereoSpan sound);
/** Gated loudness in LUFS; none for silence. */
std::optional<double> loudness(std::span<const float> powers);

}  // namespace linnet::dsp
