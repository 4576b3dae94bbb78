#include "codec/mp4_tags.h"

#include <cstdlib>

#include "codec/byte_strings.h"

namespace linnet::codec {
namespace {

enum DataType : uint32_t { kText = 1, kJpeg = 13, kInteger = 21 };
constexpr size_t kVersionBytes = 4;

std::string data(DataType type, const std::string& value) {
  return box("data", bigEndian(type) + zeros(4) + value);
}

std::string versioned(std::string_view type, const std::string& body) {
  return box(type, zeros(kVersionBytes) + body);
}

std::string item(const std::string& name, const std::string& value) {
  if (name == "TITLE") return box("\251nam", data(kText, value));
  if (name == "GENRE") return box("\251gen", data(kText, value));
  if (name == "COMMENT") return box("\251cmt", data(kText, value));
  if (name == "LYRICS") return box("\251lyr", data(kText, value));
  if (name == "BPM") return box("tmpo", data(kInteger, bigEndian(std::atoi(value.c_str()), 2)));
  return box("----",
             versioned("mean", "com.apple.iTunes") + versioned("name", name) + data(kText, value));
}

/** Apple's encoder states its delay in a tag, which has to outlive the others. */
std::string delayItem(const Box& movie) {
  for (const Box& earlier : movie.all("udta")) {
    for (const Box& meta : earlier.all("meta")) {
      for (const Box& list : meta.all("ilst", kVersionBytes)) {
        for (const Box& named : list.all("----")) {
          const std::string bytes = named.whole();
          if (bytes.find("iTunSMPB") != std::string::npos) return bytes;
        }
      }
    }
  }
  return "";
}

}  // namespace

std::string userData(const Box& movie, const Label& label) {
  std::string items = delayItem(movie);
  for (const auto& [name, value] : label.tags) items += item(name, value);
  if (!label.coverJpeg.empty()) items += box("covr", data(kJpeg, label.coverJpeg));
  const std::string handler = versioned("hdlr", zeros(4) + "mdirappl" + zeros(9));
  return box("udta", versioned("meta", handler + box("ilst", items)));
}

std::string xmpBox(const std::string& packet) {
  const std::string id = bigEndian(0xBE7ACFCB97A942E8, 8) + bigEndian(0x9C71999491E3AFAC, 8);
  return packet.empty() ? "" : box("uuid", id + packet);
}

}  // namespace linnet::codec
