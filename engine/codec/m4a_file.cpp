#include "codec/m4a_file.h"

#include "codec/byte_strings.h"
#include "codec/mp4_tags.h"
#include "core/audio.h"

namespace linnet::codec {
namespace {

constexpr uint32_t kNormalSpeed = 1 << 16;
constexpr size_t kBoxHeaderBytes = 8;

/** Frames in the time scale of a movie's or a medium's header. */
uint64_t ticks(const Box& header, int frames) {
  const bool longDates = header.number(0, 1) == 1;
  return header.number(longDates ? 20 : 12) * frames / kSampleRate;
}

std::string editList(const Box& movie, const Trim& trim) {
  const Box medium = movie.only("trak").only("mdia");
  const std::string edit = bigEndian(ticks(movie.only("mvhd"), trim.frames)) +
                           bigEndian(ticks(medium.only("mdhd"), trim.delayFrames)) +
                           bigEndian(kNormalSpeed);
  return box("edts", box("elst", zeros(4) + bigEndian(1) + edit));
}

/** Copies a track for a file in which `sound`'s body starts at `soundStart`. */
struct TrackMover {
  std::string chunkOffsets(const Box& table) const {
    const int width = table.type == "co64" ? 8 : 4;
    const uint64_t count = table.number(4);
    std::string offsets;
    for (uint64_t i = 0; i < count; ++i) {
      const uint64_t offset = table.number(8 + i * width, width);
      if (offset < sound.body || offset > sound.end) table.file->damaged();
      offsets += bigEndian(offset - sound.body + soundStart);
    }
    return box("stco", zeros(4) + bigEndian(count) + offsets);
  }

  std::string copy(const Box& part, size_t depth = 0) const {
    static constexpr std::string_view kWayToOffsets[] = {"trak", "mdia", "minf", "stbl"};
    if (part.type == "stco" || part.type == "co64") return chunkOffsets(part);
    if (part.type == "tkhd") return part.whole() + newEdits;
    if (part.type == "edts" && !newEdits.empty()) return "";
    if (depth == std::size(kWayToOffsets) || part.type != kWayToOffsets[depth]) return part.whole();
    std::string body;
    for (const Box& child : part.children()) body += copy(child, depth + 1);
    return box(part.type, body);
  }

  Box sound;
  uint64_t soundStart;
  std::string newEdits;
};

}  // namespace

void writeM4a(const std::filesystem::path& encoded, const Label& label,
              const std::optional<Trim>& trim, const std::filesystem::path& path) {
  const InputFile in(encoded);
  const Box movie = Box::of(in).only("moov"), sound = Box::of(in).only("mdat");
  const std::string edits = trim ? editList(movie, *trim) : "";
  const auto headFor = [&](uint64_t soundStart) {
    const std::string track = TrackMover{sound, soundStart, edits}.copy(movie.only("trak"));
    return box("ftyp", "M4A " + zeros(4) + "M4A mp42isom") +
           box("moov", movie.only("mvhd").whole() + track + userData(movie, label)) +
           xmpBox(label.xmp) + bigEndian(kBoxHeaderBytes + sound.end - sound.body) + "mdat";
  };

  OutputFile out(path);
  out.append(headFor(headFor(0).size()));
  out.append(in, sound.body, sound.end);
  out.sync();
  out.commit();
}

}  // namespace linnet::codec
