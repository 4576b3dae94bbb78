// libFuzzer's entry points. scripts/fuzz.mjs sets LINNET_FUZZ_TARGET and the working directory.
#include <algorithm>
#include <cstdlib>
#include <fstream>
#include <iostream>

#include "__tests__/fuzz_targets.h"

namespace {

const linnet::fuzz::Target* selectedTarget = nullptr;

std::filesystem::path getHome() { return std::filesystem::absolute("home"); }

}  // namespace

/** Writes the target's seed to the corpus. Without a known target, prints their names and exits. */
extern "C" int LLVMFuzzerInitialize(int*, char***) {
  const auto& targets = linnet::fuzz::getTargets();
  const char* name = std::getenv("LINNET_FUZZ_TARGET");
  const auto match = std::ranges::find(targets, name ? name : "", &linnet::fuzz::Target::name);
  if (match == targets.end()) {
    for (const auto& target : targets) std::cout << target.name << "\n";
    std::exit(name ? EXIT_FAILURE : EXIT_SUCCESS);
  }
  selectedTarget = &*match;
  std::ofstream("corpus/seed", std::ios::binary) << selectedTarget->createSeed(getHome());
  return 0;
}

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  linnet::fuzz::runTarget(*selectedTarget, getHome(), std::string(data, data + size));
  return 0;
}
