// The synthesiser's waveforms. Their jumps are rounded over four samples, which keeps aliases
// out of hearing.
#pragma once

#include "band/instrument.h"
#include "dsp/noise.h"

namespace linnet::band {

enum class Wave { kSine, kTriangle, kSaw, kSquare, kNoise };

class Oscillator {
 public:
  /** `phase` is in cycles. At 0, every wave's fundamental rises through zero. */
  Oscillator(Wave wave, double phase, uint32_t seed) : wave_(wave), phase_(phase), noise_(seed) {}

  /** A pitch too high for the sample rate is silent. */
  void render(double hz, Block& block);

 private:
  Wave wave_;
  double phase_;
  dsp::Noise noise_;
};

}  // namespace linnet::band
