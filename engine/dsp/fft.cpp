#include "dsp/fft.h"

#include <audioapi/libs/pffft/pffft.h>

#include <algorithm>
#include <bit>
#include <stdexcept>

namespace linnet::dsp {

Fft::Fft(int size)
    : size_(size), setup_(nullptr, pffft_destroy_setup), buffer_(nullptr, pffft_aligned_free) {
  if (size < 32 || !std::has_single_bit(static_cast<unsigned>(size))) {
    throw std::logic_error("An FFT's size must be a power of two, at least 32");
  }
  setup_.reset(pffft_new_setup(size, PFFFT_REAL));
  buffer_.reset(static_cast<float*>(pffft_aligned_malloc(2 * size * sizeof(float))));
  if (!setup_ || !buffer_) throw std::bad_alloc();
}

// pffft packs the two bins that are purely real, the first and the last, into one.
void Fft::forward(std::span<const float> signal, std::span<std::complex<float>> spectrum) {
  float* data = buffer_.get();
  std::fill(std::copy(signal.begin(), signal.end(), data), data + size_, 0.0f);
  pffft_transform_ordered(setup_.get(), data, data, data + size_, PFFFT_FORWARD);
  std::copy_n(data, size_, reinterpret_cast<float*>(spectrum.data()));
  spectrum[0] = data[0];
  spectrum[size_ / 2] = data[1];
}

void Fft::inverse(std::span<const std::complex<float>> spectrum, std::span<float> signal) {
  float* data = buffer_.get();
  std::copy_n(reinterpret_cast<const float*>(spectrum.data()), size_, data);
  data[1] = spectrum[size_ / 2].real();
  pffft_transform_ordered(setup_.get(), data, data, data + size_, PFFFT_BACKWARD);
  const float scale = 1.0f / size_;
  for (size_t i = 0; i < signal.size(); ++i) signal[i] = data[i] * scale;
}

}  // namespace linnet::dsp
