// The envelopes, LFO, filter and pan of one SoundFont zone while it plays one note.
#pragma once

#include "band/instrument.h"
#include "band/playhead.h"
#include "dsp/sweep_filter.h"

namespace linnet::band {

/** A piecewise-linear attack, hold, decay, sustain and release envelope, from 0 to 1. */
class Envelope {
 public:
  /** Reads the five consecutive settings that start at `attack`. */
  Envelope(const Settings& settings, Setting attack, float heldSec);

  float getAttackSec() const { return attackSec_; }
  float getAttackLevel(float sec) const;
  /** The amount that the decay and the release have subtracted by `sec`. */
  float getAttenuation(float sec) const;

 private:
  float attackSec_, holdSec_, decaySec_, sustain_, releaseSec_, heldSec_;
};

class SamplerVoice {
 public:
  SamplerVoice(const Settings& settings, const Note& note, float presetGain);

  bool isFinished() const { return isFinished_; }
  bool modulatesPitch() const;
  /** Advances the modulators by one block, and returns the block's pitch ratio. */
  float advanceModulators();
  /** Filters and amplifies `source`, a block of the resampled recording, and adds it to `track`. */
  void addBlock(const Playhead::Block& source, bool isLastBlock, Track& track);

 private:
  float getBlockEndSec() const;
  /** True once the note is released and its output has stayed below the noise floor. */
  bool detectSilence(const Playhead::Block& block);

  Settings settings_;
  float heldSec_, chokeSec_, sweepDelaySec_, lfoDelaySec_, lfoHz_, filterQ_;
  Envelope amplitudeEnvelope_, sweepEnvelope_;
  Pan pan_;
  bool isFiltered_, hasFastAttack_;
  int startFrame_;
  float peakGain_, gain_;
  dsp::SweepFilter filter_;
  float lfoLevel_ = 0, sweepLevel_ = 0;
  int elapsedFrames_ = 0, silentBlockCount_ = 0;
  bool hasBeenAudible_ = false, isFinished_ = false;
};

}  // namespace linnet::band
