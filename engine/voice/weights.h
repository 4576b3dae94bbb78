// A voice file: safetensors of half floats, with the voice's alphabet in its metadata.
#pragma once

#include <string>
#include <vector>

#include "core/files.h"
#include "core/json.h"

namespace linnet::voice {

class Weights {
 public:
  explicit Weights(const std::filesystem::path& path);

  bool has(const std::string& name) const { return header_.has(name); }
  /** Throws unless the tensor holds `count` values. */
  std::vector<float> tensor(const std::string& name, int count) const;
  int rows(const std::string& name) const;
  /** An object of each symbol's row in the embedding. */
  Json alphabet() const;

 private:
  InputFile file_;
  Json header_;
  uint64_t dataStart_;
};

}  // namespace linnet::voice
