// How the drum machines make each General MIDI drum from falling tones and filtered noise.
#pragma once

#include <vector>

namespace linnet::band {

enum class DrumModel { kDeep, kPunchy };

/** Every `decaySec` is the time to fall by 60 dB. */
struct DrumRecipe {
  /** A sine that starts `sweepHz` high; `sweepSec` is the time constant of its fall. */
  struct Tone {
    double level, hz, decaySec, sweepHz = 0, sweepSec = 0.01;
  };
  /** `metal` blends from noise to six clashing square waves; `bursts` restart it, as in a clap. */
  struct Rattle {
    double level, lowHz, highHz, decaySec, metal = 0, attackSec = 0;
    int bursts = 0;
  };

  double gainDb, pan;
  std::vector<Tone> tones;
  std::vector<Rattle> rattles;
  /** Saturation, which holds the body up and lets a small speaker hear a low drum. */
  double drive = 1;
};

/** Throws for a key outside 35 to 82. */
DrumRecipe drumRecipe(DrumModel model, int key);

}  // namespace linnet::band
