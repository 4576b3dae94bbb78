#include "codec/comparison.h"

#include "codec/miniaudio_build.h"
#include "core/audio.h"
#include "core/files.h"
#include "dsp/vectors.h"

namespace linnet::codec {
namespace {

constexpr size_t kLongestDelay = 8192;
/** The delay is read from this many frames, at the loudest point of the opening. */
constexpr size_t kWindow = 16384, kOpening = 10 * kSampleRate;
/** Keeps the ratio of two energies finite. */
constexpr double kLeastEnergy = 1e-6;

/** Reads a sound file onward, in mono at the engine's rate. */
class MonoStream {
 public:
  explicit MonoStream(const std::filesystem::path& path) {
    const ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 1, kSampleRate);
    // Not ma_decoder_init_file: see sound_decoder.cpp.
    if (ma_decoder_init_vfs(nullptr, path.c_str(), &config, &decoder_) != MA_SUCCESS) {
      InputFile(path).damaged();
    }
  }
  MonoStream(const MonoStream&) = delete;
  MonoStream& operator=(const MonoStream&) = delete;
  ~MonoStream() { ma_decoder_uninit(&decoder_); }

  /** Silence follows the file's end. */
  Samples next(size_t frames) {
    Samples samples(frames);
    ma_uint64 count = 0;
    ma_decoder_read_pcm_frames(&decoder_, samples.data(), frames, &count);
    framesRead_ += static_cast<int>(count);
    ended_ = count < frames;
    return samples;
  }

  int framesRead() const { return framesRead_; }
  bool ended() const { return ended_; }

 private:
  ma_decoder decoder_;
  int framesRead_ = 0;
  bool ended_ = false;
};

double energy(const float* samples) { return dsp::dot(samples, samples, kWindow); }

size_t findDelay(const std::filesystem::path& songPath, const std::filesystem::path& copyPath) {
  const Samples song = MonoStream(songPath).next(kOpening + kWindow);
  const Samples copy = MonoStream(copyPath).next(kOpening + kWindow + kLongestDelay);
  const size_t loudest = std::max_element(song.begin(), song.begin() + kOpening) - song.begin();
  // The energy of the difference at each delay, less that of the song, which they all share.
  std::vector<double> misfits(kLongestDelay);
  for (size_t delay = 0; delay < kLongestDelay; ++delay) {
    const float* late = &copy[loudest + delay];
    misfits[delay] = energy(late) - 2.0 * dsp::dot(&song[loudest], late, kWindow);
  }
  return std::min_element(misfits.begin(), misfits.end()) - misfits.begin();
}

}  // namespace

Comparison compareSound(const std::filesystem::path& songPath,
                        const std::filesystem::path& copyPath) {
  const size_t delay = findDelay(songPath, copyPath);
  MonoStream song(songPath), copy(copyPath);
  copy.next(delay);
  double signal = kLeastEnergy, error = kLeastEnergy;
  while (!song.ended() || !copy.ended()) {
    Samples samples = song.next(kWindow);
    signal += energy(samples.data());
    dsp::addScaled(copy.next(kWindow), -1, samples);
    error += energy(samples.data());
  }
  if (!std::isfinite(error)) InputFile(copyPath).damaged();
  return {song.framesRead(), copy.framesRead(), static_cast<int>(delay),
          10 * std::log10(signal / error)};
}

}  // namespace linnet::codec
