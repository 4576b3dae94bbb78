#include "codec/flac_decoder.h"

// miniaudio is compiled here, since only its implementation declares its FLAC reader.
#define MINIAUDIO_IMPLEMENTATION
#include "codec/miniaudio_build.h"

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
