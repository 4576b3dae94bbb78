// Plays an instrument or a drum kit from the bank, by SoundFont's model of a voice.
#pragma once

#include "band/bank.h"
#include "band/instrument.h"

namespace linnet::band {

class Sampler : public Instrument {
 public:
  enum class Kind { kPitched, kKit };

  Sampler(std::shared_ptr<Bank> bank, Kind kind, int program);

  void play(const Note& note, Track& track) override;
  int chokeGroup(int key) const override;

 private:
  std::shared_ptr<Bank> bank_;
  Kind kind_;
  const Preset& preset_;
};

}  // namespace linnet::band
