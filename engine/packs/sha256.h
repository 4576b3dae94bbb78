// SHA-256 (FIPS 180-4), by which a pack is proved whole.
#pragma once

#include <array>
#include <cstddef>
#include <cstdint>
#include <span>
#include <string>

namespace linnet::packs {

class Sha256 {
 public:
  static constexpr size_t kDigits = 64;

  void add(std::span<const std::byte> bytes);
  /** Of the bytes so far, in lower-case hexadecimal. */
  std::string digest() const;

 private:
  void absorbBlock();

  std::array<uint32_t, 8> state_ = {0x6a09e667, 0xbb67ae85, 0x3c6ef372, 0xa54ff53a,
                                    0x510e527f, 0x9b05688c, 0x1f83d9ab, 0x5be0cd19};
  std::array<uint8_t, 64> block_{};
  uint64_t length_ = 0;
};

}  // namespace linnet::packs
