#include "voice/curves.h"

#include <cmath>
#include <numeric>

#include "dsp/noise.h"
#include "dsp/vectors.h"

namespace linnet::voice {
namespace {

Curve createGaussianKernel(double sigma) {
  const int radius = static_cast<int>(std::ceil(3 * sigma));
  Curve kernel;
  for (int i = -radius; i <= radius; ++i)
    kernel.push_back(std::exp(-0.5 * i * i / (sigma * sigma)));
  const float total = std::accumulate(kernel.begin(), kernel.end(), 0.0f);
  for (float& weight : kernel) weight /= total;
  return kernel;
}

}  // namespace

double along(std::span<const Point> points, double x) {
  const auto after = std::partition_point(points.begin(), points.end(),
                                          [x](const Point& point) { return point.x <= x; });
  if (after == points.begin()) return after->y;
  const Point& before = after[-1];
  if (after == points.end()) return before.y;
  return before.y + (after->y - before.y) * (x - before.x) / (after->x - before.x);
}

Matrix blurRows(const Matrix& input, double sigma) {
  const Curve kernel = createGaussianKernel(sigma);
  const int radius = static_cast<int>(kernel.size() / 2), rowCount = input.rows();
  const size_t columnCount = input.columns;
  Matrix output(rowCount, input.columns);
  for (int row = 0; row < rowCount; ++row) {
    for (int tap = 0; tap < std::ssize(kernel); ++tap) {
      const int sourceRow = std::clamp(row + tap - radius, 0, rowCount - 1);
      dsp::addScaled({input[sourceRow], columnCount}, kernel[tap], {output[row], columnCount});
    }
  }
  return output;
}

Curve blurCurve(const Curve& input, double sigma) {
  if (input.empty()) return {};
  const Curve kernel = createGaussianKernel(sigma);
  const size_t radius = kernel.size() / 2;
  Curve padded(radius, input.front());
  padded.insert(padded.end(), input.begin(), input.end());
  padded.insert(padded.end(), radius, input.back());
  Curve output(input.size());
  for (size_t tap = 0; tap < kernel.size(); ++tap) {
    dsp::addScaled(std::span(padded).subspan(tap, input.size()), kernel[tap], output);
  }
  return output;
}

double wander(uint32_t seed, double x) {
  dsp::Noise stream(seed);
  x += stream.unit();
  const uint32_t turn = stream.bits() + static_cast<int32_t>(std::floor(x));
  return mix(dsp::Noise(turn).next(), dsp::Noise(turn + 1).next(), ease(x - std::floor(x)));
}

}  // namespace linnet::voice
