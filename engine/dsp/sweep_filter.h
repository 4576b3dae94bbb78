// A resonant two-pole low-pass that stays quiet and stable while its cutoff moves.
#pragma once

#include <span>

#include "dsp/filter_kernel.h"

namespace linnet::dsp {

class SweepFilter {
 public:
  void setCutoff(float hz, float q);
  /** Takes a multiple of four samples. */
  void process(std::span<float> samples);

 private:
  FilterKernel kernel_;
  Float4 state_{};
  float hz_ = 0, q_ = 0;
};

}  // namespace linnet::dsp
