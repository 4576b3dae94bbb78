// What comes before the samples of a 16-bit WAV file.
#pragma once

#include "codec/byte_strings.h"

namespace linnet::codec {

inline constexpr size_t kWavHeaderBytes = 44;

inline std::string wavHeader(int channels, int rateHz, uint64_t fileBytes, uint64_t sampleBytes) {
  constexpr int kPcm = 1, kSampleBits = 16;
  const int frameBytes = channels * kSampleBits / 8;
  const std::string format = littleEndian(kPcm, 2) + littleEndian(channels, 2) +
                             littleEndian(rateHz) + littleEndian(rateHz * frameBytes) +
                             littleEndian(frameBytes, 2) + littleEndian(kSampleBits, 2);
  return "RIFF" + littleEndian(fileBytes - 8) + "WAVEfmt " + littleEndian(format.size()) + format +
         "data" + littleEndian(sampleBytes);
}

}  // namespace linnet::codec
