#include "codec/flac_blocks.h"

#include <algorithm>
#include <stdexcept>

#include "codec/byte_strings.h"

namespace linnet::codec {
namespace {

constexpr size_t kLargestBlockBytes = (1 << 24) - 1;
constexpr uint32_t kFrontCover = 3;

std::string block(uint32_t type, const std::string& body) {
  if (body.size() > kLargestBlockBytes) {
    throw std::invalid_argument("Bad request: the tags are too long");
  }
  return bigEndian(type, 1) + bigEndian(body.size(), 3) + body;
}

std::string counted(const std::string& text) { return littleEndian(text.size()) + text; }

}  // namespace

std::string commentBlock(const Tags& tags) {
  std::string body = counted("Linnet") + littleEndian(tags.size());
  for (const auto& [name, value] : tags) {
    const auto allowed = [](char letter) {
      return letter >= ' ' && letter <= '}' && letter != '=';
    };
    if (name.empty() || !std::all_of(name.begin(), name.end(), allowed)) {
      throw std::invalid_argument("Bad request: a tag cannot be called \"" + name + "\"");
    }
    body += counted(name + "=" + value);
  }
  return block(kLastBlock | kComments, body);
}

std::string coverBlock(const std::string& jpeg) {
  const std::string type = "image/jpeg";
  // There is no description, and the width, height, depth and palette may be left unknown.
  return block(kPicture, bigEndian(kFrontCover) + bigEndian(type.size()) + type + zeros(5 * 4) +
                             bigEndian(jpeg.size()) + jpeg);
}

}  // namespace linnet::codec
