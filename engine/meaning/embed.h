// What a text means, as the sum of its words' vectors in the table that models/search builds.
#pragma once

#include <filesystem>
#include <string_view>
#include <vector>

namespace linnet::meaning {

/** `text` is folded words with single spaces. Of unit length, or all zeros if no word is known. */
std::vector<float> embed(std::string_view text, const std::filesystem::path& assets);

}  // namespace linnet::meaning
