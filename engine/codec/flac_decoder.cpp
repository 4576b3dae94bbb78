#include "codec/flac_decoder.h"

#define MINIAUDIO_IMPLEMENTATION
#define MA_API static inline
#define MA_NO_DEVICE_IO
#define MA_NO_ENCODING
#define MA_NO_ENGINE
#define MA_NO_GENERATION
#define MA_NO_MP3
#define MA_NO_NODE_GRAPH
#define MA_NO_RESOURCE_MANAGER
#define MA_NO_THREADING
#define MA_NO_WAV
#include <audioapi/libs/miniaudio/miniaudio.h>

namespace linnet::codec {

bool decodeFlac(std::span<const std::byte> stream, int channels, std::span<int16_t> samples) {
  ma_dr_flac* flac = ma_dr_flac_open_memory(stream.data(), stream.size(), nullptr);
  if (!flac) return false;
  const size_t frames = samples.size() / channels;
  // The decoder passes over a frame whose checksum fails, which shows in the last frame's number.
  const bool whole =
      flac->channels == channels && flac->maxBlockSizeInPCMFrames > 0 &&
      ma_dr_flac_read_pcm_frames_s16(flac, frames, samples.data()) == frames &&
      flac->currentFLACFrame.header.flacFrameNumber == (frames - 1) / flac->maxBlockSizeInPCMFrames;
  ma_dr_flac_close(flac);
  return whole;
}

}  // namespace linnet::codec
