#include "codec/wav_file.h"

#include <bit>

#include "codec/flac_decoder.h"
#include "codec/id3.h"
#include "codec/wav_header.h"
#include "core/audio.h"
#include "core/files.h"

namespace linnet::codec {
namespace {

static_assert(std::endian::native == std::endian::little);

/** Nothing for an empty body. */
std::string chunk(const std::string& id, const std::string& body) {
  return body.empty() ? "" : id + littleEndian(body.size()) + body + zeros(body.size() % 2);
}

std::string infoList(const Tags& tags) {
  std::string items;
  for (const auto& [name, value] : tags) {
    if (name == "TITLE") items += chunk("INAM", value + zeros(1));
    if (name == "GENRE") items += chunk("IGNR", value + zeros(1));
    if (name == "LYRICS") items += chunk("ILYC", value + zeros(1));
    if (name == "COMMENT") items += chunk("ICMT", value + zeros(1));
  }
  return items.empty() ? "" : "INFO" + items;
}

}  // namespace

void writeWav(const std::filesystem::path& song, const Label& label,
              const std::filesystem::path& path) {
  OutputFile out(path);
  out.append(zeros(kWavHeaderBytes));
  readFlacSong(song, [&](std::span<const int16_t> run) { out.append(std::as_bytes(run)); });
  const uint64_t sampleBytes = out.size() - kWavHeaderBytes;
  out.append(chunk("LIST", infoList(label.tags)) + chunk("id3 ", id3Tag(label)) +
             chunk("_PMX", label.xmp));
  const std::string head = wavHeader(2, kSampleRate, out.size(), sampleBytes);
  out.write(0, std::as_bytes(std::span(head)));
  out.commit();
}

}  // namespace linnet::codec
