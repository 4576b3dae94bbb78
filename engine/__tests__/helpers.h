// Signals, measures and scratch files for the engine's tests.
#pragma once

#include <gtest/gtest.h>
#include <unistd.h>

#include <complex>
#include <fstream>

#include "core/clip_file.h"
#include "dsp/noise.h"
#include "dsp/vectors.h"

namespace linnet::test {

class Scratch {
 public:
  Scratch() : path_(testing::TempDir() + "linnet-XXXXXX") { EXPECT_TRUE(mkdtemp(path_.data())); }
  ~Scratch() { std::filesystem::remove_all(path_); }

  std::filesystem::path path() const { return path_; }
  std::filesystem::path operator/(const std::string& name) const { return path() / name; }
  long fileCount() const { return std::distance(std::filesystem::directory_iterator(path_), {}); }

 private:
  std::string path_;
};

inline void flipByte(const std::filesystem::path& path, size_t offset) {
  std::string bytes = InputFile(path).readAll();
  bytes.at(offset) ^= 0x10;
  std::ofstream(path, std::ios::binary) << bytes;
}

inline Samples sine(double hz, double sec, double amplitude = 1, double phase = 0) {
  Samples samples(toFrames(sec));
  for (size_t i = 0; i < samples.size(); ++i)
    samples[i] = amplitude * std::sin(phase + 2 * kPi * hz * i / kSampleRate);
  return samples;
}

inline Samples noise(uint32_t seed, double sec, float amplitude = 1) {
  dsp::Noise source(seed);
  Samples samples(toFrames(sec));
  for (float& sample : samples) sample = amplitude * source.next();
  return samples;
}

/** Silent past the end of `samples`. */
inline Samples between(Samples samples, double fromSec, double toSec) {
  samples.resize(toFrames(toSec));
  return {samples.begin() + toFrames(fromSec), samples.end()};
}

inline double levelDb(const Samples& samples) {
  return 10 * std::log10(dsp::meanSquare(samples) + 1e-30);
}

/** The amplitude at one frequency. */
inline double toneDb(const Samples& samples, double hz) {
  std::complex<double> sum;
  for (size_t i = 0; i < samples.size(); ++i) {
    const double window = 1 - std::cos(2 * kPi * i / samples.size());
    sum += samples[i] * window * std::polar(1.0, 2 * kPi * hz * i / kSampleRate);
  }
  return 20 * std::log10(2 * std::abs(sum) / samples.size());
}

/** The message with which `action` fails, or none. */
std::string failureOf(auto action) {
  try {
    action();
  } catch (const std::exception& error) {
    return error.what();
  }
  return "";
}

}  // namespace linnet::test
