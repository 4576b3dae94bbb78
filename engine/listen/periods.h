// The pitches that one moment of sound might have: the peaks of its autocorrelation, divided by
// the window's own (Boersma, 1993).
#pragma once

#include <complex>
#include <vector>

#include "core/audio.h"
#include "dsp/fft.h"

namespace linnet::listen {

/** Everything that is listened to is first brought to this rate. */
inline constexpr int kRateHz = 16000;

/** `strength` is 1 for a sound that repeats exactly, and near 0 for noise. */
struct Candidate {
  float pitchMidi, strength;
};

class PeriodFinder {
 public:
  /** Three periods of the lowest voice. */
  static constexpr int kWindow = 768;

  PeriodFinder();

  /** Leaves the mean spectrum of these moments, the sound of the room, out of all later ones. */
  void ignore(const std::vector<std::span<const float>>& moments);
  /** The likeliest few. A moment is `kWindow` samples. */
  std::vector<Candidate> candidates(std::span<const float> moment);

 private:
  void measurePower(std::span<const float> moment);
  void correlate();

  dsp::Fft forward_, inverse_;
  Samples window_, windowed_, power_, room_, correlation_, windowCorrelation_;
  std::vector<std::complex<float>> spectrum_;
};

}  // namespace linnet::listen
