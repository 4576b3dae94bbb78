#include "meaning/embed.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numeric>
#include <optional>
#include <set>
#include <string>

#include "core/files.h"

namespace linnet::meaning {
namespace {

constexpr size_t kDimensions = 128;
constexpr float kMiddleLevel = 7.5f;
/** A word that the table lacks counts as its longest known start, if that has this many bytes. */
constexpr size_t kShortestStem = 4;

/** The table is these, in the order of their words. */
struct Row {
  std::array<char, 20> letters;
  float step;
  std::array<uint8_t, kDimensions / 2> nibbles;

  std::string_view word() const {
    const std::string_view padded(letters.data(), letters.size());
    return padded.substr(0, padded.find('\0'));
  }
};

/** Searches the file itself, so the table takes no memory. */
std::optional<Row> lastRowUpTo(const InputFile& table, std::string_view text) {
  std::optional<Row> last;
  for (uint64_t from = 0, to = table.size() / sizeof(Row); from < to;) {
    const uint64_t middle = (from + to) / 2;
    Row row;
    table.read(middle * sizeof(Row), std::as_writable_bytes(std::span(&row, 1)));
    if (row.word() <= text) {
      last = row;
      from = middle + 1;
    } else {
      to = middle;
    }
  }
  return last;
}

/** The longest entry that the text starts with. In Chinese, Japanese and Korean it may span spaces.
 */
std::optional<Row> opening(const InputFile& table, std::string_view text) {
  for (;;) {
    const auto row = lastRowUpTo(table, text);
    if (!row || text.starts_with(row->word())) return row;
    const std::string_view word = row->word();
    const auto differs = std::mismatch(text.begin(), text.end(), word.begin(), word.end()).first;
    text = text.substr(0, differs - text.begin());
  }
}

void add(const Row& row, std::vector<float>& sum) {
  for (size_t i = 0; i < row.nibbles.size(); ++i) {
    sum[2 * i] += row.step * ((row.nibbles[i] & 15) - kMiddleLevel);
    sum[2 * i + 1] += row.step * ((row.nibbles[i] >> 4) - kMiddleLevel);
  }
}

}  // namespace

std::vector<float> embed(std::string_view text, const std::filesystem::path& assets) {
  const InputFile table(assets / "search" / "meanings.bin");
  std::vector<float> sum(kDimensions);
  std::set<std::string> counted;
  while (!text.empty()) {
    const auto row = opening(table, text);
    const size_t known = row ? row->word().size() : 0;
    const size_t end = std::min(text.find(' ', known), text.size());
    if (row && (known == end || known >= kShortestStem) && counted.emplace(row->word()).second) {
      add(*row, sum);
    }
    text.remove_prefix(std::min(end + 1, text.size()));
  }
  const float length = std::sqrt(std::inner_product(sum.begin(), sum.end(), sum.begin(), 0.f));
  if (!std::isfinite(length)) table.damaged();
  if (length > 0) {
    for (float& value : sum) value /= length;
  }
  return sum;
}

}  // namespace linnet::meaning
