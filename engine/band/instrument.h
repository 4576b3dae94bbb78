// What every source of the band's sound offers: it adds one note at a time to a track.
#pragma once

#include <array>
#include <climits>
#include <cstdint>

#include "core/audio.h"

namespace linnet::band {

/** Synthesised sounds and effects move once a block, every 1.5 ms. */
inline constexpr int kBlockFrames = 64;
inline constexpr float kBlockSec = float{kBlockFrames} / kSampleRate;
using Block = std::array<float, kBlockFrames>;

/** Every instrument plays a plain line at this velocity with this loudness. */
inline constexpr float kReferenceVelocity = 0.75f;
inline constexpr double kReferenceLufs = -23;

struct Note {
  int startFrame, heldFrames;
  float pitchMidi, velocity;
  uint32_t seed = 0;
  /** How long it may ring before another note of its choke group stops it. */
  int chokeFrames = INT_MAX;

  int key() const { return static_cast<int>(std::lround(pitchMidi)); }
};

class Instrument {
 public:
  virtual ~Instrument() = default;
  virtual void play(const Note& note, Track& track) = 0;
  /** Keys that share a group above zero stop each other, as a closed hi-hat stops an open one. */
  virtual int chokeGroup(int /* key */) const { return 0; }
};

/** The gains that place a sound from -1, left, to 1, right. Both are 1 in the centre. */
struct Pan {
  explicit Pan(double position)
      : left(static_cast<float>(std::sqrt(2.0) * std::sin((1 - position) * kPi / 4))),
        right(static_cast<float>(std::sqrt(2.0) * std::sin((1 + position) * kPi / 4))) {}

  float left, right;
};

/** Makes synthesised instruments answer to velocity as the sampled ones do. */
inline float velocityGain(float velocity) { return std::pow(velocity / kReferenceVelocity, 1.7f); }

}  // namespace linnet::band
