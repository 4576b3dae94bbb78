// The three kinds of layer in a voice's network. Names and layouts are PyTorch's.
#pragma once

#include <span>

#include "voice/matrix.h"
#include "voice/weights.h"

namespace linnet::voice {

class Linear {
 public:
  /** `weight` holds one row of inputs for each value of `bias`. */
  Linear(std::span<const float> weight, std::span<const float> bias);
  Linear(const Weights& weights, const std::string& name, int inputs, int outputs);

  Matrix operator()(const Matrix& in) const;

 private:
  int inputs_, outputs_;
  /** Per group of outputs: their biases, then their weights input by input. */
  Matrix panels_;
};

class LayerNorm {
 public:
  LayerNorm(const Weights& weights, const std::string& name, int width);

  Matrix operator()(Matrix rows) const;

 private:
  std::vector<float> scale_, shift_;
};

/** A ConvNeXt block over time. */
class Block {
 public:
  Block(const Weights& weights, const std::string& name, int width, int kernel);

  Matrix operator()(const Matrix& in) const;

 private:
  Matrix convolve(const Matrix& in) const;

  Matrix taps_;
  std::vector<float> bias_;
  LayerNorm norm_;
  Linear widen_, narrow_;
};

}  // namespace linnet::voice
