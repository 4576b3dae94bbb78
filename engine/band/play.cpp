#include "band/play.h"

#include "band/channel.h"
#include "band/drum_machine.h"
#include "band/sampler.h"
#include "band/synth.h"
#include "dsp/biquad.h"
#include "dsp/echo.h"
#include "dsp/reverb.h"
#include "dsp/vectors.h"

namespace linnet::band {
namespace {

constexpr double kLatestStartSec = 120, kLongestNoteSec = 60, kShortestNoteSec = 0.005;
/** Time for a strip's filters and chorus to empty. */
constexpr double kStripTailSec = 0.08;
constexpr double kEchoBeats = 0.75;
constexpr double kRumbleHz = 24;
/** The note that would choke a drum may lie in the next clip, so none rings for longer than this.
 */
constexpr double kLongestOpenBeats = 1;
/** Covers a typical clip with its tails, so that its buffers are never reallocated. */
constexpr double kReservedSec = 26;
/** A stereo chunk of this length stays in the L1 cache while it is added to each bus. */
constexpr size_t kChunkFrames = 1024;

std::unique_ptr<Instrument> makeInstrument(const Json& json, const std::filesystem::path& assets) {
  enum { kSampled, kKit, kSynth, kDrumMachine };
  const int kind = json["kind"].choice({"sampled", "kit", "synth", "drumMachine"});
  if (kind == kSynth) return std::make_unique<Synth>(json["patch"]);
  if (kind == kDrumMachine) {
    return std::make_unique<DrumMachine>(DrumModel(json["model"].choice({"deep", "punchy"})));
  }
  return std::make_unique<Sampler>(Bank::open(assets / "instruments"),
                                   kind == kKit ? Sampler::Kind::kKit : Sampler::Kind::kPitched,
                                   json["program"].integer(0, 127));
}

std::vector<Note> readNotes(const Json& json, uint32_t clipSeed) {
  std::vector<Note> notes;
  for (const Json& note : json.items()) {
    notes.push_back(
        {toFrames(note["startSec"].number(0, kLatestStartSec)),
         toFrames(std::max(note["durSec"].number(0, kLongestNoteSec), kShortestNoteSec)),
         static_cast<float>(note["pitchMidi"].number(0, 127)),
         static_cast<float>(note["velocity"].number(0, 1))});
  }
  // Each note seeds itself, so that adding one changes the sound of no other.
  for (Note& note : notes) {
    note.seed = dsp::Noise(clipSeed + 128 * note.startFrame + note.key()).bits();
  }
  std::stable_sort(notes.begin(), notes.end(),
                   [](const Note& a, const Note& b) { return a.startFrame < b.startFrame; });
  return notes;
}

void markChokes(std::vector<Note>& notes, const Instrument& instrument, const Pulse& pulse) {
  std::map<int, Note*> ringing;
  for (Note& note : notes) {
    const int group = instrument.chokeGroup(note.key());
    if (group == 0) continue;
    note.chokeFrames = std::max(note.heldFrames, toFrames(kLongestOpenBeats * pulse.beatSec));
    Note*& before = ringing[group];
    if (before && before->startFrame < note.startFrame) {
      before->chokeFrames = std::min(before->chokeFrames, note.startFrame - before->startFrame);
    }
    before = &note;
  }
}

/** The sum of the parts, and their mono sends to the two effects. */
struct Buses {
  Track dry;
  Samples reverbSend, echoSend;
};

void addSend(StereoSpan chunk, size_t startFrame, float gain, Samples& bus) {
  if (gain == 0) return;
  bus.resize(std::max(bus.size(), startFrame + chunk.size()));
  dsp::addScaled(chunk.left, gain / 2, std::span(bus).subspan(startFrame));
  dsp::addScaled(chunk.right, gain / 2, std::span(bus).subspan(startFrame));
}

void addToBuses(StereoSpan part, const Channel& channel, Buses& buses) {
  for (size_t frame = 0; frame < part.size(); frame += kChunkFrames) {
    const StereoSpan chunk = part.subspan(frame, std::min(kChunkFrames, part.size() - frame));
    const StereoSpan dry = buses.dry.at(frame, chunk.size());
    dsp::addScaled(chunk.left, 1, dry.left);
    dsp::addScaled(chunk.right, 1, dry.right);
    addSend(chunk, frame, channel.reverbSend(), buses.reverbSend);
    addSend(chunk, frame, channel.echoSend(), buses.echoSend);
  }
}

Buses renderParts(const Json& clip, const Pulse& pulse, const std::filesystem::path& assets) {
  const uint32_t seed = clip["seed"].seed();
  Buses buses;
  Track track;
  for (Samples* buffer : {&buses.dry.left, &buses.dry.right, &buses.reverbSend, &buses.echoSend,
                          &track.left, &track.right}) {
    buffer->reserve(toFrames(kReservedSec));
  }
  for (const Json& part : clip["parts"].items()) {
    const Channel channel(part["channel"]);
    const auto instrument = makeInstrument(part["instrument"], assets);
    std::vector<Note> notes = readNotes(part["notes"], seed);
    markChokes(notes, *instrument, pulse);

    track.resize(0);
    for (const Note& note : notes) instrument->play(note, track);
    track.resize(track.left.size() + toFrames(kStripTailSec));
    channel.process(track.whole(), pulse);
    addToBuses(track.whole(), channel, buses);
  }
  return buses;
}

}  // namespace

Clip play(const Json& clip, const std::filesystem::path& assets) {
  const Pulse pulse{clip["beatSec"].number(0.1, 3),
                    clip["firstBeatSec"].number(-kLatestStartSec, kLatestStartSec)};
  const dsp::Room room{.decaySec = clip["roomSec"].number(0.1, 10)};
  const dsp::Echo echo{.delaySec = kEchoBeats * pulse.beatSec};

  auto [output, reverbSend, echoSend] = renderParts(clip, pulse, assets);
  if (!echoSend.empty()) {
    dsp::addEcho(echoSend, echo, output.at(0, echoSend.size() + toFrames(echo.tailSec())));
  }
  if (!reverbSend.empty()) {
    dsp::addReverb(reverbSend, room, output.at(0, reverbSend.size() + toFrames(room.decaySec)));
  }
  dsp::Biquad::highPass(kRumbleHz).process(output.whole());
  const size_t fadeFrames = std::min<size_t>(toFrames(kStripTailSec), output.left.size());
  dsp::ramp(std::span(output.left).last(fadeFrames), 1, 0);
  dsp::ramp(std::span(output.right).last(fadeFrames), 1, 0);
  return {std::move(output.left), std::move(output.right), {}};
}

}  // namespace linnet::band
