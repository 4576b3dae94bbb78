// Compresses one channel of one FLAC block: linear prediction, then Rice codes (RFC 9639, 9.2).
#pragma once

#include <span>

#include "codec/bit_writer.h"

namespace linnet::codec {

inline constexpr int kFlacBlockFrames = 4096;

void putSubframe(BitWriter& out, std::span<const int32_t> samples, int bitsPerSample);

}  // namespace linnet::codec
