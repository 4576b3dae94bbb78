#include "codec/id3.h"

#include "codec/byte_strings.h"

namespace linnet::codec {
namespace {

constexpr char kUtf8 = 3, kFrontCover = 3;
constexpr size_t kPaddingBytes = 32;

/** Sizes have seven bits to the byte. */
std::string synchsafe(size_t size) {
  std::string out;
  for (int shift = 21; shift >= 0; shift -= 7) out += static_cast<char>(size >> shift & 0x7F);
  return out;
}

std::string frame(const std::string& id, const std::string& body) {
  return id + synchsafe(1 + body.size()) + zeros(2) + kUtf8 + body;
}

std::string tagFrame(const std::string& name, const std::string& value) {
  const std::string anyLanguageUndescribed = "XXX" + zeros(1);
  if (name == "TITLE") return frame("TIT2", value);
  if (name == "GENRE") return frame("TCON", value);
  if (name == "BPM") return frame("TBPM", value);
  if (name == "COMMENT") return frame("COMM", anyLanguageUndescribed + value);
  if (name == "LYRICS") return frame("USLT", anyLanguageUndescribed + value);
  return frame("TXXX", name + zeros(1) + value);
}

}  // namespace

std::string id3Tag(const Label& label) {
  std::string frames;
  for (const auto& [name, value] : label.tags) frames += tagFrame(name, value);
  if (!label.coverJpeg.empty()) {
    frames += frame("APIC", "image/jpeg" + zeros(1) + kFrontCover + zeros(1) + label.coverJpeg);
  }
  if (frames.empty()) return "";
  // Some readers trust a long frame's size only if another frame, or padding, follows it.
  frames += zeros(kPaddingBytes);
  return "ID3\4" + zeros(2) + synchsafe(frames.size()) + frames;
}

}  // namespace linnet::codec
