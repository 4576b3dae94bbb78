#include "band/synth.h"

#include "dsp/loudness.h"
#include "dsp/sweep_filter.h"
#include "dsp/vectors.h"

namespace linnet::band {
namespace {

constexpr size_t kMostSources = 8;
constexpr int kMostUnison = 9;
/** Anything quicker clicks. */
constexpr double kShortestAttackSec = 0.002, kShortestFallSec = 0.012;
/** A decay, sweep or bend has gone 95% of its way when its time is up. */
constexpr double kTimeConstants = 3;
constexpr double kFlatQ = 0.707, kSharpestQ = 10;
/** How far the filter opens between the softest note and the hardest. */
constexpr double kVelocityOctaves = 1.2;
constexpr double kUnisonWidth = 0.8;
constexpr double kUnisonJitterCycles = 0.08;
constexpr float kSilentGain = 1e-4f;

/** A patch's loudness is measured on one note of this length for every so many keys. */
constexpr double kProbeSec = 0.7;
constexpr int kKeysPerProbe = 6;
/** Lower notes are not turned up to make good what the ear loses: they would swamp the mix. */
constexpr float kLowestProbeKey = 42;
/** Nor is a note that the filter all but removes. */
constexpr double kQuietestProbeLufs = -24;

/** One of an oscillator's unison copies. */
struct Copy {
  Oscillator oscillator;
  double hz;
  float left, right;
};

double remaining(double sec, double overSec) {
  return std::exp(static_cast<float>(
      std::max(-20.0, -kTimeConstants * sec / std::max(overSec, kShortestFallSec))));
}

float levelAt(const SynthPatch::Envelope& amp, double sec, double heldSec) {
  const double attackSec = std::max(amp.attackSec, kShortestAttackSec);
  const double downSec = std::min(sec, heldSec);
  const double held =
      downSec < attackSec
          ? downSec / attackSec
          : amp.sustain + (1 - amp.sustain) * remaining(downSec - attackSec, amp.decaySec);
  const double left =
      std::max(0.0, 1 - (sec - downSec) / std::max(amp.releaseSec, kShortestFallSec));
  return static_cast<float>(held * left * left * left);
}

std::vector<Copy> copiesFor(const SynthPatch& patch, const Note& note) {
  dsp::Noise noise(note.seed);
  double loudest = kSilentGain;
  for (const auto& source : patch.sources) loudest = std::max(loudest, source.level);
  std::vector<Copy> copies;
  for (const auto& source : patch.sources) {
    const int count = source.unison;
    const auto level = static_cast<float>(source.level / loudest / std::sqrt(count));
    const double width = std::copysign(kUnisonWidth, noise.next());
    for (int k = 0; k < count; ++k) {
      const double place = count > 1 ? 2.0 * k / (count - 1) - 1 : 0;
      // On these phases the copies start at their average strength, neither piled up nor cancelled.
      const double phase =
          k * (k + count % 2) / (2.0 * count) + place * kUnisonJitterCycles * noise.next();
      const Pan pan(place * width);
      copies.push_back(
          {Oscillator(source.wave, phase, noise.bits()),
           midiToHz(note.pitchMidi + source.semitones + place * source.detuneCents / 200),
           level * pan.left, level * pan.right});
    }
  }
  return copies;
}

void render(const SynthPatch& patch, const Note& note, float gain, Track& track) {
  std::vector<Copy> copies = copiesFor(patch, note);
  const bool wide = std::any_of(copies.begin(), copies.end(),
                                [](const Copy& copy) { return copy.left != copy.right; });
  const double heldSec = static_cast<double>(note.heldFrames) / kSampleRate;
  const auto q = static_cast<float>(
      kFlatQ * std::pow(kSharpestQ / kFlatQ, patch.filter ? patch.filter->resonance : 0));
  dsp::SweepFilter filters[2];
  float level = 0;
  for (int index = 0; index == 0 || level > 0; ++index) {
    const double sec = index * double{kBlockSec};
    const double bend =
        patch.bend ? std::exp2(patch.bend->semitones / 12 * remaining(sec, patch.bend->sec)) : 1;
    Block wave, sides[2] = {};
    for (Copy& copy : copies) {
      copy.oscillator.render(copy.hz * bend, wave);
      dsp::addScaled(wave, copy.left, sides[0]);
      if (wide) dsp::addScaled(wave, copy.right, sides[1]);
    }

    float next = levelAt(patch.amp, sec + kBlockSec, heldSec);
    if (next < level && next < kSilentGain) next = 0;
    for (int side = 0; side <= wide; ++side) {
      if (const auto& filter = patch.filter) {
        const double octaves = filter->sweepOctaves * remaining(sec, filter->sweepSec) +
                               kVelocityOctaves * (note.velocity - kReferenceVelocity);
        filters[side].setCutoff(static_cast<float>(filter->cutoffHz * std::exp2(octaves)), q);
        filters[side].process(sides[side]);
      }
      dsp::ramp(sides[side], level, next);
    }
    level = next;
    const StereoSpan out = track.at(note.startFrame + index * kBlockFrames, kBlockFrames);
    dsp::addScaled(sides[0], gain, out.left);
    dsp::addScaled(sides[wide], gain, out.right);
  }
}

}  // namespace

SynthPatch::SynthPatch(const Json& json) {
  const Json& oscillators = json["oscillators"];
  if (oscillators.items().empty() || oscillators.items().size() > kMostSources) {
    oscillators.reject("a list of 1 to " + std::to_string(kMostSources));
  }
  for (const Json& source : oscillators.items()) {
    sources.push_back({Wave(source["wave"].choice({"sine", "triangle", "saw", "square", "noise"})),
                       source["level"].number(0, 10), source.numberOr("semitones", 0, -48, 48),
                       source.has("unison") ? source["unison"].integer(1, kMostUnison) : 1,
                       source.numberOr("detuneCents", 0, 0, 200)});
  }
  const Json& envelope = json["amp"];
  amp = {envelope["attackSec"].number(0, 30), envelope["decaySec"].number(0, 30),
         envelope["sustain"].number(0, 1), envelope["releaseSec"].number(0, 10)};
  if (json.has("filter")) {
    const Json& lowPass = json["filter"];
    filter = Filter{lowPass["cutoffHz"].number(20, 22050), lowPass["resonance"].number(0, 1),
                    lowPass["sweepOctaves"].number(-10, 10), lowPass["sweepSec"].number(0, 30)};
  }
  if (json.has("bend")) {
    bend = Bend{json["bend"]["semitones"].number(-48, 48), json["bend"]["sec"].number(0, 30)};
  }
}

void Synth::play(const Note& note, Track& track) {
  const float place = std::max(note.pitchMidi, kLowestProbeKey) / kKeysPerProbe;
  const int below = static_cast<int>(place);
  const float gain = std::lerp(calibration(below * kKeysPerProbe),
                               calibration((below + 1) * kKeysPerProbe), place - below);
  render(patch_, note, gain * velocityGain(note.velocity), track);
}

float Synth::calibration(int key) {
  if (const auto found = calibrations_.find(key); found != calibrations_.end())
    return found->second;
  // A short note stands for a long one once its slow swell and its beating are taken out.
  SynthPatch steady = patch_;
  steady.amp.attackSec = steady.amp.releaseSec = 0;
  for (auto& source : steady.sources) source.unison = 1;
  Track probe;
  const int frames = toFrames(kProbeSec);
  render(steady, {0, frames, static_cast<float>(key), kReferenceVelocity}, 1, probe);
  const double lufs = dsp::loudness(dsp::heardPowers(probe.at(0, frames))).value_or(0);
  return calibrations_[key] = dbToGain(kReferenceLufs - std::max(lufs, kQuietestProbeLufs));
}

}  // namespace linnet::band
