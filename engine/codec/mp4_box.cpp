#include "codec/mp4_box.h"

#include "codec/byte_strings.h"

namespace linnet::codec {
namespace {

constexpr uint64_t kHeaderBytes = 8;
/** Two sizes that mean something else. */
constexpr uint64_t kToTheEnd = 0, kSizeFollows = 1;

}  // namespace

std::vector<Box> Box::children(uint64_t skip) const {
  std::vector<Box> found;
  for (uint64_t at = body + skip; at + kHeaderBytes <= end; at = found.back().end) {
    const uint64_t stated = number(at - body);
    const uint64_t header = stated == kSizeFollows ? kHeaderBytes + 8 : kHeaderBytes;
    const uint64_t size = stated == kSizeFollows ? number(at - body + kHeaderBytes, 8)
                          : stated == kToTheEnd  ? end - at
                                                 : stated;
    if (size < header || size > end - at) file->damaged();
    found.push_back({file, file->read(at + 4, 4), at, at + header, at + size});
  }
  return found;
}

std::vector<Box> Box::all(std::string_view childType, uint64_t skip) const {
  std::vector<Box> found = children(skip);
  std::erase_if(found, [&](const Box& child) { return child.type != childType; });
  return found;
}

Box Box::only(std::string_view childType) const {
  const std::vector<Box> found = all(childType);
  if (found.size() != 1) file->damaged();
  return found.front();
}

uint64_t Box::number(uint64_t offset, int bytes) const {
  if (body + offset + bytes > end) file->damaged();
  return readBigEndian(file->read(body + offset, bytes));
}

std::string box(std::string_view type, const std::string& body) {
  return bigEndian(kHeaderBytes + body.size()).append(type) + body;
}

}  // namespace linnet::codec
