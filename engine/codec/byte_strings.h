// Containers' headers are small, so they are built and taken apart as strings.
#pragma once

#include <cstdint>
#include <string>
#include <string_view>

namespace linnet::codec {

inline std::string littleEndian(uint64_t value, int bytes = 4) {
  std::string out;
  for (int i = 0; i < bytes; ++i) out += static_cast<char>(value >> 8 * i);
  return out;
}

inline std::string bigEndian(uint64_t value, int bytes = 4) {
  const std::string reversed = littleEndian(value, bytes);
  return {reversed.rbegin(), reversed.rend()};
}

inline uint64_t readBigEndian(std::string_view bytes) {
  uint64_t value = 0;
  for (const uint8_t byte : bytes) value = value << 8 | byte;
  return value;
}

inline std::string zeros(size_t count) { return std::string(count, '\0'); }

}  // namespace linnet::codec
