// Second-order filters, by the bilinear transform.
#pragma once

#include <span>

#include "core/audio.h"
#include "dsp/filter_kernel.h"

namespace linnet::dsp {

class Biquad {
 public:
  static constexpr double kFlatQ = 0.7071067811865476;

  static Biquad lowPass(double hz, double q = kFlatQ);
  static Biquad highPass(double hz, double q = kFlatQ);
  /** Unit gain at the centre. */
  static Biquad bandPass(double hz, double q);
  static Biquad peak(double hz, double q, double gainDb);
  static Biquad highShelf(double hz, double gainDb);

  /** Each call continues from the previous call's state. */
  void process(std::span<float> samples);
  void process(StereoSpan sound);

 private:
  /** The coefficients of s², s and 1. */
  struct Polynomial {
    double square, linear, constant;
  };

  Biquad(double hz, Polynomial zeros, Polynomial poles);

  /** Filters the last `samples.size() % 4` samples, which do not fill a vector. */
  Float4 filterRemainder(std::span<float> samples, Float4 state) const;

  StateVariableFilter filter_;
  FilterKernel kernel_;
  Float4 leftState_{}, rightState_{};
};

}  // namespace linnet::dsp
