#include "listen/melody_network.h"

#include <cmath>

#include "dsp/vectors.h"

namespace linnet::listen {
namespace {

using voice::Matrix;

constexpr int kPitches = MelodyNetwork::kPitches;
/** In bins above half a pitch's frequency. */
constexpr int kPartials[] = {0, 36, 57, 72, 93, 108, 120, 129, 137, 144, 150, 165};
constexpr int kStrides[] = {1, 2, 5, 12};
constexpr int kShapes = 8, kShapeSide = 5;
constexpr int kWidth = 16, kNearSide = 3;

Matrix rectified(Matrix matrix) {
  for (float& value : matrix.values) value = std::max(value, 0.0f);
  return matrix;
}

/** A convolution's inputs: for each bin of one frame, the square of cells around it. */
template <int kSide, int kChannels>
Matrix squaresAround(const Matrix& cells, int bins, int frame, int stride) {
  Matrix squares(bins, kSide * kSide * kChannels);
  for (int cell = 0; cell < kSide * kSide; ++cell) {
    const int source = frame + (cell / kSide - kSide / 2) * stride, up = cell % kSide - kSide / 2;
    if (source < 0 || source >= cells.rows() / bins) continue;
    for (int bin = std::max(0, -up); bin < bins - std::max(0, up); ++bin) {
      std::memcpy(squares[bin] + cell * kChannels, cells[source * bins + bin + up],
                  kChannels * sizeof(float));
    }
  }
  return squares;
}

/** Each channel's largest value over one frame's pitches. */
Matrix strongest(const Matrix& cells, int frame) {
  Matrix most(1, kWidth);
  std::copy_n(cells[frame * kPitches], kWidth, most[0]);
  for (int pitch = 1; pitch < kPitches; ++pitch) {
    const float* cell = cells[frame * kPitches + pitch];
    for (int i = 0; i < kWidth; ++i) most[0][i] = std::max(most[0][i], cell[i]);
  }
  return most;
}

void softmax(std::span<float> values) {
  const float largest = std::ranges::max(values);
  float total = 0;
  for (float& value : values) total += value = std::exp(value - largest);
  for (float& value : values) value /= total;
}

}  // namespace

MelodyNetwork::MelodyNetwork(const voice::Weights& weights)
    : shapes_(weights, "shapes", kShapeSide * kShapeSide * kSpectrumWindows, kShapes),
      partials_(weights, "partials", std::size(kPartials) * kShapes, 2 * kWidth),
      narrow_(weights, "narrow", 2 * kWidth, kWidth),
      pitch_(weights, "pitch", kWidth, 1),
      summary_(weights, "summary", 2 * kWidth, 4 * kWidth),
      traits_(weights, "traits", 4 * kWidth, kTraits),
      register_(weights.tensor("register", kPitches * 2 * kWidth)) {
  for (const int stride : kStrides) {
    const std::string name = "blocks." + std::to_string(blocks_.size());
    blocks_.push_back({stride,
                       {weights, name + ".near", kNearSide * kNearSide * kWidth, kWidth},
                       {weights, name + ".rivals", kWidth, kWidth}});
  }
}

Matrix MelodyNetwork::weighPartials(const Matrix& spectra, int frame) const {
  const Matrix shapes = rectified(
      shapes_(squaresAround<kShapeSide, kSpectrumWindows>(spectra, kSpectrumBins, frame, 1)));
  Matrix partials(kPitches, std::size(kPartials) * kShapes);
  for (size_t i = 0; i < std::size(kPartials); ++i) {
    for (int pitch = 0; pitch < std::min(kPitches, kSpectrumBins - kPartials[i]); ++pitch) {
      std::memcpy(partials[pitch] + i * kShapes, shapes[pitch + kPartials[i]],
                  kShapes * sizeof(float));
    }
  }
  Matrix wide = partials_(partials);
  dsp::addScaled(register_, 1, wide.values);
  return narrow_(rectified(std::move(wide)));
}

MelodyNetwork::Verdicts MelodyNetwork::operator()(const Matrix& spectra) const {
  const int frames = spectra.rows() / kSpectrumBins;
  Matrix cells(frames * kPitches, kWidth);
  for (int frame = 0; frame < frames; ++frame) {
    std::ranges::copy(weighPartials(spectra, frame).values, cells[frame * kPitches]);
  }

  Matrix before;
  for (const auto& [stride, near, rivals] : blocks_) {
    before = cells;
    for (int frame = 0; frame < frames; ++frame) {
      const Matrix seen = near(squaresAround<kNearSide, kWidth>(before, kPitches, frame, stride));
      const Matrix rivalry = rivals(strongest(before, frame));
      for (int pitch = 0; pitch < kPitches; ++pitch) {
        float* cell = cells[frame * kPitches + pitch];
        for (int i = 0; i < kWidth; ++i) cell[i] += std::max(seen[pitch][i] + rivalry[0][i], 0.0f);
      }
    }
  }

  Matrix pitches = pitch_(cells);
  pitches.columns = kPitches;
  Matrix gist(frames, 2 * kWidth);
  for (int frame = 0; frame < frames; ++frame) {
    softmax({pitches[frame], kPitches});
    for (int pitch = 0; pitch < kPitches; ++pitch) {
      dsp::addScaled({cells[frame * kPitches + pitch], kWidth}, pitches[frame][pitch],
                     {gist[frame], kWidth});
    }
    std::ranges::copy(strongest(cells, frame).values, gist[frame] + kWidth);
  }
  return {std::move(pitches), traits_(rectified(summary_(gist)))};
}

}  // namespace linnet::listen
