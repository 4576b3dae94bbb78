#include "codec/md5.h"

#include <algorithm>
#include <bit>
#include <cmath>

namespace linnet::codec {
namespace {

constexpr int kRotations[4][4] = {
    {7, 12, 17, 22}, {5, 9, 14, 20}, {4, 11, 16, 23}, {6, 10, 15, 21}};

const auto kSines = [] {
  std::array<uint32_t, 64> sines;
  for (int i = 0; i < 64; ++i) sines[i] = static_cast<uint32_t>(std::abs(std::sin(i + 1)) * 0x1p32);
  return sines;
}();

}  // namespace

void Md5::add(std::span<const std::byte> bytes) {
  while (!bytes.empty()) {
    const size_t filled = length_ % block_.size();
    const size_t count = std::min(bytes.size(), block_.size() - filled);
    std::copy_n(bytes.data(), count, &block_[filled]);
    bytes = bytes.subspan(count);
    length_ += count;
    if (filled + count == block_.size()) absorbBlock();
  }
}

std::array<uint8_t, 16> Md5::digest() const {
  constexpr std::array<std::byte, 64> kPadding = {std::byte{0x80}};
  Md5 padded = *this;
  padded.add(std::span(kPadding).first(64 - (length_ + 8) % 64));
  padded.add(std::bit_cast<std::array<std::byte, 8>>(length_ * 8));
  return std::bit_cast<std::array<uint8_t, 16>>(padded.state_);
}

void Md5::absorbBlock() {
  const auto words = std::bit_cast<std::array<uint32_t, 16>>(block_);
  auto [a, b, c, d] = state_;
#pragma GCC unroll 64
  for (int i = 0; i < 64; ++i) {
    const int round = i / 16;
    const uint32_t mixes[] = {d ^ (b & (c ^ d)), c ^ (d & (b ^ c)), b ^ c ^ d, c ^ (b | ~d)};
    const int orders[] = {i, 5 * i + 1, 3 * i + 5, 7 * i};
    const uint32_t sum = a + kSines[i] + words[orders[round] % 16] + mixes[round];
    a = d;
    d = c;
    c = b;
    b += std::rotl(sum, kRotations[round][i % 4]);
  }
  state_ = {state_[0] + a, state_[1] + b, state_[2] + c, state_[3] + d};
}

}  // namespace linnet::codec
