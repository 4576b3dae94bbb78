#include "voice/layers.h"

#include <cmath>
#include <numeric>

#include "dsp/vectors.h"

namespace linnet::voice {
namespace {

using dsp::Float4;

/** A tile of this many rows and outputs fits in sixteen vector registers. */
constexpr int kTileRows = 2, kTileVectors = 4, kTileOutputs = 4 * kTileVectors;
constexpr int kWidening = 3;
constexpr float kNormEpsilon = 1e-5f;

/** With Abramowitz and Stegun's formula 7.1.28 for erf, which vectorises. */
float gelu(float x) {
  const float z = std::abs(x) * 0.70710678f;
  float power = 0.0000430638f;
  for (const float term :
       {0.0002765672f, 0.0001520143f, 0.0092705272f, 0.0422820123f, 0.0705230784f, 1.0f}) {
    power = power * z + term;
  }
  for (int squarings = 0; squarings < 4; ++squarings) power *= power;
  return 0.5f * (x + std::abs(x) * (1 - 1 / power));
}

}  // namespace

Linear::Linear(std::span<const float> weight, std::span<const float> bias)
    : inputs_(static_cast<int>(weight.size() / bias.size())),
      outputs_(static_cast<int>(bias.size())),
      panels_((outputs_ + kTileOutputs - 1) / kTileOutputs, (1 + inputs_) * kTileOutputs) {
  for (int output = 0; output < outputs_; ++output) {
    float* lane = panels_[output / kTileOutputs] + output % kTileOutputs;
    lane[0] = bias[output];
    for (int i = 0; i < inputs_; ++i) lane[(1 + i) * kTileOutputs] = weight[output * inputs_ + i];
  }
}

Linear::Linear(const Weights& weights, const std::string& name, int inputs, int outputs)
    : Linear(weights.tensor(name + ".weight", inputs * outputs),
             weights.tensor(name + ".bias", outputs)) {}

Matrix Linear::operator()(const Matrix& in) const {
  const int rows = in.rows();
  Matrix out(rows, outputs_);
  for (int output = 0; output < outputs_; output += kTileOutputs) {
    for (int row = 0; row < rows; row += kTileRows) {
      const float* panel = panels_[output / kTileOutputs];
      const float* from[kTileRows];
      Float4 sums[kTileRows][kTileVectors];
      for (int r = 0; r < kTileRows; ++r) {
        from[r] = in[std::min(row + r, rows - 1)];
        for (int v = 0; v < kTileVectors; ++v) sums[r][v] = dsp::load4(panel + 4 * v);
      }
      for (int i = 0; i < inputs_; ++i) {
        panel += kTileOutputs;
        for (int r = 0; r < kTileRows; ++r) {
          for (int v = 0; v < kTileVectors; ++v)
            sums[r][v] += from[r][i] * dsp::load4(panel + 4 * v);
        }
      }
      float tile[kTileRows][kTileOutputs];
      for (int r = 0; r < kTileRows; ++r) {
        for (int v = 0; v < kTileVectors; ++v) dsp::store4(tile[r] + 4 * v, sums[r][v]);
      }
      for (int r = 0; r < std::min(kTileRows, rows - row); ++r) {
        std::copy_n(tile[r], std::min(kTileOutputs, outputs_ - output), out[row + r] + output);
      }
    }
  }
  return out;
}

LayerNorm::LayerNorm(const Weights& weights, const std::string& name, int width)
    : scale_(weights.tensor(name + ".weight", width)),
      shift_(weights.tensor(name + ".bias", width)) {}

Matrix LayerNorm::operator()(Matrix rows) const {
  for (int index = 0; index < rows.rows(); ++index) {
    const std::span<float> row(rows[index], rows.columns);
    const float mean = std::accumulate(row.begin(), row.end(), 0.0f) / row.size();
    for (float& value : row) value -= mean;
    const float gain = 1 / std::sqrt(dsp::meanSquare(row) + kNormEpsilon);
    for (size_t i = 0; i < row.size(); ++i) row[i] = row[i] * gain * scale_[i] + shift_[i];
  }
  return rows;
}

Block::Block(const Weights& weights, const std::string& name, int width, int kernel)
    : taps_(kernel, width),
      bias_(weights.tensor(name + ".mix.bias", width)),
      norm_(weights, name + ".norm", width),
      widen_(weights, name + ".widen", width, kWidening * width),
      narrow_(weights, name + ".narrow", kWidening * width, width) {
  const std::vector<float> byChannel = weights.tensor(name + ".mix.weight", width * kernel);
  for (int i = 0; i < width * kernel; ++i) taps_[i % kernel][i / kernel] = byChannel[i];
}

Matrix Block::convolve(const Matrix& in) const {
  const int rows = in.rows(), kernel = taps_.rows();
  Matrix out(rows, in.columns);
  for (int row = 0; row < rows; ++row) {
    std::copy(bias_.begin(), bias_.end(), out[row]);
    for (int tap = 0; tap < kernel; ++tap) {
      const int source = row + tap - kernel / 2;
      if (source < 0 || source >= rows) continue;
      for (int i = 0; i < in.columns; ++i) out[row][i] += taps_[tap][i] * in[source][i];
    }
  }
  return out;
}

Matrix Block::operator()(const Matrix& in) const {
  Matrix wide = widen_(norm_(convolve(in)));
  for (float& value : wide.values) value = gelu(value);
  Matrix out = narrow_(wide);
  dsp::addScaled(in.values, 1, out.values);
  return out;
}

}  // namespace linnet::voice
