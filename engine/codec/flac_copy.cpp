#include "codec/flac_copy.h"

#include "codec/byte_strings.h"
#include "codec/flac_blocks.h"
#include "codec/flac_decoder.h"
#include "core/files.h"

namespace linnet::codec {

void writeFlac(const std::filesystem::path& song, const Label& label,
               const std::filesystem::path& path) {
  constexpr size_t kBlockHeaderBytes = 4;
  // Only decoding shows damage, which a copy would pass on unseen.
  readFlacSong(song, [](std::span<const int16_t>) {});

  const InputFile in(song);
  std::string head = "fLaC";
  if (in.read(0, head.size()) != head) in.damaged();
  uint64_t offset = head.size();
  for (bool last = false; !last;) {
    const uint64_t header = readBigEndian(in.read(offset, kBlockHeaderBytes));
    const uint32_t type = header >> 24 & ~kLastBlock;
    const size_t size = kBlockHeaderBytes + (header & 0xFFFFFF);
    if (type == kStreamInfo || type == kSeekTable) head += in.read(offset, size);
    last = header >> 24 & kLastBlock;
    offset += size;
  }
  if (!label.coverJpeg.empty()) head += coverBlock(label.coverJpeg);

  OutputFile out(path);
  out.append(head + commentBlock(label.tags));
  out.append(in, offset, in.size());
  out.commit();
}

}  // namespace linnet::codec
