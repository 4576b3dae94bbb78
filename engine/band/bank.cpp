#include "band/bank.h"

#include <algorithm>
#include <bit>
#include <stdexcept>

#include "codec/flac_decoder.h"

namespace linnet::band {
namespace {

/** A bank keeps as much decoded as it takes on disk, within these. */
constexpr uint64_t kLeastBudgetBytes = 32 << 20, kMostBudgetBytes = 160 << 20;
constexpr int kFewestFrames = 1 << 15;

std::mutex openMutex;
std::shared_ptr<Bank> openBank;

}  // namespace

std::shared_ptr<Bank> Bank::open(const std::filesystem::path& folder) {
  const std::lock_guard lock(openMutex);
  if (!openBank || openBank->folder_ != folder) openBank = std::make_shared<Bank>(folder);
  return openBank;
}

void Bank::release() {
  const std::lock_guard lock(openMutex);
  openBank.reset();
}

Bank::Bank(const std::filesystem::path& folder)
    : folder_(folder),
      recordings_(folder / "recordings.bin"),
      budgetBytes_(std::clamp(recordings_.size(), kLeastBudgetBytes, kMostBudgetBytes)) {}

const Preset& Bank::preset(const std::string& name) {
  const std::lock_guard lock(presetsMutex_);
  if (const auto found = presets_.find(name); found != presets_.end()) return found->second;
  const auto path = folder_ / (name + ".json");
  if (!std::filesystem::exists(path)) {
    throw std::invalid_argument("Bad request: the bank has no instrument " + path.string());
  }
  const InputFile file(path);
  try {
    return presets_.emplace(name, Json::parse(file.readAll())).first->second;
  } catch (const std::invalid_argument&) {
    file.damaged();
  }
}

std::shared_ptr<const Pcm> Bank::decode(const Recording& recording, int frames) {
  const unsigned needed = std::min(std::max(frames, kFewestFrames), recording.frames);
  {
    const std::lock_guard lock(decodedMutex_);
    const auto found = decoded_.find(recording.offset);
    if (found != decoded_.end() && found->second.pcm->size() >= needed) {
      found->second.lastUse = ++uses_;
      return found->second.pcm;
    }
  }
  // Rounding up means that ever longer notes decode a recording twice over at most.
  auto pcm = std::make_shared<Pcm>(std::min<size_t>(std::bit_ceil(needed), recording.frames));
  std::vector<std::byte> stream(recording.bytes);
  recordings_.read(recording.offset, stream);
  if (!codec::decodeFlac(stream, 1, *pcm)) recordings_.damaged();
  keep(recording.offset, pcm);
  return pcm;
}

size_t Bank::decodedBytes() const {
  const std::lock_guard lock(decodedMutex_);
  return decodedBytes_;
}

void Bank::keep(int offset, std::shared_ptr<const Pcm> pcm) {
  const std::lock_guard lock(decodedMutex_);
  Decoded& slot = decoded_[offset];
  if (slot.pcm) decodedBytes_ -= std::span(*slot.pcm).size_bytes();
  decodedBytes_ += std::span(*pcm).size_bytes();
  slot = {std::move(pcm), ++uses_};
  while (decodedBytes_ > budgetBytes_) {
    const auto oldest = std::min_element(decoded_.begin(), decoded_.end(), [](auto& a, auto& b) {
      return a.second.lastUse < b.second.lastUse;
    });
    decodedBytes_ -= std::span(*oldest->second.pcm).size_bytes();
    decoded_.erase(oldest);
  }
}

}  // namespace linnet::band
