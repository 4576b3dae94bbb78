// The most-significant-bit-first CRCs that protect FLAC frames (RFC 9639, 9.1.8 and 9.3).
#pragma once

#include <array>
#include <cstdint>
#include <span>

namespace linnet::codec {

/** Processes eight bytes per step ("slicing-by-8"). The initial value is zero. */
template <typename Word, Word kPolynomial>
Word computeCrc(std::span<const uint8_t> bytes) {
  constexpr int kBits = 8 * sizeof(Word);
  constexpr size_t kSliceBytes = 8;
  // kTables[n][byte] is the CRC of `byte` followed by n zero bytes.
  static constexpr auto kTables = [] {
    std::array<std::array<Word, 256>, kSliceBytes> tables{};
    for (int byte = 0; byte < 256; ++byte) {
      Word crc = byte << (kBits - 8);
      for (auto& table : tables) {
        for (int bit = 0; bit < 8; ++bit) crc = crc << 1 ^ (crc >> (kBits - 1) ? kPolynomial : 0);
        table[byte] = crc;
      }
    }
    return tables;
  }();

  Word crc = 0;
  for (; bytes.size() >= kSliceBytes; bytes = bytes.subspan(kSliceBytes)) {
    Word sliceCrc = 0;
    for (size_t i = 0; i < kSliceBytes; ++i) {
      sliceCrc ^= kTables[kSliceBytes - 1 - i][crc >> (kBits - 8) ^ bytes[i]];
      crc = static_cast<Word>(crc << 8);
    }
    crc = sliceCrc;
  }
  for (const uint8_t byte : bytes) crc = crc << 8 ^ kTables[0][crc >> (kBits - 8) ^ byte];
  return crc;
}

}  // namespace linnet::codec
