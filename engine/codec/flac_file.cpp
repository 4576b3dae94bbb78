#include "codec/flac_file.h"

#include <algorithm>

#include "codec/flac_blocks.h"

namespace linnet::codec {
namespace {

constexpr uint32_t kStreamInfoBytes = 34, kSeekPointBytes = 18;

}  // namespace

FlacFile::FlacFile(const std::filesystem::path& path, int frames, const Tags& tags)
    : frames_(frames),
      comments_(commentBlock(tags)),
      runOffsets_((frames + kFlacRunFrames - 1) / kFlacRunFrames),
      file_(path) {
  file_.append(std::vector<std::byte>(header().size()));
}

void FlacFile::append(const FlacRun& run) {
  runOffsets_.at(runsWritten_++) = audioBytes_;
  audioBytes_ += run.bytes.size();
  md5_.add(std::as_bytes(std::span(run.pcm)));
  file_.append(std::as_bytes(std::span(run.bytes)));
}

void FlacFile::finish() {
  const Bytes bytes = header();
  file_.write(0, std::as_bytes(std::span(bytes)));
  file_.sync();
}

Bytes FlacFile::header() const {
  BitWriter out;
  for (const uint8_t letter : std::string_view("fLaC")) out.put(letter, 8);

  out.put(kStreamInfo, 8);
  out.put(kStreamInfoBytes, 24);
  out.put(kFlacBlockFrames, 16);
  out.put(kFlacBlockFrames, 16);
  out.putLong(0, 48);  // The smallest and largest frames' sizes may be left unknown.
  out.put(kSampleRate, 20);
  out.put(2 - 1, 3);
  out.put(16 - 1, 5);
  out.putLong(frames_, 36);
  for (const uint8_t byte : md5_.digest()) out.put(byte, 8);

  out.put(kSeekTable, 8);
  out.put(kSeekPointBytes * static_cast<uint32_t>(runOffsets_.size()), 24);
  int frame = 0;
  for (const uint64_t offset : runOffsets_) {
    out.putLong(frame, 64);
    out.putLong(offset, 64);
    out.put(std::min(kFlacBlockFrames, frames_ - frame), 16);
    frame += kFlacRunFrames;
  }

  for (const uint8_t byte : comments_) out.put(byte, 8);
  return out.bytes();
}

}  // namespace linnet::codec
