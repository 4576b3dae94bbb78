#include "codec/flac_decoder.h"

#include <memory>

#include "codec/flac_run.h"
#include "core/files.h"

// miniaudio is compiled here, since only its implementation declares its FLAC reader.
#define MINIAUDIO_IMPLEMENTATION
#include "codec/miniaudio_build.h"

namespace linnet::codec {
namespace {

using Decoder = std::unique_ptr<ma_dr_flac, decltype(&ma_dr_flac_close)>;

/** Reads on from `first`, where the decoder stands. */
bool readWhole(ma_dr_flac& flac, int channels, size_t first, std::span<int16_t> samples) {
  const size_t frames = samples.size() / channels;
  // The decoder passes over a frame whose checksum fails, which shows in the last frame's number.
  return flac.channels == channels && flac.maxBlockSizeInPCMFrames > 0 &&
         ma_dr_flac_read_pcm_frames_s16(&flac, frames, samples.data()) == frames &&
         flac.currentFLACFrame.header.flacFrameNumber ==
             (first + frames - 1) / flac.maxBlockSizeInPCMFrames;
}

}  // namespace

bool decodeFlac(std::span<const std::byte> stream, int channels, std::span<int16_t> samples) {
  const Decoder flac(ma_dr_flac_open_memory(stream.data(), stream.size(), nullptr),
                     ma_dr_flac_close);
  return flac && readWhole(*flac, channels, 0, samples);
}

bool readFlacStretch(const std::filesystem::path& file, int songFrames, int first,
                     std::span<int16_t> samples) {
  const Decoder flac(ma_dr_flac_open_file(file.c_str(), nullptr), ma_dr_flac_close);
  return flac && flac->sampleRate == kSampleRate &&
         flac->totalPCMFrameCount == static_cast<ma_uint64>(songFrames) &&
         ma_dr_flac_seek_to_pcm_frame(flac.get(), first) && readWhole(*flac, 2, first, samples);
}

void readFlacSong(const std::filesystem::path& file,
                  const std::function<void(std::span<const int16_t>)>& take) {
  const InputFile in(file);
  const Decoder flac(ma_dr_flac_open_file(file.c_str(), nullptr), ma_dr_flac_close);
  if (!flac || flac->sampleRate != kSampleRate || flac->totalPCMFrameCount == 0) in.damaged();
  std::vector<int16_t> run;
  for (uint64_t first = 0; first < flac->totalPCMFrameCount; first += kFlacRunFrames) {
    run.resize(2 * std::min<uint64_t>(kFlacRunFrames, flac->totalPCMFrameCount - first));
    if (!readWhole(*flac, 2, first, run)) in.damaged();
    take(run);
  }
}

}  // namespace linnet::codec
