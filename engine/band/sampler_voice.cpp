#include "band/sampler_voice.h"

namespace linnet::band {
namespace {

/** The amplitude envelope's level, from 1 to 0, spans this many decibels. */
constexpr float kEnvelopeRangeDb = 96;
/** A voice ends once its envelope has fallen by 60 dB. */
constexpr float kMaxAttenuation = 60 / kEnvelopeRangeDb;
/** A released voice also ends after 46 ms below -90 dBFS, which is one step of 16-bit audio. */
constexpr float kNoiseFloorPower = 1e-9f;
constexpr int kMaxSilentBlocks = 16;
/** A shorter attack is applied per sample, and a longer one per block. */
constexpr float kFastAttackSec = 0.05f;
constexpr float kMinReleaseSec = 0.03f;
constexpr float kChokeSec = 0.25f;
constexpr float kMaxTailSec = 8;
/** A filter with this cutoff, 20 kHz, and no resonance is bypassed. */
constexpr float kOpenCutoffCents = 13500;
constexpr float kPcmFullScale = 32768;
constexpr float kFrameSec = 1.0f / kSampleRate;

float toRatio(float cents) { return std::exp2(cents / 1200); }
float toSec(float timecents) { return toRatio(std::clamp(timecents, -12000.0f, 8000.0f)); }
float toHz(float cents) { return 8.1758f * toRatio(cents); }
float toGain(float db) { return std::exp2(db / 6.0206f); }

/** SoundFont's curve for the attack of the modulation envelope. */
float applyConvexCurve(float level) {
  return level < 1 ? std::max(0.0f, 1 + 40 / kEnvelopeRangeDb * std::log10(level)) : 1;
}

float evaluateTriangle(float cycles) {
  const float phase = std::max(cycles, 0.0f) + 0.25f;
  return 1 - 4 * std::abs(phase - static_cast<int>(phase) - 0.5f);
}

/** Adds `block` to `output` with a gain that changes linearly. */
void addRamped(const Playhead::Block& block, float startGain, float endGain,
               std::span<float> output) {
  if (startGain == 0 && endGain == 0) return;
  const float slope = (endGain - startGain) / Playhead::kBlockFrames;
  dsp::Float4 gains = startGain + slope * dsp::Float4{0, 1, 2, 3};
  for (int i = 0; i < Playhead::kBlockFrames; i += 4) {
    dsp::store4(&output[i], dsp::load4(&output[i]) + gains * dsp::load4(&block[i]));
    gains += 4 * slope;
  }
}

}  // namespace

Envelope::Envelope(const Settings& settings, Setting attack, float heldSec)
    : attackSec_(toSec(settings[attack])),
      holdSec_(toSec(settings[attack + 1])),
      decaySec_(toSec(settings[attack + 2])),
      sustain_(std::clamp(1 - settings[attack + 3] / 1000, 0.0f, 1.0f)),
      releaseSec_(std::max(toSec(settings[attack + 4]), kMinReleaseSec)),
      heldSec_(heldSec) {}

float Envelope::getAttackLevel(float sec) const {
  return std::min(std::max(std::min(sec, heldSec_) / attackSec_, 0.0f), 1.0f);
}

float Envelope::getAttenuation(float sec) const {
  const float decay = (std::min(sec, heldSec_) - attackSec_ - holdSec_) / decaySec_;
  return std::clamp(decay, 0.0f, 1 - sustain_) + std::max(0.0f, sec - heldSec_) / releaseSec_;
}

SamplerVoice::SamplerVoice(const Settings& settings, const Note& note, float presetGain)
    : settings_(settings),
      heldSec_(note.heldFrames * kFrameSec),
      chokeSec_(std::min(note.chokeFrames * kFrameSec, heldSec_ + kMaxTailSec)),
      sweepDelaySec_(toSec(settings[kSweepDelay])),
      lfoDelaySec_(toSec(settings[kLfoDelay])),
      lfoHz_(toHz(std::min(settings[kLfoRate], 4500.0f))),
      filterQ_(toGain(std::clamp(settings[kResonance], 0.0f, 960.0f) / 10 - 3.01f)),
      amplitudeEnvelope_(settings, kAmpAttack, heldSec_),
      sweepEnvelope_(settings, kSweepAttack, heldSec_ - sweepDelaySec_),
      pan_(std::clamp(settings[kPan] / 500, -1.0f, 1.0f)),
      isFiltered_(settings[kCutoff] < kOpenCutoffCents || settings[kResonance] > 0 ||
                  settings[kSweepToCutoff] < 0 || settings[kLfoToCutoff] != 0),
      hasFastAttack_(amplitudeEnvelope_.getAttackSec() < kFastAttackSec),
      startFrame_(note.startFrame + toFrames(toSec(settings[kAmpDelay]) - toSec(-12000))),
      peakGain_(presetGain * toGain(-settings[kAttenuation] / 10) / std::sqrt(filterQ_) /
                kPcmFullScale),
      gain_(hasFastAttack_ ? peakGain_ : 0) {}

bool SamplerVoice::modulatesPitch() const {
  return settings_[kSweepToPitch] != 0 || settings_[kLfoToPitch] != 0;
}

float SamplerVoice::getBlockEndSec() const {
  return (elapsedFrames_ + Playhead::kBlockFrames) * kFrameSec;
}

float SamplerVoice::advanceModulators() {
  const float sweepSec = getBlockEndSec() - sweepDelaySec_;
  lfoLevel_ = evaluateTriangle((getBlockEndSec() - lfoDelaySec_) * lfoHz_);
  sweepLevel_ = std::max(0.0f, applyConvexCurve(sweepEnvelope_.getAttackLevel(sweepSec)) -
                                   sweepEnvelope_.getAttenuation(sweepSec));
  const float cents = sweepLevel_ * settings_[kSweepToPitch] + lfoLevel_ * settings_[kLfoToPitch];
  return cents == 0 ? 1 : toRatio(cents);
}

bool SamplerVoice::detectSilence(const Playhead::Block& block) {
  const bool isReleased = getBlockEndSec() > heldSec_;
  if (hasBeenAudible_ && !isReleased) return false;
  const bool isSilent = gain_ * gain_ * dsp::meanSquare(block) < kNoiseFloorPower;
  hasBeenAudible_ = hasBeenAudible_ || !isSilent;
  // A recording's leading silence may outlast a short note, so it does not count.
  silentBlockCount_ = isSilent && hasBeenAudible_ ? silentBlockCount_ + 1 : 0;
  return silentBlockCount_ >= kMaxSilentBlocks;
}

void SamplerVoice::addBlock(const Playhead::Block& source, bool isLastBlock, Track& track) {
  Playhead::Block block = source;
  if (isFiltered_) {
    filter_.setCutoff(toHz(settings_[kCutoff] + sweepLevel_ * settings_[kSweepToCutoff] +
                           lfoLevel_ * settings_[kLfoToCutoff]),
                      filterQ_);
    filter_.process(block);
  }
  if (hasFastAttack_ && amplitudeEnvelope_.getAttackLevel(elapsedFrames_ * kFrameSec) < 1) {
    for (int i = 0; i < Playhead::kBlockFrames; ++i) {
      block[i] *= amplitudeEnvelope_.getAttackLevel((elapsedFrames_ + i) * kFrameSec);
    }
  }

  const float sec = getBlockEndSec();
  const float attenuation =
      amplitudeEnvelope_.getAttenuation(sec) + std::max(0.0f, sec - chokeSec_) / kChokeSec;
  const float gainDb = lfoLevel_ * settings_[kLfoToVolume] / 10 - attenuation * kEnvelopeRangeDb;
  const float attackLevel = hasFastAttack_ ? 1 : amplitudeEnvelope_.getAttackLevel(sec);
  isFinished_ = isLastBlock || attenuation > kMaxAttenuation || detectSilence(block);
  const float endGain = isFinished_ ? 0 : peakGain_ * attackLevel * toGain(gainDb);

  const StereoSpan output = track.at(startFrame_ + elapsedFrames_, block.size());
  addRamped(block, pan_.left * gain_, pan_.left * endGain, output.left);
  addRamped(block, pan_.right * gain_, pan_.right * endGain, output.right);
  gain_ = endGain;
  elapsedFrames_ += Playhead::kBlockFrames;
}

}  // namespace linnet::band
