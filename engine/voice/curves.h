// Small tools for values that change over time or frequency.
#pragma once

#include <algorithm>
#include <cstdint>
#include <span>
#include <vector>

#include "voice/matrix.h"

namespace linnet::voice {

using Curve = std::vector<float>;

struct Point {
  double x, y;
};

/** Joins points, in order of x, with straight lines, and stays level beyond them. */
double along(std::span<const Point> points, double x);

inline float mix(float from, float to, float share) { return from + (to - from) * share; }

/** The value between two entries; `place` is at least 0 and less than the last index. */
template <typename Value>
Value between(const Value* values, float place) {
  const int index = static_cast<int>(place);
  return values[index] + (values[index + 1] - values[index]) * (place - index);
}

/** Rises from 0 to 1 as `x` does, with level ends. */
inline double ease(double x) {
  x = std::clamp(x, 0.0, 1.0);
  return x * x * (3 - 2 * x);
}

/** Gaussian blurs that repeat the edge values. `sigma` is in rows, or in entries of the curve. */
Matrix blurRows(const Matrix& input, double sigma);
Curve blurCurve(const Curve& input, double sigma);

/** A seeded drift between -1 and 1 that takes a new turn at each whole `x`. */
double wander(uint32_t seed, double x);

}  // namespace linnet::voice
