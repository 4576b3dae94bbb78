#include "voice/curves.h"

#include <cmath>
#include <numeric>

#include "dsp/noise.h"

namespace linnet::voice {

double along(std::span<const Point> points, double x) {
  const auto after = std::partition_point(points.begin(), points.end(),
                                          [x](const Point& point) { return point.x <= x; });
  if (after == points.begin()) return after->y;
  const Point& before = after[-1];
  if (after == points.end()) return before.y;
  return before.y + (after->y - before.y) * (x - before.x) / (after->x - before.x);
}

Matrix smooth(const Matrix& rows, double sigma) {
  const int reach = static_cast<int>(std::ceil(3 * sigma)), count = rows.rows();
  Curve bell;
  for (int i = -reach; i <= reach; ++i) bell.push_back(std::exp(-0.5 * i * i / (sigma * sigma)));
  const float total = std::accumulate(bell.begin(), bell.end(), 0.0f);

  Matrix out(count, rows.columns);
  for (int i = -reach; i <= reach; ++i) {
    const float weight = bell[i + reach] / total;
    for (int row = 0; row < count; ++row) {
      const float* from = rows[std::clamp(row + i, 0, count - 1)];
      for (int column = 0; column < rows.columns; ++column)
        out[row][column] += weight * from[column];
    }
  }
  return out;
}

Curve smooth(Curve curve, double sigma) {
  Matrix column;
  column.values = std::move(curve);
  return smooth(column, sigma).values;
}

double wander(uint32_t seed, double x) {
  dsp::Noise stream(seed);
  x += stream.unit();
  const uint32_t turn = stream.bits() + static_cast<int32_t>(std::floor(x));
  return mix(dsp::Noise(turn).next(), dsp::Noise(turn + 1).next(), ease(x - std::floor(x)));
}

}  // namespace linnet::voice
