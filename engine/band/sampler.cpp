#include "band/sampler.h"

#include <stdexcept>

#include "band/sampler_voice.h"

namespace linnet::band {
namespace {

/** The parameters that determine a playhead's output, pitch modulation aside. */
struct Source {
  const Recording* recording;
  std::optional<Range> loop;
  int startFrame;
  double speed;

  bool operator==(const Source&) const = default;
};

/** Voices that share one playhead. A piano layers each recording twice, through two filters. */
struct VoiceGroup {
  Source source;
  std::vector<SamplerVoice> voices;
};

Source getSource(const Recording& recording, const Zone& zone, const Settings& settings,
                 float pitchMidi) {
  const double pitchRatio = std::exp2((zone.cents + zone.centsPerKey * pitchMidi) / 1200.0);
  return {&recording, zone.loop,
          std::clamp(dsp::nearest(settings[kStartFrame]), 0, recording.frames),
          pitchRatio * recording.rate / kSampleRate};
}

void addVoice(std::vector<VoiceGroup>& groups, const Source& source, const SamplerVoice& voice) {
  for (VoiceGroup& group : groups) {
    if (group.source == source && !voice.modulatesPitch() && !group.voices[0].modulatesPitch()) {
      return group.voices.push_back(voice);
    }
  }
  groups.push_back({source, {voice}});
}

void renderGroup(VoiceGroup& group, Bank& bank, Track& track) {
  auto& [source, voices] = group;
  Playhead playhead(bank, *source.recording, source.loop, source.startFrame);
  Playhead::Block block;
  while (!voices.empty()) {
    // A voice that modulates its pitch is alone in its group.
    float pitchRatio = 1;
    for (SamplerVoice& voice : voices) pitchRatio = voice.advanceModulators();
    const bool isLastBlock = !playhead.read(source.speed * pitchRatio, block);
    for (SamplerVoice& voice : voices) voice.addBlock(block, isLastBlock, track);
    std::erase_if(voices, [](const SamplerVoice& voice) { return voice.isFinished(); });
  }
}

}  // namespace

Sampler::Sampler(std::shared_ptr<Bank> bank, Kind kind, int program)
    : bank_(std::move(bank)),
      kind_(kind),
      preset_(bank_->preset((kind == Kind::kKit ? "kit-" : "sampled-") + std::to_string(program))) {
}

int Sampler::chokeGroup(int key) const {
  if (kind_ != Kind::kKit) return 0;
  for (const Zone& zone : preset_.zones()) {
    if (zone.keys.holds(key)) return zone.chokeGroup;
  }
  return 0;
}

void Sampler::play(const Note& note, Track& track) {
  const int key = preset_.nearestKey(note.key());
  if (kind_ == Kind::kKit && key != note.key()) {
    throw std::invalid_argument("Bad request: the kit has no key " + std::to_string(note.key()));
  }
  const int velocity = std::max(1, dsp::nearest(note.velocity * 127));
  std::vector<VoiceGroup> groups;
  for (const Zone& zone : preset_.zones()) {
    if (!zone.keys.holds(key) || !zone.velocities.holds(velocity)) continue;
    const Settings settings = preset_.settings(zone, key, velocity);
    addVoice(groups, getSource(preset_.recording(zone), zone, settings, note.pitchMidi),
             SamplerVoice(settings, note, preset_.gain()));
  }
  for (VoiceGroup& group : groups) renderGroup(group, *bank_, track);
}

}  // namespace linnet::band
