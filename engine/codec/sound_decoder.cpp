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

}  // namespace

Samples decodeSound(const std::filesystem::path& path, int rateHz, double maxSec, double fromSec) {
  Decoder decoder(path, rateHz);
  if (fromSec > 0) decoder.seek(std::lround(fromSec * rateHz));
  return decoder.read(maxSec * rateHz);
}

double copySound(const std::filesystem::path& from, int rateHz, double maxSec,
                 const std::filesystem::path& to) {
  Decoder decoder(from, rateHz);
  OutputFile out(to);
  out.append(zeros(kWavHeaderBytes));
  const size_t most = maxSec * rateHz;
  size_t count = 0;
  for (Samples run; !(run = decoder.read(std::min(kRunSamples, most - count))).empty();) {
    std::vector<int16_t> whole(run.size());
    std::ranges::transform(run, whole.begin(), [](float x) { return dsp::nearest(x * INT16_MAX); });
    out.append(std::as_bytes(std::span(whole)));
    count += run.size();
  }
  const std::string header = wavHeader(1, rateHz, out.size(), out.size() - kWavHeaderBytes);
  out.write(0, std::as_bytes(std::span(header)));
  out.sync();
  out.commit();
  return static_cast<double>(count) / rateHz;
}

}  // namespace linnet::codec
