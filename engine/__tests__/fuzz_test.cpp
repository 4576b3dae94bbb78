// A quick, deterministic form of `npm run fuzz`: seeded mutations, without coverage feedback.
#include <array>
#include <random>

#include "__tests__/fuzz_targets.h"
#include "__tests__/helpers.h"

namespace linnet::test {
namespace {

constexpr int kMutationCount = 100;
/** Binary formats keep their sizes and counts here. */
constexpr size_t kHeaderBytes = 64;

/** Replaces the first JSON number at or after `offset` with a boundary value or another type. */
void replaceNumber(std::string& input, size_t offset, std::mt19937& random) {
  static constexpr std::array kValues = {"0", "-1", "1", "0.001", "2", "12", "1e30", "null", "[]"};
  const size_t start = input.find_first_of("0123456789", offset);
  if (start == std::string::npos) return;
  const size_t end = std::min(input.find_first_not_of("0123456789.", start), input.size());
  input.replace(start, end - start, kValues[random() % kValues.size()]);
}

std::string mutateInput(std::string input, std::mt19937& random) {
  const size_t range = random() % 3 == 0 ? std::min(kHeaderBytes, input.size()) : input.size();
  const size_t offset = random() % range;
  const size_t length = 1 + random() % 8;
  switch (random() % 8) {
    case 0:
      return input.substr(0, offset);
    case 1:
      return input.erase(offset, length);
    case 2:
      return input.insert(offset, input.substr(offset, length));
    case 3:
      return input.replace(offset, length, length, random() % 2 ? '\xFF' : '\0');
    case 4:
      input[offset] ^= 1 << random() % 8;
      return input;
    default:
      replaceNumber(input, offset, random);
      return input;
  }
}

class Fuzz : public testing::TestWithParam<fuzz::Target> {
 protected:
  Scratch home;
  const std::string seed = GetParam().createSeed(home.path());
};

TEST_P(Fuzz, AcceptsTheSeed) { EXPECT_TRUE(fuzz::runTarget(GetParam(), home.path(), seed)); }

TEST_P(Fuzz, AcceptsOrCleanlyRejectsEachMutation) {
  std::mt19937 random(1);
  for (int index = 0; index < kMutationCount; ++index) {
    const std::string input = mutateInput(seed, random);
    ASSERT_NO_THROW(fuzz::runTarget(GetParam(), home.path(), input)) << "mutation " << index;
  }
}

INSTANTIATE_TEST_SUITE_P(Parsers, Fuzz, testing::ValuesIn(fuzz::getTargets()),
                         [](const auto& info) { return info.param.name; });

/** Runs a target on its seed, with `bytes` written at `offset`. */
bool runPatchedSeed(const std::string& name, size_t offset, const std::string& bytes) {
  const Scratch home;
  const auto& target = *std::ranges::find(fuzz::getTargets(), name, &fuzz::Target::name);
  const std::string input = target.createSeed(home.path()).replace(offset, bytes.size(), bytes);
  return fuzz::runTarget(target, home.path(), input);
}

TEST(FuzzRegression, RejectsAFlacWithASampleRateOfZero) {
  constexpr size_t kSampleRateOffset = 18;
  EXPECT_FALSE(runPatchedSeed("importedFlac", kSampleRateOffset, {'\0', '\0', '\x02'}));
}

TEST(FuzzRegression, RejectsASearchTableWithANanStep) {
  constexpr size_t kStepOffset = 20;
  EXPECT_FALSE(runPatchedSeed("searchTable", kStepOffset, std::string(4, '\xFF')));
}

}  // namespace
}  // namespace linnet::test
