// A subtractive synthesiser that plays a SynthPatch of src/music/arranger/bandClip.ts.
#pragma once

#include <map>
#include <optional>

#include "band/instrument.h"
#include "band/oscillator.h"
#include "core/json.h"

namespace linnet::band {

struct SynthPatch {
  struct Source {
    Wave wave;
    double level, semitones;
    int unison;
    double detuneCents;
  };
  struct Envelope {
    double attackSec, decaySec, sustain, releaseSec;
  };
  struct Filter {
    double cutoffHz, resonance, sweepOctaves, sweepSec;
  };
  struct Bend {
    double semitones, sec;
  };

  explicit SynthPatch(const Json& json);

  std::vector<Source> sources;
  Envelope amp;
  std::optional<Filter> filter;
  std::optional<Bend> bend;
};

class Synth : public Instrument {
 public:
  explicit Synth(const Json& patch) : patch_(patch) {}

  void play(const Note& note, Track& track) override;

 private:
  /** The gain that brings this patch to the reference loudness on a key. */
  float calibration(int key);

  SynthPatch patch_;
  std::map<int, float> calibrations_;
};

}  // namespace linnet::band
