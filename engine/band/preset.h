// A sampled instrument as models/instruments describes it: which recordings each key and velocity
// plays, and how each is shaped. Units are SoundFont's: cents, timecents and centibels.
#pragma once

#include <array>
#include <cstdint>
#include <optional>
#include <vector>

#include "core/json.h"

namespace linnet::band {

/** The stages of both envelopes are in the same order. */
enum Setting {
  kStartFrame,
  kAttenuation,
  kPan,
  kCutoff,
  kResonance,
  kAmpDelay,
  kAmpAttack,
  kAmpHold,
  kAmpDecay,
  kAmpSustain,
  kAmpRelease,
  kSweepDelay,
  kSweepAttack,
  kSweepHold,
  kSweepDecay,
  kSweepSustain,
  kSweepRelease,
  kSweepToPitch,
  kSweepToCutoff,
  kLfoDelay,
  kLfoRate,
  kLfoToPitch,
  kLfoToCutoff,
  kLfoToVolume,
  kSettingCount
};

using Settings = std::array<float, kSettingCount>;

/** Where a recording's FLAC stream lies in the bank. */
struct Recording {
  int offset, bytes, frames, rate;
};

struct Range {
  int low, high;

  bool operator==(const Range&) const = default;
  bool holds(int value) const { return value >= low && value <= high; }
};

struct Zone {
  Range keys, velocities;
  int recording, tone;
  /** A note sounds `cents + centsPerKey * key` above its recording. */
  float cents, centsPerKey;
  /** Frames; `high` is the first one after the loop. */
  std::optional<Range> loop;
  int chokeGroup;
};

class Preset {
 public:
  explicit Preset(const Json& json);

  float gain() const { return gain_; }
  const std::vector<Zone>& zones() const { return zones_; }
  const Recording& recording(const Zone& zone) const { return recordings_[zone.recording]; }
  Settings settings(const Zone& zone, int key, int velocity) const;
  /** The closest key that has a zone. */
  int nearestKey(int key) const;

 private:
  /** Adds `amount`, scaled by a curve over keys and one over velocities, to a setting. */
  struct Term {
    float amount;
    int keyCurve, velocityCurve;
  };

  float gain_;
  std::vector<std::vector<float>> curves_;
  std::vector<std::vector<Term>> sums_;
  /** The sum that gives each setting. */
  std::vector<std::array<int, kSettingCount>> tones_;
  std::vector<Recording> recordings_;
  std::vector<Zone> zones_;
};

}  // namespace linnet::band
