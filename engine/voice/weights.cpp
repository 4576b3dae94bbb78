#include "voice/weights.h"

#include <algorithm>

namespace linnet::voice {
namespace {

constexpr int kMostRows = 1 << 16;

float fromHalf(uint16_t half) {
  const int exponent = (half >> 10) & 31, fraction = half & 1023;
  const float steps = exponent == 0 ? fraction : (1024.0f + fraction) * (1 << (exponent - 1));
  return steps * (half >> 15 ? -0x1p-24f : 0x1p-24f);
}

}  // namespace

Weights::Weights(const std::filesystem::path& path) : file_(path) {
  uint64_t headerSize = 0;
  file_.read(0, std::as_writable_bytes(std::span(&headerSize, 1)));
  if (headerSize > file_.size()) file_.damaged();
  std::string header(headerSize, ' ');
  file_.read(sizeof headerSize, std::as_writable_bytes(std::span(header)));
  header_ = Json::parse(header);
  dataStart_ = sizeof headerSize + headerSize;
}

std::vector<float> Weights::tensor(const std::string& name, int count) const {
  const Json& entry = header_[name];
  const auto& offsets = entry["data_offsets"].items();
  if (entry["dtype"].string() != "F16" || offsets.size() != 2) file_.damaged();
  const int start = offsets[0].integer(0, INT32_MAX);
  if (offsets[1].integer(start, INT32_MAX) - start != 2 * count) file_.damaged();

  std::vector<uint16_t> halves(count);
  file_.read(dataStart_ + start, std::as_writable_bytes(std::span(halves)));
  std::vector<float> values(count);
  std::transform(halves.begin(), halves.end(), values.begin(), fromHalf);
  return values;
}

int Weights::rows(const std::string& name) const {
  return header_[name]["shape"].items().at(0).integer(1, kMostRows);
}

Json Weights::alphabet() const { return Json::parse(header_["__metadata__"]["alphabet"].string()); }

}  // namespace linnet::voice
