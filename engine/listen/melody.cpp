#include "listen/melody.h"

#include "core/parallel.h"
#include "dsp/vectors.h"
#include "listen/melody_network.h"
#include "listen/path.h"

namespace linnet::listen {
namespace {

using enum MelodyNetwork::Trait;

constexpr int kPitches = MelodyNetwork::kPitches;
/** The network hears this many of its frames at a time, and a margin to each side. */
constexpr int kBatch = 250, kMargin = MelodyNetwork::kReach;
static_assert(kSpectrumHop * kFramesPerSec == 2 * kRateHz);

constexpr size_t kMostCandidates = 5;
/** A peak takes in this many bins to each side. */
constexpr int kPeakReach = 2;
constexpr float kSilenceDb = -80;

/** Costs are natural logarithms. A missed note harms a cover more than a stray one does. */
constexpr float kCostOfRest = 3.2f;
constexpr float kCostOfVoicingChange = 4;
constexpr float kFreeSemitones = 0.7f, kCostPerSemitone = 0.6f, kCostOfLeap = 5;
/** Lead instruments get low voicing logits. With this floor, a dominant pitch still beats a rest.
 */
constexpr float kMinVoicingLogit = -2;
/** Between two frames that are further apart than this, the pitch steps and doesn't slide. */
constexpr float kWidestSlide = 1.5f;

struct Moment {
  std::vector<Candidate> candidates;
  float levelDb, vowelsDb, singing;
};

MelodyNetwork openNetwork(const std::filesystem::path& path) try {
  return MelodyNetwork(voice::Weights(path));
} catch (const std::logic_error&) {
  InputFile(path).damaged();
}

float sigmoid(float logit) { return 1 / (1 + std::exp(-logit)); }

/** Returns the highest peaks of `probabilities` and a rest, with strengths as log odds. */
std::vector<Candidate> findCandidates(const float* probabilities, float voicingLogit) {
  std::vector<Candidate> peaks;
  for (int bin = 1; bin + 1 < kPitches; ++bin) {
    const float height = probabilities[bin];
    if (height <= probabilities[bin - 1] || height < probabilities[bin + 1]) continue;
    const int lastBin = std::min(kPitches - 1, bin + kPeakReach);
    float mass = 0, weightedBinSum = 0;
    for (int i = std::max(0, bin - kPeakReach); i <= lastBin; ++i) {
      mass += probabilities[i];
      weightedBinSum += i * probabilities[i];
    }
    peaks.push_back({MelodyNetwork::kLowestPitch + weightedBinSum / mass / kBinsPerSemitone,
                     std::max(voicingLogit, kMinVoicingLogit) + std::log(mass)});
  }
  std::ranges::sort(peaks, std::greater(), &Candidate::strength);
  std::vector<Candidate> candidates(peaks.begin(),
                                    peaks.begin() + std::min(peaks.size(), kMostCandidates));
  candidates.push_back({0, -kCostOfRest});
  return candidates;
}

std::vector<Moment> hearBatch(const MelodyNetwork& network, std::span<const float> whole,
                              int first) {
  const int frames = static_cast<int>(whole.size()) / kSpectrumHop;
  const int from = std::max(0, first - kMargin), to = std::min(frames, first + kBatch + kMargin);
  const auto sound = whole.subspan(from * kSpectrumHop, (to - from) * kSpectrumHop);
  const float meanDb = 10 * std::log10(dsp::meanSquare(sound));
  std::vector<Moment> moments(std::min(kBatch, frames - first),
                              {{{0, 0}}, kSilenceDb, kSilenceDb, 0});
  if (meanDb <= kSilenceDb) return moments;

  const auto verdicts = network(spectraOf(sound));
  for (int frame = first - from; Moment & moment : moments) {
    const float* traits = verdicts.traits[frame];
    moment = {findCandidates(verdicts.pitches[frame++], traits[kSounding]),
              meanDb + 10 * traits[kLevel], meanDb + 10 * traits[kOvertones],
              sigmoid(traits[kSounding]) * sigmoid(traits[kSung])};
  }
  return moments;
}

float costOfMove(float from, float to) {
  if (from == 0 || to == 0) return from == to ? 0 : kCostOfVoicingChange;
  return std::clamp(kCostPerSemitone * (std::abs(to - from) - kFreeSemitones), 0.0f, kCostOfLeap);
}

}  // namespace

MelodyTrack trackMelody(const std::filesystem::path& pack, std::span<const float> sound) {
  const MelodyNetwork network = openNetwork(pack / "melody.safetensors");
  const int frames = static_cast<int>(sound.size()) / kSpectrumHop;
  std::vector<Moment> moments;
  std::vector<std::vector<Candidate>> candidates;
  makeInOrder((frames + kBatch - 1) / kBatch,
              [&](int batch) { return hearBatch(network, sound, batch * kBatch); },
              [&](std::vector<Moment> batch) {
                for (Moment& moment : batch) {
                  candidates.push_back(std::move(moment.candidates));
                  moments.push_back(std::move(moment));
                }
              });
  const std::vector<float> pitches = strongestPath(candidates, costOfMove);

  // A track has two frames for each of the network's: that one, and one halfway to the next.
  MelodyTrack track;
  for (int half = 0; half < 2 * frames; ++half) {
    const int a = half / 2, b = std::min(frames - 1, (half + 1) / 2);
    const bool slides = std::abs(pitches[b] - pitches[a]) < kWidestSlide;
    track.pitches.push_back(slides ? (pitches[a] + pitches[b]) / 2 : pitches[b]);
    track.levelsDb.push_back((moments[a].levelDb + moments[b].levelDb) / 2);
    track.vowelsDb.push_back((moments[a].vowelsDb + moments[b].vowelsDb) / 2);
    track.singing.push_back((moments[a].singing + moments[b].singing) / 2);
  }
  return track;
}

}  // namespace linnet::listen
