#include "voice/sing.h"

#include "core/clip_file.h"
#include "voice/chain.h"
#include "voice/take.h"

namespace linnet::voice {

void sing(const Json& clip, const std::filesystem::path& assets, const std::filesystem::path& out) {
  const VocalClip line = readVocalClip(clip);
  const auto network = Network::load(pathInside(assets / "voices", line.network + ".safetensors"));
  std::vector<PreparedPhrase> phrases;
  for (const Phrase& phrase : line.phrases) phrases.push_back(prepare(*network, phrase));

  const size_t frames = toFrames(line.durSec);
  Clip sound{Samples(frames), Samples(frames), singTake(phrases, line.lead)};
  const StereoSpan stage{sound.left, sound.right};
  applyChannelStrip(sound.lead);
  addBreaths(line.breaths, line.lead, sound.lead);
  place(sound.lead, line.lead, stage);
  for (const Part& part : line.backing) {
    Samples take = singTake(phrases, part);
    applyChannelStrip(take);
    place(take, part, stage);
  }
  addSpace(line.space, stage);
  sound.lead.resize(frames);
  writeClip(out, sound);
}

}  // namespace linnet::voice
