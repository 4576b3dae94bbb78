#include "listen/periods.h"

#include <algorithm>

#include "dsp/vectors.h"

namespace linnet::listen {
namespace {

constexpr int kFftSize = 1024;
/** A high whistle repeats every four samples, so lags are measured more finely than samples. */
constexpr int kLagsPerSample = 4;
constexpr int kLagRateHz = kRateHz * kLagsPerSample;
constexpr int kLowestHz = 63;
constexpr int kHighestHz = 4400;
constexpr size_t kCandidates = 6;
/** What repeats every period also repeats every two, so a lower pitch must earn its place. */
constexpr float kCostPerOctaveDown = 0.06f;
constexpr float kWeakest = 0.25f;
/** The room is taken out with a margin, yet a share of each bin stays, or noise would ring. */
constexpr float kRoomMargin = 2;
constexpr float kShareKept = 0.1f;

}  // namespace

PeriodFinder::PeriodFinder()
    : forward_(kFftSize),
      inverse_(kFftSize * kLagsPerSample),
      window_(kWindow),
      windowed_(kWindow),
      power_(forward_.bins()),
      room_(forward_.bins()),
      correlation_(inverse_.size()),
      spectrum_(inverse_.bins()) {
  for (int i = 0; i < kWindow; ++i) window_[i] = std::pow(std::sin(kPi * (i + 0.5) / kWindow), 2);
  measurePower(Samples(kWindow, 1));
  correlate();
  windowCorrelation_ = correlation_;
}

void PeriodFinder::measurePower(std::span<const float> moment) {
  for (int i = 0; i < kWindow; ++i) windowed_[i] = moment[i] * window_[i];
  forward_.forward(windowed_, spectrum_);
  for (size_t bin = 0; bin < power_.size(); ++bin) power_[bin] = std::norm(spectrum_[bin]);
}

void PeriodFinder::correlate() {
  for (size_t bin = 0; bin < power_.size(); ++bin) {
    spectrum_[bin] = std::max(power_[bin] - room_[bin], kShareKept * power_[bin]);
  }
  inverse_.inverse(spectrum_, correlation_);
}

void PeriodFinder::ignore(const std::vector<std::span<const float>>& moments) {
  for (const auto moment : moments) {
    measurePower(moment);
    dsp::addScaled(power_, kRoomMargin / moments.size(), room_);
  }
}

std::vector<Candidate> PeriodFinder::candidates(std::span<const float> moment) {
  measurePower(moment);
  correlate();
  if (!(correlation_[0] > 0)) return {};
  constexpr int longest = kLagRateHz / kLowestHz;
  const float energy = correlation_[0] / windowCorrelation_[0];
  for (int lag = 0; lag <= longest; ++lag) correlation_[lag] /= energy * windowCorrelation_[lag];

  std::vector<Candidate> found;
  // Until the sound has once been unlike itself, a peak is only a ripple on a slower wave.
  int lag = 1;
  while (lag < longest && correlation_[lag] > 0) ++lag;
  for (lag = std::max(lag, kLagRateHz / kHighestHz); lag < longest; ++lag) {
    const float before = correlation_[lag - 1], at = correlation_[lag];
    const float after = correlation_[lag + 1];
    if (!(at > kWeakest && at > before && at >= after)) continue;
    const float shift = 0.5f * (after - before) / ((at - before) + (at - after));
    const float height = at + 0.25f * (after - before) * shift;
    found.push_back(
        {69 + 12 * std::log2(kLagRateHz / (440 * (lag + shift))), std::min(height, 1 / height)});
  }
  for (Candidate& each : found) {
    each.strength -= kCostPerOctaveDown * (found[0].pitchMidi - each.pitchMidi) / 12;
  }
  std::ranges::stable_sort(found, std::greater(), &Candidate::strength);
  found.resize(std::min(found.size(), kCandidates));
  return found;
}

}  // namespace linnet::listen
