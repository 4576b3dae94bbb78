#include "codec/sound_decoder.h"

#include <algorithm>

#include "codec/miniaudio_build.h"
#include "codec/wav_header.h"
#include "core/files.h"
#include "dsp/vectors.h"

namespace linnet::codec {
namespace {

constexpr size_t kRunSamples = 1 << 15;

class Decoder {
 public:
  Decoder(const std::filesystem::path& path, int rateHz) : file_(path) {
    const ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 1, rateHz);
    // ma_decoder_init_file frees an invalid pointer if the header's sample rate is unusable.
    if (ma_decoder_init_vfs(nullptr, path.c_str(), &config, &decoder_) != MA_SUCCESS) {
      file_.damaged();
    }
  }
  Decoder(const Decoder&) = delete;
  Decoder& operator=(const Decoder&) = delete;
  ~Decoder() { ma_decoder_uninit(&decoder_); }

  void seek(size_t sample) {
    if (ma_decoder_seek_to_pcm_frame(&decoder_, sample) != MA_SUCCESS) file_.damaged();
  }

  /** From the file's header, or for MP3 from its frame headers. Zero if unknown. */
  uint64_t getStatedSampleCount() {
    ma_uint64 sampleCount = 0;
    ma_decoder_get_length_in_pcm_frames(&decoder_, &sampleCount);
    return sampleCount;
  }

  Samples read(size_t most) {
    Samples samples(most);
    ma_uint64 count = 0;
    ma_decoder_read_pcm_frames(&decoder_, samples.data(), samples.size(), &count);
    samples.resize(count);

    // A file of floats can hold any value at all.
    const float peak = dsp::peak(samples);
    if (!std::isfinite(peak)) file_.damaged();
    if (peak > 1) dsp::ramp(samples, 1 / peak, 1 / peak);
    return samples;
  }

 private:
  InputFile file_;
  ma_decoder decoder_;
};

/** Decides without decoding the file. */
bool isLongerThan(const std::filesystem::path& path, int rateHz, size_t sampleCount) {
  Decoder decoder(path, rateHz);
  if (decoder.getStatedSampleCount() <= sampleCount) return false;
  if (InputFile(path).read(0, 4) != "RIFF") return true;
  // A WAV file that was written to a stream states a placeholder length.
  decoder.seek(sampleCount);
  return !decoder.read(1).empty();
}

}  // namespace

Samples decodeSound(const std::filesystem::path& path, int rateHz, double maxSec, double fromSec) {
  Decoder decoder(path, rateHz);
  if (fromSec > 0) decoder.seek(std::lround(fromSec * rateHz));
  return decoder.read(maxSec * rateHz);
}

double copySound(const std::filesystem::path& inputPath, int rateHz, double maxSec,
                 const std::filesystem::path& outputPath) {
  const size_t maxSampleCount = maxSec * rateHz;
  if (isLongerThan(inputPath, rateHz, maxSampleCount)) return maxSec;

  Decoder decoder(inputPath, rateHz);
  OutputFile output(outputPath);
  output.append(zeros(kWavHeaderBytes));
  size_t sampleCount = 0;
  while (true) {
    const Samples block = decoder.read(std::min(kRunSamples, maxSampleCount - sampleCount));
    if (block.empty()) break;
    std::vector<int16_t> pcm(block.size());
    std::ranges::transform(block, pcm.begin(), [](float x) { return dsp::nearest(x * INT16_MAX); });
    output.append(std::as_bytes(std::span(pcm)));
    sampleCount += block.size();
  }
  const std::string header = wavHeader(1, rateHz, output.size(), output.size() - kWavHeaderBytes);
  output.write(0, std::as_bytes(std::span(header)));
  output.sync();
  output.commit();
  return static_cast<double>(sampleCount) / rateHz;
}

}  // namespace linnet::codec
