// Encodes a stretch of a song as 16-bit stereo FLAC frames (RFC 9639, 9.1). Stretches are
// independent, so threads can share the work.
#pragma once

#include "codec/flac_subframe.h"
#include "core/audio.h"

namespace linnet::codec {

/** Every run but a song's last is this long, about three seconds, and has one seek point. */
inline constexpr int kFlacRunFrames = 32 * kFlacBlockFrames;

struct FlacRun {
  Bytes bytes;
  /** What the bytes decode to, interleaved. */
  std::vector<int16_t> pcm;
};

FlacRun encodeFlacRun(int firstFrame, StereoSpan sound);

}  // namespace linnet::codec
