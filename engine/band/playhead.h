// Reads a recording at any speed, round its loop if it has one, through an eight-point sinc.
#pragma once

#include "band/bank.h"
#include "core/audio.h"

namespace linnet::band {

class Playhead {
 public:
  /** A sampled voice's envelopes and sweeps move once a block, every 2.9 ms. */
  static constexpr int kBlockFrames = 128;
  using Block = std::array<float, kBlockFrames>;
  /** In frames of the recording for each frame played. */
  static constexpr int kTopSpeed = 64;

  Playhead(Bank& bank, const Recording& recording, std::optional<Range> loop, int startFrame);

  /** Gives samples on the recording's 16-bit scale. False once no whole block is left after this.
   */
  bool read(double speed, Block& block);

 private:
  /** Copies a stretch of the recording as it would be with its loop written out for ever. */
  void unroll(int first, std::span<float> to);

  Bank& bank_;
  const Recording& recording_;
  std::optional<Range> loop_;
  std::shared_ptr<const Pcm> pcm_;
  /** Frames, with 32 bits of fraction. */
  uint64_t position_;
};

}  // namespace linnet::band
