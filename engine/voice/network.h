// A voice's network: it reads tokens and chants them on one pitch, as vocoder frames.
// models/voice/student.py trains the same layers.
#pragma once

#include <map>
#include <memory>

#include "voice/layers.h"
#include "voice/vocal_clip.h"

namespace linnet::voice {

inline constexpr int kFramesPerSlot = 4;
/** A frame's columns: WORLD's coded envelope, its noise bands in tens of dB, and the logit of
 * voicing. */
inline constexpr int kCepstrumSize = 60, kNoiseBands = 3;
inline constexpr int kVoicingColumn = kCepstrumSize + kNoiseBands, kFrameSize = kVoicingColumn + 1;

struct Reading {
  /** Each token's length. */
  std::vector<int> slots;
  Matrix frames;
};

class Network {
 public:
  explicit Network(const Weights& weights);
  /** Keeps the latest network in memory, since a song's lines share one. */
  static std::shared_ptr<const Network> load(const std::filesystem::path& path);

  Reading read(std::span<const Token> tokens) const;

 private:
  Matrix encode(std::span<const Token> tokens) const;
  Matrix spread(const Matrix& encoded, std::span<const int> slots) const;

  std::map<std::string, int> alphabet_;
  std::vector<float> embedding_, mean_;
  std::vector<Block> byToken_, bySlot_, byHalfSlot_;
  LayerNorm lastNorm_;
  Linear logSlots_, place_, split_, twoFrames_;
};

}  // namespace linnet::voice
