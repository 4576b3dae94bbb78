// A resonant two-pole low-pass that stays quiet and stable while its cutoff moves.
#pragma once

#include <span>

#include "dsp/vectors.h"

namespace linnet::dsp {

class SweepFilter {
 public:
  void tune(float hz, float q);
  /** Takes a multiple of four samples. */
  void process(std::span<float> samples);

 private:
  // The filter is linear, so four outputs and the state after them are weighted sums of six
  // causes: the two states before and the four inputs. That makes it one vector step.
  Float4 toOutput_[6] = {}, toState_[6] = {};
  Float4 state_{};
  float hz_ = 0, q_ = 0;
};

}  // namespace linnet::dsp
