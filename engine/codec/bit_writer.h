// Packs fields into bytes, most significant bit first.
#pragma once

#include <cstdint>
#include <vector>

namespace linnet::codec {

using Bytes = std::vector<uint8_t>;

class BitWriter {
 public:
  /** `value` must fit in `bits`, which is at most 32. */
  void put(uint32_t value, int bits) {
    pending_ = pending_ << bits | value;
    count_ += bits;
    if (count_ < 32) return;
    count_ -= 32;
    words_.push_back(static_cast<uint32_t>(pending_ >> count_));
  }

  void putSigned(int32_t value, int bits) { put(value & ((1u << bits) - 1), bits); }

  /** For fields of 33 to 64 bits. */
  void putLong(uint64_t value, int bits) {
    put(static_cast<uint32_t>(value >> 32), bits - 32);
    put(static_cast<uint32_t>(value), 32);
  }

  /** Everything so far, padded with zeros to a whole byte. */
  Bytes bytes() const {
    Bytes bytes(4 * words_.size());
    uint8_t* out = bytes.data();
    for (const uint32_t word : words_) {
      for (int shift = 24; shift >= 0; shift -= 8) *out++ = static_cast<uint8_t>(word >> shift);
    }
    for (int64_t left = count_; left > 0; left -= 8) {
      bytes.push_back(static_cast<uint8_t>(pending_ << 8 >> left));
    }
    return bytes;
  }

 private:
  std::vector<uint32_t> words_;
  uint64_t pending_ = 0;
  int64_t count_ = 0;
};

}  // namespace linnet::codec
