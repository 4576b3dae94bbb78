// The sampled instruments on disk. Only as much of a recording as a note needs is decoded, and
// what was used last is kept, within a fixed budget, for all threads to share.
#pragma once

#include <filesystem>
#include <map>
#include <memory>
#include <mutex>

#include "band/preset.h"
#include "core/files.h"

namespace linnet::band {

using Pcm = std::vector<int16_t>;

class Bank {
 public:
  /** The bank in `folder`; the same one, with all that it has decoded, until `release`. */
  static std::shared_ptr<Bank> open(const std::filesystem::path& folder);
  /** Gives the memory back as soon as no clip is playing from it. */
  static void release();

  explicit Bank(const std::filesystem::path& folder);

  const Preset& preset(const std::string& name);
  /** At least the first `frames` of a recording, or all of it. */
  std::shared_ptr<const Pcm> decode(const Recording& recording, int frames);
  size_t decodedBytes() const;

 private:
  struct Decoded {
    std::shared_ptr<const Pcm> pcm;
    uint64_t lastUse;
  };

  void keep(int offset, std::shared_ptr<const Pcm> pcm);

  std::filesystem::path folder_;
  InputFile recordings_;
  uint64_t budgetBytes_;
  mutable std::mutex presetsMutex_, decodedMutex_;
  std::map<std::string, Preset> presets_;
  std::map<int, Decoded> decoded_;
  size_t decodedBytes_ = 0;
  uint64_t uses_ = 0;
};

}  // namespace linnet::band
