// What a recording engineer does to a voice: the channel strip, then its place in a room.
#pragma once

#include "core/audio.h"
#include "voice/vocal_clip.h"

namespace linnet::voice {

/** High-pass, de-essing and compression. */
void applyChannelStrip(std::span<float> take);

/** Adds a take to the stage at its singer's level, side and delay. */
void place(std::span<const float> take, const Part& part, StereoSpan stage);

/** Adds echo and reverberation, and fades out whatever of them would outlast the stage. */
void addSpace(const Space& space, StereoSpan stage);

}  // namespace linnet::voice
