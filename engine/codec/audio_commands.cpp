#include "codec/audio_commands.h"

#include <climits>
#include <cmath>

#include "codec/comparison.h"
#include "codec/flac_copy.h"
#include "codec/m4a_file.h"
#include "codec/wav_file.h"
#include "core/files.h"

namespace linnet::codec {
namespace {

constexpr uint64_t kLargestCoverBytes = 16'000'000;

std::filesystem::path inHome(const Json& request, const Json& path) {
  return pathInside(request["folders"]["home"].string(), path.string());
}

std::string readJpeg(const InputFile& file) {
  if (file.size() > kLargestCoverBytes || file.read(0, 2) != "\xFF\xD8") file.damaged();
  return file.readAll();
}

Label labelOf(const Json& request) {
  const Json& json = request["label"];
  Label label;
  for (const Json& tag : json["tags"].members()) label.tags.emplace_back(tag.name(), tag.string());
  if (json.has("xmp")) label.xmp = json["xmp"].string();
  if (json.has("cover")) label.coverJpeg = readJpeg(InputFile(inHome(request, json["cover"])));
  return label;
}

std::optional<Trim> trimOf(const Json& request) {
  if (!request.has("trim")) return {};
  const Json& json = request["trim"];
  return Trim{json["delayFrames"].integer(0, INT_MAX), json["frames"].integer(1, INT_MAX)};
}

}  // namespace

std::string runWriteFlac(const Json& request) {
  writeFlac(inHome(request, request["from"]), labelOf(request), inHome(request, request["path"]));
  return "null";
}

std::string runWriteWav(const Json& request) {
  writeWav(inHome(request, request["from"]), labelOf(request), inHome(request, request["path"]));
  return "null";
}

std::string runWriteM4a(const Json& request) {
  writeM4a(inHome(request, request["from"]), labelOf(request), trimOf(request),
           inHome(request, request["path"]));
  return "null";
}

std::string runCompareSound(const Json& request) {
  const auto [frames, copyFrames, delayFrames, likenessDb] =
      compareSound(inHome(request, request["song"]), inHome(request, request["copy"]));
  return R"({"frames":)" + std::to_string(frames) + R"(,"copyFrames":)" +
         std::to_string(copyFrames) + R"(,"delayFrames":)" + std::to_string(delayFrames) +
         R"(,"likenessDb":)" + std::to_string(std::lround(likenessDb)) + "}";
}

}  // namespace linnet::codec
