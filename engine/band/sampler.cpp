#include "band/sampler.h"

#include <stdexcept>

#include "band/playhead.h"
#include "dsp/sweep_filter.h"
#include "dsp/vectors.h"

namespace linnet::band {
namespace {

/** The amplitude envelope's level, from 1 to 0, spans this many decibels. */
constexpr float kEnvelopeRangeDb = 96;
/** A voice ends once its envelope has fallen by 60 dB. */
constexpr float kSilentLevel = 1 - 60 / kEnvelopeRangeDb;
constexpr float kShortestReleaseSec = 0.03f;
constexpr float kChokeSec = 0.25f;
constexpr float kLongestRingSec = 8;
/** A filter at this cutoff, 20 kHz, with no resonance does nothing. */
constexpr float kOpenCutoffCents = 13500;
constexpr float kPcmFullScale = 32768;
constexpr float kFrameSec = 1.0f / kSampleRate;

float toRatio(float cents) { return std::exp2(cents / 1200); }
float toSec(float timecents) { return toRatio(std::clamp(timecents, -12000.0f, 8000.0f)); }
float toHz(float cents) { return 8.1758f * toRatio(cents); }
float toGain(float db) { return std::exp2(db / 6.0206f); }

/** Rises to 1, holds, falls to its sustain and, once released, to 0: all in straight lines. */
class Contour {
 public:
  Contour(const Settings& settings, Setting attack)
      : attackSec_(toSec(settings[attack])),
        holdSec_(toSec(settings[attack + 1])),
        decaySec_(toSec(settings[attack + 2])),
        sustain_(std::clamp(1 - settings[attack + 3] / 1000, 0.0f, 1.0f)),
        releaseSec_(std::max(toSec(settings[attack + 4]), kShortestReleaseSec)) {}

  /** How far the attack has come, from 0 to 1. */
  float rise(float sec, float heldSec) const {
    return std::min(std::max(std::min(sec, heldSec) / attackSec_, 0.0f), 1.0f);
  }

  /** What the decay and the release have taken away. */
  float fall(float sec, float heldSec) const {
    const float decayed = (std::min(sec, heldSec) - attackSec_ - holdSec_) / decaySec_;
    return std::clamp(decayed, 0.0f, 1 - sustain_) + std::max(0.0f, sec - heldSec) / releaseSec_;
  }

 private:
  float attackSec_, holdSec_, decaySec_, sustain_, releaseSec_;
};

/** SoundFont's curve for the attack of a sweep. */
float convex(float rise) {
  return rise < 1 ? std::max(0.0f, 1 + 40 / kEnvelopeRangeDb * std::log10(rise)) : 1;
}

float triangle(float cycles) {
  const float shifted = std::max(cycles, 0.0f) + 0.25f;
  return 1 - 4 * std::abs(shifted - static_cast<int>(shifted) - 0.5f);
}

}  // namespace

Sampler::Sampler(std::shared_ptr<Bank> bank, Kind kind, int program)
    : bank_(std::move(bank)),
      kind_(kind),
      preset_(bank_->preset((kind == Kind::kKit ? "kit-" : "sampled-") + std::to_string(program))) {
}

int Sampler::chokeGroup(int key) const {
  if (kind_ != Kind::kKit) return 0;
  for (const Zone& zone : preset_.zones()) {
    if (zone.keys.holds(key)) return zone.chokeGroup;
  }
  return 0;
}

void Sampler::play(const Note& note, Track& track) {
  const int key = preset_.nearestKey(note.key());
  if (kind_ == Kind::kKit && key != note.key()) {
    throw std::invalid_argument("Bad request: the kit has no key " + std::to_string(note.key()));
  }
  const int velocity = std::max(1, dsp::nearest(note.velocity * 127));
  for (const Zone& zone : preset_.zones()) {
    if (zone.keys.holds(key) && zone.velocities.holds(velocity)) {
      playZone(zone, preset_.settings(zone, key, velocity), note, track);
    }
  }
}

void Sampler::playZone(const Zone& zone, const Settings& settings, const Note& note, Track& track) {
  const Recording& recording = preset_.recording(zone);
  Playhead playhead(*bank_, recording, zone.loop,
                    std::clamp(dsp::nearest(settings[kStartFrame]), 0, recording.frames));
  const double speed = std::exp2((zone.cents + zone.centsPerKey * note.pitchMidi) / 1200.0) *
                       recording.rate / kSampleRate;
  const Contour amp(settings, kAmpAttack), sweep(settings, kSweepAttack);
  const float sweepDelaySec = toSec(settings[kSweepDelay]);
  const float lfoDelaySec = toSec(settings[kLfoDelay]),
              lfoHz = toHz(std::min(settings[kLfoRate], 4500.0f));
  const float heldSec = note.heldFrames * kFrameSec;
  const float chokeSec = std::min(note.chokeFrames * kFrameSec, heldSec + kLongestRingSec);

  dsp::SweepFilter filter;
  const float q = toGain(std::clamp(settings[kResonance], 0.0f, 960.0f) / 10 - 3.01f);
  const bool filtered = settings[kCutoff] < kOpenCutoffCents || settings[kResonance] > 0 ||
                        settings[kSweepToCutoff] < 0 || settings[kLfoToCutoff] != 0;
  const Pan pan(std::clamp(settings[kPan] / 500, -1.0f, 1.0f));
  const float level =
      preset_.gain() * toGain(-settings[kAttenuation] / 10) / std::sqrt(q) / kPcmFullScale;

  const int startFrame = note.startFrame + toFrames(toSec(settings[kAmpDelay]) - toSec(-12000));
  Playhead::Block block;
  float gain = level;
  bool silent = false;
  for (int frame = 0; !silent; frame += Playhead::kBlockFrames) {
    const float sec = (frame + Playhead::kBlockFrames) * kFrameSec;
    const float lfo = triangle((sec - lfoDelaySec) * lfoHz);
    const float swept =
        std::max(0.0f, convex(sweep.rise(sec - sweepDelaySec, heldSec - sweepDelaySec)) -
                           sweep.fall(sec - sweepDelaySec, heldSec - sweepDelaySec));
    const float bend = swept * settings[kSweepToPitch] + lfo * settings[kLfoToPitch];
    const bool more = playhead.read(bend == 0 ? speed : speed * toRatio(bend), block);
    if (filtered) {
      filter.tune(
          toHz(settings[kCutoff] + swept * settings[kSweepToCutoff] + lfo * settings[kLfoToCutoff]),
          q);
      filter.process(block);
    }

    const float fallen = amp.fall(sec, heldSec) + std::max(0.0f, sec - chokeSec) / kChokeSec;
    silent = !more || 1 - fallen < kSilentLevel;
    const float next =
        silent ? 0 : level * toGain(lfo * settings[kLfoToVolume] / 10 - fallen * kEnvelopeRangeDb);
    dsp::ramp(block, gain, next);
    gain = next;
    // A drum's attack is shorter than a block, so attacks are followed sample by sample.
    if (amp.rise(frame * kFrameSec, heldSec) < 1) {
      for (int i = 0; i < Playhead::kBlockFrames; ++i)
        block[i] *= amp.rise((frame + i) * kFrameSec, heldSec);
    }
    const StereoSpan out = track.at(startFrame + frame, block.size());
    dsp::addScaled(block, pan.left, out.left);
    dsp::addScaled(block, pan.right, out.right);
  }
}

}  // namespace linnet::band
