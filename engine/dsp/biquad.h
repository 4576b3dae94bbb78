// Second-order filters, by the bilinear transform. A default one passes everything.
#pragma once

#include <span>

#include "core/audio.h"

namespace linnet::dsp {

class Biquad {
 public:
  static constexpr double kFlatQ = 0.7071067811865476;

  Biquad() = default;
  static Biquad lowPass(double hz, double q = kFlatQ);
  static Biquad highPass(double hz, double q = kFlatQ);
  /** Unit gain at the centre. */
  static Biquad bandPass(double hz, double q);
  static Biquad peak(double hz, double q, double gainDb);
  static Biquad highShelf(double hz, double gainDb);

  float operator()(float in) { return static_cast<float>(step(Pair{in, 0})[0]); }
  void process(std::span<float> samples);
  /** Filters both channels for the price of one. */
  void process(StereoSpan sound);

 private:
  using Pair = double __attribute__((vector_size(16)));
  /** The coefficients of s², s and 1. */
  struct Polynomial {
    double square, linear, constant;
  };

  Biquad(double hz, Polynomial zeros, Polynomial poles);

  Pair step(Pair in) {
    const Pair out = (b0_ * in + b1_ * in1_ + b2_ * in2_ - a2_ * out2_) - a1_ * out1_;
    in2_ = in1_;
    in1_ = in;
    out2_ = out1_;
    out1_ = out;
    return out;
  }

  double b0_ = 1, b1_ = 0, b2_ = 0, a1_ = 0, a2_ = 0;
  Pair in1_{}, in2_{}, out1_{}, out2_{};
};

}  // namespace linnet::dsp
