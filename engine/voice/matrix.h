// Rows of floats: one row per step in time.
#pragma once

#include <cstddef>
#include <vector>

namespace linnet::voice {

struct Matrix {
  int columns = 1;
  std::vector<float> values;

  Matrix() = default;
  Matrix(int rows, int columns) : columns(columns), values(static_cast<size_t>(rows) * columns) {}

  int rows() const { return static_cast<int>(values.size() / columns); }
  float* operator[](int row) { return &values[static_cast<size_t>(row) * columns]; }
  const float* operator[](int row) const { return &values[static_cast<size_t>(row) * columns]; }
};

}  // namespace linnet::voice
