// The covers pack's network, which picks the melody out of a mix. models/covers/network.py has the
// same layers.
#pragma once

#include "listen/spectrum.h"
#include "voice/layers.h"

namespace linnet::listen {

class MelodyNetwork {
 public:
  static constexpr int kLowestPitch = kLowestBinMidi + 12;
  static constexpr int kPitches = 52 * kBinsPerSemitone;
  /** A frame's verdict depends on this many frames to each side. */
  static constexpr int kReach = 22;

  /** The first two are logits. The levels are the melody's, in bels above the whole sound's mean.
   */
  enum Trait { kSounding, kSung, kLevel, kOvertones, kTraits };

  /** A row for each frame. */
  struct Verdicts {
    /** How likely each pitch is, if a melody sounds. */
    voice::Matrix pitches;
    voice::Matrix traits;
  };

  explicit MelodyNetwork(const voice::Weights& weights);

  Verdicts operator()(const voice::Matrix& spectra) const;

 private:
  struct Block {
    int stride;
    voice::Linear near, rivals;
  };

  voice::Matrix weighPartials(const voice::Matrix& spectra, int frame) const;

  voice::Linear shapes_, partials_, narrow_, pitch_, summary_, traits_;
  std::vector<float> register_;
  std::vector<Block> blocks_;
};

}  // namespace linnet::listen
