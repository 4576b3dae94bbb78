// The engine's parsers as fuzz targets, shared by the seeded test and the libFuzzer executable.
#pragma once

#include <filesystem>
#include <string>
#include <vector>

namespace linnet::fuzz {

struct Target {
  std::string name;
  /** The input's path below the home directory. Empty if the input is part of a request. */
  std::string inputFile;
  /** Returns a valid input, and writes any other file that `parse` requires. */
  std::string (*createSeed)(const std::filesystem::path& home);
  /** Returns the engine's reply as JSON, or throws. */
  std::string (*parse)(const std::filesystem::path& home, const std::string& input);
};

const std::vector<Target>& getTargets();

/**
 * Returns whether the target accepts `input`. Throws if the engine breaks its contract: a reply is
 * valid JSON, a rejection is `invalid_argument` or `runtime_error`, and a rejected file is named.
 */
bool runTarget(const Target& target, const std::filesystem::path& home, const std::string& input);

}  // namespace linnet::fuzz
