#include "listen/spectrum.h"

#include "dsp/vectors.h"
#include "listen/periods.h"

namespace linnet::listen {
namespace {

constexpr int kTransform = 2048;
constexpr int kWindowSizes[kSpectrumWindows] = {640, 1792};
/** The mean power that a sound is brought to, before its spectrum is compressed. */
constexpr float kPower = 1e4f;
constexpr float kFaintestPower = 1e-8f;

struct Filter {
  int firstLine;
  Samples weights;
};

/** Triangles that reach to the next bin, or to the next line of the transform if that is further.
 */
std::vector<Filter> makeFilters() {
  std::vector<Filter> filters;
  const auto lineOf = [](double bin) {
    return midiToHz(kLowestBinMidi + bin / kBinsPerSemitone) * kTransform / kRateHz;
  };
  for (int bin = 0; bin < kSpectrumBins; ++bin) {
    const double centre = lineOf(bin), reach = std::max(1.0, lineOf(bin + 1) - centre);
    Filter filter{static_cast<int>(std::ceil(centre - reach)), {}};
    for (int line = filter.firstLine; line < centre + reach; ++line) {
      filter.weights.push_back(1 - std::abs(line - centre) / reach);
    }
    filters.push_back(std::move(filter));
  }
  return filters;
}

}  // namespace

voice::Matrix spectraOf(std::span<const float> sound) {
  static const std::vector<Filter> filters = makeFilters();
  const int frames = static_cast<int>(sound.size()) / kSpectrumHop;
  Samples padded(sound.size() + kTransform);
  dsp::addScaled(sound, std::sqrt(kPower / (dsp::meanSquare(sound) + kFaintestPower)),
                 std::span(padded).subspan(kTransform / 2));

  dsp::Fft fft(kTransform);
  std::vector<std::complex<float>> lines(fft.bins());
  Samples powers(fft.bins());
  voice::Matrix spectra(frames * kSpectrumBins, kSpectrumWindows);
  for (int column = 0; column < kSpectrumWindows; ++column) {
    const int size = kWindowSizes[column];
    Samples window(size), windowed(size);
    for (int i = 0; i < size; ++i) window[i] = (2 - 2 * std::cos(2 * kPi * i / size)) / size;
    for (int frame = 0; frame < frames; ++frame) {
      const float* moment = &padded[frame * kSpectrumHop + (kTransform - size) / 2];
      for (int i = 0; i < size; ++i) windowed[i] = window[i] * moment[i];
      fft.forward(windowed, lines);
      std::ranges::transform(lines, powers.begin(), [](auto line) { return std::norm(line); });
      for (int bin = 0; bin < kSpectrumBins; ++bin) {
        const auto& [firstLine, weights] = filters[bin];
        const float power = dsp::dot(&powers[firstLine], weights.data(), weights.size());
        spectra[frame * kSpectrumBins + bin][column] = std::log(1 + std::sqrt(power));
      }
    }
  }
  return spectra;
}

}  // namespace linnet::listen
