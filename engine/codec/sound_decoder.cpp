#include "codec/sound_decoder.h"

#include <algorithm>

#include "codec/miniaudio_build.h"
#include "core/files.h"
#include "dsp/vectors.h"

namespace linnet::codec {

Samples decodeSound(const std::filesystem::path& path, int rateHz, double maxSec) {
  const InputFile file(path);
  Samples samples(static_cast<size_t>(maxSec * rateHz));
  const ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 1, rateHz);
  ma_decoder decoder;
  if (ma_decoder_init_file(path.c_str(), &config, &decoder) != MA_SUCCESS) file.damaged();
  ma_uint64 count = 0;
  ma_decoder_read_pcm_frames(&decoder, samples.data(), samples.size(), &count);
  ma_decoder_uninit(&decoder);
  samples.resize(count);

  // A file of floats can hold any value at all.
  const float peak = dsp::peak(samples);
  if (!std::isfinite(peak)) file.damaged();
  if (peak > 1) dsp::ramp(samples, 1 / peak, 1 / peak);
  return samples;
}

}  // namespace linnet::codec
