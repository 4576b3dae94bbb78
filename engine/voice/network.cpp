#include "voice/network.h"

#include <cmath>
#include <mutex>
#include <numeric>
#include <stdexcept>

#include "dsp/vectors.h"

namespace linnet::voice {
namespace {

constexpr int kWidth = 128;
constexpr int kPlaceFeatures = 4;
/** A slot knows how far it is from its token's ends, up to this many slots. */
constexpr int kFarthestSlots = 6;
constexpr float kMostSlots = 80;

std::vector<Block> readBlocks(const Weights& weights, const std::string& name, int kernel) {
  std::vector<Block> blocks;
  for (int i = 0; weights.has(name + "." + std::to_string(i) + ".mix.weight"); ++i) {
    blocks.emplace_back(weights, name + "." + std::to_string(i), kWidth, kernel);
  }
  return blocks;
}

Matrix through(const std::vector<Block>& blocks, Matrix rows) {
  for (const Block& block : blocks) rows = block(rows);
  return rows;
}

}  // namespace

Network::Network(const Weights& weights)
    : embedding_(weights.tensor("embed.weight", weights.rows("embed.weight") * kWidth)),
      mean_(weights.tensor("mean", kFrameSize)),
      byToken_(readBlocks(weights, "by_token", 5)),
      bySlot_(readBlocks(weights, "by_slot", 7)),
      byHalfSlot_(readBlocks(weights, "by_half_slot", 7)),
      lastNorm_(weights, "by_half_slot." + std::to_string(byHalfSlot_.size()), kWidth),
      logSlots_(weights, "log_slots", kWidth, 1),
      place_(weights, "place", kPlaceFeatures, kWidth),
      split_(weights, "split", kWidth, 2 * kWidth),
      twoFrames_(weights, "two_frames", kWidth, 2 * kFrameSize) {
  const Json alphabet = weights.alphabet();
  const int lastRow = weights.rows("embed.weight") - 1;
  for (const Json& row : alphabet.members()) alphabet_[row.name()] = row.integer(0, lastRow);
}

std::shared_ptr<const Network> Network::load(const std::filesystem::path& path) {
  static std::mutex mutex;
  static std::filesystem::path latestPath;
  static std::shared_ptr<const Network> latest;
  const std::lock_guard lock(mutex);
  if (path != latestPath) {
    try {
      latest = std::make_shared<const Network>(Weights(path));
    } catch (const std::invalid_argument&) {
      InputFile(path).damaged();
    }
    latestPath = path;
  }
  return latest;
}

Matrix Network::encode(std::span<const Token> tokens) const {
  Matrix rows(static_cast<int>(tokens.size()), kWidth);
  for (int i = 0; i < rows.rows(); ++i) {
    const auto known = alphabet_.find(tokens[i].symbol);
    if (known == alphabet_.end()) {
      throw std::invalid_argument("The voice has no sound \"" + tokens[i].symbol + "\"");
    }
    std::copy_n(&embedding_[known->second * kWidth], kWidth, rows[i]);
  }
  return through(byToken_, std::move(rows));
}

/** Repeats each token over its slots, telling each slot its place within the token. */
Matrix Network::spread(const Matrix& encoded, std::span<const int> slots) const {
  const int total = std::accumulate(slots.begin(), slots.end(), 0);
  Matrix rows(total, kWidth), places(total, kPlaceFeatures);
  for (int token = 0, row = 0; token < encoded.rows(); ++token) {
    const int count = slots[token];
    for (int nth = 0; nth < count; ++nth, ++row) {
      std::copy_n(encoded[token], kWidth, rows[row]);
      places[row][0] = (nth + 0.5f) / count * 2;
      places[row][1] = std::log(static_cast<float>(count));
      places[row][2] = std::min(nth, kFarthestSlots) / 2.0f;
      places[row][3] = std::min(count - 1 - nth, kFarthestSlots) / 2.0f;
    }
  }
  dsp::addScaled(place_(places).values, 1, rows.values);
  return rows;
}

Reading Network::read(std::span<const Token> tokens) const {
  Reading reading;
  const Matrix encoded = encode(tokens), logSlots = logSlots_(encoded);
  for (const float logCount : logSlots.values) {
    reading.slots.push_back(dsp::nearest(std::clamp(std::exp(logCount), 1.0f, kMostSlots)));
  }
  Matrix halves = split_(through(bySlot_, spread(encoded, reading.slots)));
  halves.columns = kWidth;
  reading.frames = twoFrames_(lastNorm_(through(byHalfSlot_, std::move(halves))));
  reading.frames.columns = kFrameSize;
  for (int row = 0; row < reading.frames.rows(); ++row) {
    dsp::addScaled(mean_, 1, {reading.frames[row], kFrameSize});
  }
  return reading;
}

}  // namespace linnet::voice
