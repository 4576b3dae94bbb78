// The Fourier transform of a real signal, over pffft. One instance serves one thread.
#pragma once

#include <complex>
#include <memory>
#include <span>

struct PFFFT_Setup;

namespace linnet::dsp {

class Fft {
 public:
  /** `size` is a power of two, at least 32. */
  explicit Fft(int size);

  int size() const { return size_; }
  int bins() const { return size_ / 2 + 1; }
  /** A signal shorter than `size` is padded with zeros. */
  void forward(std::span<const float> signal, std::span<std::complex<float>> spectrum);
  /** Undoes `forward`, scale included. */
  void inverse(std::span<const std::complex<float>> spectrum, std::span<float> signal);

 private:
  int size_;
  std::unique_ptr<PFFFT_Setup, void (*)(PFFFT_Setup*)> setup_;
  std::unique_ptr<float[], void (*)(void*)> buffer_;
};

}  // namespace linnet::dsp
