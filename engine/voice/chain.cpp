#include "voice/chain.h"

#include "dsp/biquad.h"
#include "dsp/echo.h"
#include "dsp/reverb.h"
#include "dsp/vectors.h"
#include "voice/articulation.h"

namespace linnet::voice {
namespace {

using dsp::Biquad;

constexpr double kHighPassHz = 80;
constexpr double kSibilanceHz = 5000;

/** Levels are measured in blocks and smoothed both ways in time, so a gain is never late. */
constexpr size_t kBlock = 128;

struct Compressor {
  float thresholdDb, ratio, mostDb;
  double smoothingSec;
};
constexpr Compressor kDeEsser{kVowelDb - 5, 3, 8, 0.004};
constexpr Compressor kLeveller{kVowelDb + 2, 2, 8, 0.06};
/** The room and the echo step back while there are words, and bloom in the rests. */
constexpr Compressor kReverbDucker{kVowelDb - 14, 2, 4, 0.05};
constexpr Compressor kEchoDucker{kVowelDb - 20, 4, 11, 0.05};

/** The levels of full sends. */
constexpr double kReverbDb = -7, kEchoDb = -7;
constexpr double kPreDelaySec = 0.035, kRoomLowCutHz = 280, kRoomHighCutHz = 6500;
constexpr double kEchoFeedback = 0.28;
constexpr double kFadeOutSec = 0.25;

template <typename Sample>
std::span<Sample> blockOf(std::span<Sample> samples, size_t index) {
  return samples.subspan(index * kBlock, std::min(kBlock, samples.size() - index * kBlock));
}

Curve blockPowers(std::span<const float> samples) {
  Curve powers((samples.size() + kBlock - 1) / kBlock);
  for (size_t i = 0; i < powers.size(); ++i) powers[i] = dsp::meanSquare(blockOf(samples, i));
  return powers;
}

Curve gainsOf(const Compressor& compressor, std::span<const float> key) {
  Curve gains = blurCurve(blockPowers(key), compressor.smoothingSec * kSampleRate / kBlock);
  for (float& value : gains) {
    const float overDb = 10 * std::log10(value + 1e-12f) - compressor.thresholdDb;
    value = dbToGain(-std::clamp(overDb * (1 - 1 / compressor.ratio), 0.0f, compressor.mostDb));
  }
  return gains;
}

void applyGains(const Curve& gains, std::span<float> samples) {
  for (size_t i = 0; i < gains.size(); ++i) {
    dsp::ramp(blockOf(samples, i), gains[i], gains[std::min(i + 1, gains.size() - 1)]);
  }
}

/** Runs an effect on the voices and returns it to the stage, ducked under them. */
template <typename Effect>
void addReturn(const Samples& voices, float level, const Compressor& ducker, StereoSpan stage,
               Effect effect) {
  if (level == 0) return;
  Samples left(stage.size()), right(stage.size());
  effect(StereoSpan{left, right});
  const Curve gains = gainsOf(ducker, voices);
  applyGains(gains, left);
  applyGains(gains, right);
  dsp::addScaled(left, level, stage.left);
  dsp::addScaled(right, level, stage.right);
}

}  // namespace

void applyChannelStrip(std::span<float> take) {
  Biquad::highPass(kHighPassHz).process(take);
  Samples sibilance(take.begin(), take.end());
  Biquad::highPass(kSibilanceHz).process(sibilance);
  applyGains(gainsOf(kDeEsser, sibilance), take);
  applyGains(gainsOf(kLeveller, take), take);
}

void place(std::span<const float> take, const Part& part, StereoSpan stage) {
  const size_t late = std::min<size_t>(toFrames(part.lateSec), stage.size());
  take = take.first(std::min(take.size(), stage.size() - late));
  const float gain = dbToGain(part.gainDb);
  dsp::addScaled(take, gain * std::sqrt(1 - part.pan), stage.left.subspan(late));
  dsp::addScaled(take, gain * std::sqrt(1 + part.pan), stage.right.subspan(late));
}

void addSpace(const Space& space, StereoSpan stage) {
  Samples voices(stage.size());
  dsp::addScaled(stage.left, 0.5f, voices);
  dsp::addScaled(stage.right, 0.5f, voices);
  addReturn(voices, space.echo * dbToGain(kEchoDb), kEchoDucker, stage, [&](StereoSpan out) {
    dsp::addEcho(voices, {space.echoSec, kEchoFeedback}, out);
  });
  addReturn(voices, space.reverb * dbToGain(kReverbDb), kReverbDucker, stage, [&](StereoSpan out) {
    dsp::addReverb(voices, {space.roomSec, kPreDelaySec, kRoomLowCutHz, kRoomHighCutHz}, out);
  });
  const size_t fade = std::min<size_t>(toFrames(kFadeOutSec), stage.size());
  dsp::ramp(stage.left.last(fade), 1, 0);
  dsp::ramp(stage.right.last(fade), 1, 0);
}

}  // namespace linnet::voice
