// MD5 (RFC 1321), which a FLAC file carries so that a decoder can prove its audio whole.
#pragma once

#include <array>
#include <cstddef>
#include <cstdint>
#include <span>

namespace linnet::codec {

class Md5 {
 public:
  void add(std::span<const std::byte> bytes);
  std::array<uint8_t, 16> digest() const;

 private:
  void absorbBlock();

  std::array<uint32_t, 4> state_ = {0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476};
  std::array<std::byte, 64> block_{};
  uint64_t length_ = 0;
};

}  // namespace linnet::codec
