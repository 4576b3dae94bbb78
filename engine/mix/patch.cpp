#include "mix/patch.h"

#include "codec/flac_decoder.h"
#include "core/clip_file.h"
#include "dsp/vectors.h"

namespace linnet::mix {
namespace {

constexpr float kFadeInSec = 0.04f, kFadeOutSec = 0.4f;
constexpr float kFullScale = 32768;

int readFrame(const Json& seconds) {
  return toFrames(seconds.number(-kLongestClipSec, kLongestClipSec));
}

}  // namespace

Patch::Patch(const Json& json, const std::filesystem::path& home, int songFrames)
    : first_(readFrame(json["startSec"])),
      end_(readFrame(json["endSec"])),
      songFrames_(songFrames),
      earlier_{pathInside(home, json["song"].string())} {
  if (!json.has("stems")) return;
  for (const char* name : kStemNames) {
    earlier_.push_back(pathInside(home, json["stems"][name].string()));
  }
}

bool Patch::touches(int stretch) const {
  return first_ < (stretch + 1) * codec::kFlacRunFrames && end_ > stretch * codec::kFlacRunFrames;
}

Track Patch::read(size_t file, int stretch) const {
  const int first = stretch * codec::kFlacRunFrames;
  const size_t frames = std::min(codec::kFlacRunFrames, songFrames_ - first);
  std::vector<int16_t> pcm(2 * frames);
  if (!codec::readFlacStretch(earlier_[file], songFrames_, first, pcm)) {
    InputFile(earlier_[file]).damaged();
  }

  Track sound;
  sound.resize(frames);
  for (size_t i = 0; i < frames; ++i) {
    sound.left[i] = pcm[2 * i] / kFullScale;
    sound.right[i] = pcm[2 * i + 1] / kFullScale;
  }
  return sound;
}

void Patch::lay(const codec::FlacRun& fresh, int stretch, Track& sound) const {
  const int offset = stretch * codec::kFlacRunFrames;
  const int end = std::min(end_, offset + static_cast<int>(sound.left.size()));
  for (int frame = std::max(first_, offset); frame < end; ++frame) {
    const float share = dsp::ease(std::min({1.0f, (frame - first_) / (kFadeInSec * kSampleRate),
                                            (end_ - frame) / (kFadeOutSec * kSampleRate)}));
    const size_t i = frame - offset;
    sound.left[i] += share * (fresh.pcm[2 * i] / kFullScale - sound.left[i]);
    sound.right[i] += share * (fresh.pcm[2 * i + 1] / kFullScale - sound.right[i]);
  }
}

}  // namespace linnet::mix
