#include "band/drum_machine.h"

#include "band/oscillator.h"
#include "dsp/biquad.h"
#include "dsp/vectors.h"

namespace linnet::band {
namespace {

/** Brings a plain beat to the reference loudness. */
constexpr double kLevelDb = -11.5;
/** Each drum has a few takes with different noise, so that a roll does not buzz. */
constexpr uint32_t kTakes = 3;
constexpr std::array kMetalHz = {205.3, 304.4, 369.6, 522.7, 540.0, 800.0};
constexpr double kBurstSec = 0.0105;
constexpr double kChokeSec = 0.015;
/** A layer is played for this many times its decay, by which it has fallen 78 dB. */
constexpr double kDecaysPlayed = 1.3;

double fallPerFrame(double decaySec) { return std::pow(0.001, 1 / (decaySec * kSampleRate)); }

Samples render(const DrumRecipe::Tone& tone) {
  Samples sound(toFrames(tone.decaySec * kDecaysPlayed));
  const double fall = fallPerFrame(tone.decaySec),
               settle = std::exp(-1 / (tone.sweepSec * kSampleRate));
  double level = tone.level, sweepHz = tone.sweepHz, phase = 0;
  for (float& sample : sound) {
    sample = static_cast<float>(level) * std::sin(static_cast<float>(2 * kPi * phase));
    phase += (tone.hz + sweepHz) / kSampleRate;
    if (phase >= 1) --phase;
    level *= fall;
    sweepHz *= settle;
  }
  return sound;
}

void addWave(Oscillator oscillator, double hz, double level, std::span<float> sound) {
  Block block;
  for (size_t frame = 0; frame + kBlockFrames <= sound.size(); frame += kBlockFrames) {
    oscillator.render(hz, block);
    dsp::addScaled(block, static_cast<float>(level), sound.subspan(frame));
  }
}

Samples renderRattle(const DrumRecipe::Rattle& rattle, dsp::Noise& noise) {
  const int burst = toFrames(kBurstSec), attack = toFrames(rattle.attackSec);
  Samples sound(rattle.bursts * burst + attack + toFrames(rattle.decaySec * kDecaysPlayed));
  addWave({Wave::kNoise, 0, noise.bits()}, 1, 1 - rattle.metal, sound);
  if (rattle.metal > 0) {
    for (const double hz : kMetalHz)
      addWave({Wave::kSquare, noise.unit(), 0}, hz, 2 * rattle.metal, sound);
  }
  for (int stage = 0; stage < 2; ++stage) dsp::Biquad::highPass(rattle.lowHz).process(sound);
  dsp::Biquad::lowPass(rattle.highHz).process(sound);
  const double fall = fallPerFrame(rattle.decaySec);
  double level = 0;
  for (int i = 0; i < std::ssize(sound); ++i) {
    const bool isOnset = i <= rattle.bursts * burst && i % burst == 0;
    level = i < attack ? rattle.level * i / attack : isOnset ? rattle.level : level * fall;
    sound[i] *= static_cast<float>(level);
  }
  return sound;
}

}  // namespace

int DrumMachine::chokeGroup(int key) const { return key == 42 || key == 44 || key == 46; }

const DrumMachine::Hit& DrumMachine::hit(int key, uint32_t take) {
  if (const auto found = hits_.find({key, take}); found != hits_.end()) return found->second;
  const DrumRecipe recipe = drumRecipe(model_, key);
  dsp::Noise noise(key * kTakes + take);
  Samples sound;
  const auto add = [&sound](const Samples& layer) {
    sound.resize(std::max(sound.size(), layer.size()));
    dsp::addScaled(layer, 1, sound);
  };
  for (const auto& tone : recipe.tones) add(render(tone));
  for (const auto& rattle : recipe.rattles) add(renderRattle(rattle, noise));

  const auto bend = static_cast<float>(recipe.drive * recipe.drive - 1);
  const auto gain = static_cast<float>(recipe.drive * dbToGain(kLevelDb + recipe.gainDb));
  for (float& sample : sound) sample *= gain / std::sqrt(1 + bend * sample * sample);
  return hits_.emplace(std::pair(key, take), Hit{std::move(sound), Pan(recipe.pan)}).first->second;
}

void DrumMachine::play(const Note& note, Track& track) {
  const auto& [sound, pan] = hit(note.key(), note.seed % kTakes);
  const int fade = toFrames(kChokeSec);
  const int frames = std::min(static_cast<int>(sound.size()) - fade, note.chokeFrames) + fade;
  const float gain = velocityGain(note.velocity) / fade;
  const float left = gain * pan.left, right = gain * pan.right;
  const StereoSpan out = track.at(note.startFrame, frames);
  for (int i = 0; i < frames; ++i) {
    const float sample = sound[i] * std::min(frames - i, fade);
    out.left[i] += left * sample;
    out.right[i] += right * sample;
  }
}

}  // namespace linnet::band
