#include "core/clip_file.h"

#include <algorithm>
#include <array>
#include <bit>
#include <stdexcept>

#include "dsp/vectors.h"

namespace linnet {
namespace {

constexpr std::array<char, 8> kMagic = {'L', 'N', 'T', 'C', 'L', 'I', 'P', '1'};
constexpr int kBlockFrames = 1024;
constexpr size_t kBlocksPerWrite = 96;
constexpr float kFullScale = 32767;
/** -120 dB. */
constexpr float kSilence = 1e-6f;

static_assert(std::endian::native == std::endian::little);

struct Header {
  std::array<char, 8> magic;
  int32_t frames, channels;
  int32_t framesInverted = ~frames;
};

struct Block {
  uint32_t checksum;
  float scale;
  std::array<int16_t, kBlockFrames> samples;
};

uint32_t checksumOf(const Block& block) {
  uint32_t sum = ~std::bit_cast<uint32_t>(block.scale);
  for (int16_t i = 0; i < kBlockFrames; ++i) {
    sum += static_cast<uint32_t>(block.samples[i] * static_cast<int16_t>(2 * i + 1));
  }
  return sum;
}

Block pack(std::span<const float> samples) {
  Block block{};
  const float peak = dsp::peak(samples);
  if (!std::isfinite(peak)) throw std::runtime_error("A clip holds a sample that is not finite");
  if (peak > kSilence) {
    block.scale = peak / kFullScale;
    const float toSteps = kFullScale / peak;
    for (size_t i = 0; i < samples.size(); ++i) {
      block.samples[i] = static_cast<int16_t>(dsp::nearest(samples[i] * toSteps));
    }
  }
  block.checksum = checksumOf(block);
  return block;
}

}  // namespace

void writeClip(const std::filesystem::path& path, const Clip& clip) {
  std::vector<std::span<const float>> channels = {clip.left, clip.right};
  if (!clip.lead.empty()) channels.emplace_back(clip.lead);
  int frames = 0;
  for (const auto channel : channels) {
    if (channel.size() != clip.left.size()) throw std::logic_error("A clip's channels differ");
    int end = static_cast<int>(channel.size());
    while (end > frames && std::abs(channel[end - 1]) <= kSilence) --end;
    frames = end;
  }

  OutputFile file(path);
  const Header header{kMagic, frames, static_cast<int32_t>(channels.size())};
  file.append(std::as_bytes(std::span(&header, 1)));
  std::vector<Block> blocks;
  for (int first = 0; first < frames; first += kBlockFrames) {
    const int count = std::min(kBlockFrames, frames - first);
    for (const auto channel : channels) blocks.push_back(pack(channel.subspan(first, count)));
    if (blocks.size() >= kBlocksPerWrite || first + count == frames) {
      file.append(std::as_bytes(std::span(blocks)));
      blocks.clear();
    }
  }
  file.commit();
}

Clip readClip(const std::filesystem::path& path) {
  const ClipReader reader(path);
  const size_t frames = reader.frames();
  Clip clip{Samples(frames), Samples(frames), Samples(reader.hasLead() ? frames : 0)};
  reader.addTo(0, {clip.left, clip.right}, clip.lead);
  return clip;
}

ClipReader::ClipReader(const std::filesystem::path& path) : file_(path) {
  Header header{};
  file_.read(0, std::as_writable_bytes(std::span(&header, 1)));
  frames_ = header.frames;
  channels_ = header.channels;
  if (header.magic != kMagic || header.framesInverted != ~frames_) file_.damaged();
  if (frames_ < 0 || channels_ < 2 || channels_ > 3) file_.damaged();
  const uint64_t blocks = (static_cast<uint64_t>(frames_) + kBlockFrames - 1) / kBlockFrames;
  if (file_.size() != sizeof(Header) + blocks * channels_ * sizeof(Block)) file_.damaged();
}

void ClipReader::addTo(int first, StereoSpan sound, std::span<float> lead) const {
  const std::array outputs = {sound.left, sound.right, lead};
  const int end = std::min(frames_, first + static_cast<int>(sound.size()));
  std::array<Block, 3> blocks;
  for (int frame = std::max(first, 0); frame < end;) {
    const int within = frame % kBlockFrames;
    const int count = std::min(kBlockFrames - within, end - frame);
    file_.read(sizeof(Header) + uint64_t{sizeof(Block)} * channels_ * (frame / kBlockFrames),
               std::as_writable_bytes(std::span(blocks).first(channels_)));
    for (int channel = 0; channel < channels_ && !outputs[channel].empty(); ++channel) {
      const Block& block = blocks[channel];
      if (block.checksum != checksumOf(block)) file_.damaged();
      float* out = &outputs[channel][frame - first];
      const float scale = block.scale;
      for (int i = 0; i < count; ++i) out[i] += scale * block.samples[within + i];
    }
    frame += count;
  }
}

}  // namespace linnet
