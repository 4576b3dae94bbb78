#include "band/channel.h"

#include "band/instrument.h"
#include "dsp/biquad.h"
#include "dsp/vectors.h"

namespace linnet::band {
namespace {

/** The amplitude of an instrument at the reference loudness. Drive leaves it as it is. */
constexpr float kNominalAmplitude = 0.085f;
constexpr double kLeastDriveDb = 6, kMostDriveDb = 36;

constexpr double kChorusDelaySec = 0.013, kChorusDepthSec = 0.0022, kChorusHz = 0.55;

constexpr double kPumpAttackSec = 0.008;
constexpr double kPumpRecoveryBeats = 0.65;
constexpr double kDeepestPump = 0.9;

/** The effect's level against the part's own, at an amount of 1. */
constexpr float kFullReverb = 1, kFullEcho = 0.8f;

// Averaging the curve x / sqrt(1 + x²) from each sample to the next holds its aliases down.
void saturate(std::span<float> samples, double amount) {
  const float gain = dbToGain(std::lerp(kLeastDriveDb, kMostDriveDb, amount));
  const float makeUp = std::hypot(1.0f, gain * kNominalAmplitude) / gain;
  float before = 0, rootBefore = 1;
  for (float& sample : samples) {
    const float driven = gain * sample, root = std::sqrt(1 + driven * driven);
    sample = makeUp * (driven + before) / (root + rootBefore);
    before = driven;
    rootBefore = root;
  }
}

// Runs from the end backwards, so that the delayed samples it reads are still untouched.
void addChorus(std::span<float> samples, double amount, double phase) {
  const auto dry = static_cast<float>(1 / std::hypot(1, amount)),
             wet = static_cast<float>(amount * dry);
  const auto delayAt = [phase](int frame) {
    const double wobble = std::sin(phase + 2 * kPi * kChorusHz * frame / kSampleRate);
    return static_cast<float>(kSampleRate * (kChorusDelaySec + kChorusDepthSec * wobble));
  };
  for (int end = static_cast<int>(samples.size()); end > 0; end -= kBlockFrames) {
    const int first = std::max(0, end - kBlockFrames);
    const float start = delayAt(first), slope = (delayAt(end) - start) / (end - first);
    for (int i = end - 1; i >= first; --i) {
      const float delay = start + slope * (i - first);
      const int whole = static_cast<int>(delay), at = i - whole;
      const float late =
          at > 0 ? samples[at] + (delay - whole) * (samples[at - 1] - samples[at]) : 0;
      samples[i] = dry * samples[i] + wet * late;
    }
  }
}

void pump(StereoSpan sound, double amount, const Pulse& pulse) {
  const auto gainAt = [&](size_t frame) {
    const double beats =
        (static_cast<double>(frame) / kSampleRate - pulse.firstBeatSec) / pulse.beatSec;
    const double since = beats - std::floor(beats);
    const double dip = std::max(
        {0.0, 1 - since / kPumpRecoveryBeats, 1 - (1 - since) * pulse.beatSec / kPumpAttackSec});
    return static_cast<float>(1 - kDeepestPump * amount * dsp::ease(static_cast<float>(dip)));
  };
  for (size_t first = 0; first < sound.size(); first += kBlockFrames) {
    const StereoSpan block =
        sound.subspan(first, std::min<size_t>(kBlockFrames, sound.size() - first));
    const float from = gainAt(first), to = gainAt(first + block.size());
    dsp::ramp(block.left, from, to);
    dsp::ramp(block.right, from, to);
  }
}

// A part narrows as it moves aside, so that neither half of a stereo instrument is lost.
void place(StereoSpan sound, float gain, double position) {
  const Pan pan(position);
  const auto width = static_cast<float>(1 - std::abs(position));
  for (size_t i = 0; i < sound.size(); ++i) {
    const float mid = (sound.left[i] + sound.right[i]) * gain / 2;
    const float side = (sound.left[i] - sound.right[i]) * gain / 2 * width;
    sound.left[i] = pan.left * (mid + side);
    sound.right[i] = pan.right * (mid - side);
  }
}

}  // namespace

Channel::Channel(const Json& json)
    : gainDb_(json["gainDb"].number(-100, 30)),
      pan_(json.numberOr("pan", 0, -1, 1)),
      highPassHz_(json.numberOr("highPassHz", 0, 0, 22050)),
      lowPassHz_(json.numberOr("lowPassHz", 0, 20, 22050)),
      drive_(json.numberOr("drive", 0, 0, 1)),
      chorus_(json.numberOr("chorus", 0, 0, 1)),
      reverb_(json.numberOr("reverb", 0, 0, 1)),
      echo_(json.numberOr("echo", 0, 0, 1)),
      pump_(json.numberOr("pump", 0, 0, 1)) {}

void Channel::process(StereoSpan sound, const Pulse& pulse) const {
  if (drive_ > 0) {
    saturate(sound.left, drive_);
    saturate(sound.right, drive_);
  }
  if (highPassHz_ > 0) dsp::Biquad::highPass(highPassHz_).process(sound);
  if (lowPassHz_ > 0) dsp::Biquad::lowPass(lowPassHz_).process(sound);
  if (chorus_ > 0) {
    addChorus(sound.left, chorus_, 0);
    addChorus(sound.right, chorus_, 2 * kPi / 3);
  }
  if (pump_ > 0) pump(sound, pump_, pulse);
  place(sound, dbToGain(gainDb_), pan_);
}

float Channel::reverbSend() const { return static_cast<float>(reverb_) * kFullReverb; }
float Channel::echoSend() const { return static_cast<float>(echo_) * kFullEcho; }

}  // namespace linnet::band
