#include "mix/stretch.h"

#include "dsp/loudness.h"
#include "dsp/vectors.h"
#include "mix/ducker.h"
#include "mix/limiter.h"

namespace linnet::mix {
namespace {

constexpr int kMarginFrames = 13 * dsp::kPowerStepFrames;
constexpr double kFadeInSec = 0.002, kFadeOutSec = 0.8;

static_assert(kMarginFrames >= (kDuckTiming.reachSec() + kLimiterTiming.reachSec()) * kSampleRate);

/** The buses over one stretch and its margins, with the band already ducked. */
struct Stretch {
  static constexpr size_t kLength = codec::kFlacRunFrames + 2 * kMarginFrames;

  Stretch(const Song& song, int index)
      : first(index * codec::kFlacRunFrames),
        frames(std::min(codec::kFlacRunFrames, song.frames - first)) {
    song.vocals.addTo(first - kMarginFrames, vocals.at(0, kLength), lead);
    song.band.addTo(first - kMarginFrames, band.at(0, kLength), {});
    duck(band.whole(), lead);
  }

  /** Starts a step early, for the weighting filters to settle. */
  std::vector<float> powers(Track& track) const {
    auto powers = dsp::heardPowers(
        track.at(kMarginFrames - dsp::kPowerStepFrames, frames + dsp::kPowerStepFrames));
    powers.erase(powers.begin());
    return powers;
  }

  codec::FlacRun encode(Track& track, const Curve& gains) const {
    applyCurve(gains, track.left);
    applyCurve(gains, track.right);
    return codec::encodeFlacRun(first, track.at(kMarginFrames, frames));
  }

  int first, frames;
  Track vocals, band;
  Samples lead = Samples(kLength);
};

/** The limiter's gains, with the song's first instant and its ending faded. */
Curve masterGains(Track& track, int firstFrame, int songFrames) {
  Curve gains = limiterGains(track.whole());
  int frame = firstFrame - kMarginFrames;
  for (float& gain : gains) {
    const double in = frame / (kFadeInSec * kSampleRate);
    const double out = (songFrames - kHopFrames - frame) / (kFadeOutSec * kSampleRate);
    gain *= dsp::ease(static_cast<float>(std::clamp(std::min(in, out), 0.0, 1.0)));
    frame += kHopFrames;
  }
  return gains;
}

void amplify(Track& track, double db) {
  const float gain = dbToGain(db);
  for (float& sample : track.left) sample *= gain;
  for (float& sample : track.right) sample *= gain;
}

}  // namespace

BusPowers measureStretch(const Song& song, int index) {
  Stretch stretch(song, index);
  return {stretch.powers(stretch.vocals), stretch.powers(stretch.band)};
}

MasteredStretch masterStretch(const Song& song, int index, const Gains& gains, bool withStems) {
  Stretch stretch(song, index);
  amplify(stretch.vocals, gains.vocalsDb);
  amplify(stretch.band, gains.bandDb);
  Track master = stretch.band;
  dsp::addScaled(stretch.vocals.left, 1, master.left);
  dsp::addScaled(stretch.vocals.right, 1, master.right);
  const Curve curve = masterGains(master, stretch.first, song.frames);

  MasteredStretch result;
  result.runs.push_back(stretch.encode(master, curve));
  result.powers = stretch.powers(master);
  if (withStems) {
    Track lead{stretch.lead, stretch.lead};
    amplify(lead, gains.vocalsDb);
    result.runs.push_back(stretch.encode(stretch.vocals, curve));
    result.runs.push_back(stretch.encode(stretch.band, curve));
    result.runs.push_back(stretch.encode(lead, masterGains(lead, stretch.first, song.frames)));
  }
  return result;
}

}  // namespace linnet::mix
