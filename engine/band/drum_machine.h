// Synthesised drums in the manner of the classic analogue machines.
#pragma once

#include <map>

#include "band/drum_recipes.h"
#include "band/instrument.h"

namespace linnet::band {

class DrumMachine : public Instrument {
 public:
  explicit DrumMachine(DrumModel model) : model_(model) {}

  void play(const Note& note, Track& track) override;
  int chokeGroup(int key) const override;

 private:
  struct Hit {
    Samples sound;
    Pan pan;
  };

  const Hit& hit(int key, uint32_t take);

  DrumModel model_;
  std::map<std::pair<int, uint32_t>, Hit> hits_;
};

}  // namespace linnet::band
