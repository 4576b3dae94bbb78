#include "codec/flac_subframe.h"

#include <array>
#include <cmath>
#include <numeric>

#include "dsp/vectors.h"

namespace linnet::codec {
namespace {

// With 17-bit samples, this order and precision keep every prediction within 32 bits.
constexpr int kOrder = 8;
constexpr int kCoefficientBits = 12;
constexpr int kPartitionOrder = 4;
constexpr int kLargestRiceParameter = 14;
/** Keeps the recursion stable on a pure tone, where rounding is all that is left to predict. */
constexpr double kNoiseFloor = 2e-7;

enum SubframeType : uint32_t { kConstant = 0, kVerbatim = 1, kPredicted = 32 + kOrder - 1 };

struct Predictor {
  std::array<int32_t, kOrder> coefficients;
  int shift;
};

std::array<double, kOrder + 1> autocorrelate(std::span<const int32_t> samples) {
  const int count = static_cast<int>(samples.size());
  const float step = 2.0f / (count + 1);
  std::array<float, kFlacBlockFrames> tapered;
  for (int i = 0; i < count; ++i) {
    const float place = (i + 1) * step - 1, taper = 1 - (place * place) * (place * place);
    tapered[i] = samples[i] * taper * taper;
  }
  std::array<double, kOrder + 1> byLag;
  for (int lag = 0; lag <= kOrder; ++lag)
    byLag[lag] = dsp::dot(&tapered[0], &tapered[lag], count - lag);
  return byLag;
}

/** Levinson and Durbin's recursion. */
std::array<double, kOrder> solve(const std::array<double, kOrder + 1>& byLag) {
  std::array<double, kOrder> weights{};
  double error = byLag[0] * (1 + kNoiseFloor);
  for (int order = 0; order < kOrder; ++order) {
    double unexplained = byLag[order + 1];
    for (int k = 0; k < order; ++k) unexplained -= weights[k] * byLag[order - k];
    if (std::abs(unexplained) >= error) break;
    const double reflection = unexplained / error;
    const auto before = weights;
    for (int k = 0; k < order; ++k) weights[k] -= reflection * before[order - 1 - k];
    weights[order] = reflection;
    error *= 1 - reflection * reflection;
  }
  return weights;
}

Predictor quantise(const std::array<double, kOrder>& weights) {
  constexpr double kLargest = (1 << (kCoefficientBits - 1)) - 1;
  double largest = 0.5;
  for (const double weight : weights) largest = std::max(largest, std::abs(weight));
  Predictor predictor{{}, kCoefficientBits - 2 - std::ilogb(largest)};
  double owed = 0;
  for (int k = 0; k < kOrder; ++k) {
    owed += std::ldexp(weights[k], predictor.shift);
    predictor.coefficients[k] =
        static_cast<int32_t>(std::clamp(std::round(owed), -kLargest, kLargest));
    owed -= predictor.coefficients[k];
  }
  return predictor;
}

/** What prediction misses, with each partition's Rice parameter. */
class Residual {
 public:
  Residual(std::span<const int32_t> samples, const Predictor predictor)
      : order_(samples.size() == kFlacBlockFrames ? kPartitionOrder : 0),
        length_(samples.size() >> order_) {
    for (size_t i = kOrder; i < samples.size(); ++i) {
      int32_t sum = 0;
      for (int k = 0; k < kOrder; ++k) sum += predictor.coefficients[k] * samples[i - 1 - k];
      const int32_t miss = samples[i] - (sum >> predictor.shift);
      folded_[i] = static_cast<uint32_t>(miss << 1 ^ miss >> 31);
    }
    for (int index = 0; index < 1 << order_; ++index) {
      const auto values = partition(index);
      const uint64_t sum = std::accumulate(values.begin(), values.end(), uint64_t{0});
      const int parameter =
          std::min<int>(std::bit_width(sum / values.size() / 2), kLargestRiceParameter);
      parameters_[index] = parameter;
      bits_ += values.size() * (parameter + 1) + (sum >> parameter);
    }
  }

  /** A slight overestimate. */
  uint64_t bits() const { return bits_; }

  void put(BitWriter& out) const {
    out.put(order_, 2 + 4);
    for (int index = 0; index < 1 << order_; ++index) {
      const int parameter = parameters_[index];
      const uint32_t stop = 1u << parameter;
      out.put(parameter, 4);
      for (const uint32_t value : partition(index)) {
        uint32_t zeros = value >> parameter;
        for (; zeros > 16; zeros -= 16) out.put(0, 16);
        out.put(stop | (value & (stop - 1)), zeros + 1 + parameter);
      }
    }
  }

 private:
  std::span<const uint32_t> partition(int index) const {
    return std::span(folded_).subspan(index * length_, length_).subspan(index == 0 ? kOrder : 0);
  }

  int order_;
  size_t length_;
  uint64_t bits_ = 0;
  std::array<uint32_t, kFlacBlockFrames> folded_;
  std::array<int, 1 << kPartitionOrder> parameters_;
};

void putStart(BitWriter& out, SubframeType type, std::span<const int32_t> literals, int bits) {
  out.put(type << 1, 8);
  for (const int32_t sample : literals) out.putSigned(sample, bits);
}

}  // namespace

void putSubframe(BitWriter& out, std::span<const int32_t> samples, int bitsPerSample) {
  if (std::equal(samples.begin() + 1, samples.end(), samples.begin())) {
    return putStart(out, kConstant, samples.first(1), bitsPerSample);
  }
  if (samples.size() <= kOrder) return putStart(out, kVerbatim, samples, bitsPerSample);
  const Predictor predictor = quantise(solve(autocorrelate(samples)));
  const Residual residual(samples, predictor);
  if (residual.bits() >= samples.size() * bitsPerSample) {
    return putStart(out, kVerbatim, samples, bitsPerSample);
  }
  putStart(out, kPredicted, samples.first(kOrder), bitsPerSample);
  out.put(kCoefficientBits - 1, 4);
  out.put(predictor.shift, 5);
  for (const int32_t coefficient : predictor.coefficients)
    out.putSigned(coefficient, kCoefficientBits);
  residual.put(out);
}

}  // namespace linnet::codec
