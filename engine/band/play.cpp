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

void send(const Track& track, float gain, Samples& bus) {
  if (gain == 0) return;
  bus.resize(std::max(bus.size(), track.left.size()));
  dsp::addScaled(track.left, gain / 2, bus);
  dsp::addScaled(track.right, gain / 2, bus);
}

}  // namespace

Clip play(const Json& clip, const std::filesystem::path& assets) {
  const Pulse pulse{clip["beatSec"].number(0.1, 3),
                    clip["firstBeatSec"].number(-kLatestStartSec, kLatestStartSec)};
  const dsp::Room room{.decaySec = clip["roomSec"].number(0.1, 10)};
  const dsp::Echo echo{.delaySec = kEchoBeats * pulse.beatSec};
  const uint32_t seed = clip["seed"].seed();

  Track sum, track;
  Samples toRoom, toEcho;
  for (const Json& part : clip["parts"].items()) {
    const Channel channel(part["channel"]);
    const auto instrument = makeInstrument(part["instrument"], assets);
    std::vector<Note> notes = readNotes(part["notes"], seed);
    markChokes(notes, *instrument, pulse);

    track.resize(0);
    for (const Note& note : notes) instrument->play(note, track);
    track.resize(track.left.size() + toFrames(kStripTailSec));
    channel.process(track.whole(), pulse);
    const StereoSpan out = sum.at(0, track.left.size());
    dsp::addScaled(track.left, 1, out.left);
    dsp::addScaled(track.right, 1, out.right);
    send(track, channel.reverbSend(), toRoom);
    send(track, channel.echoSend(), toEcho);
  }

  if (!toEcho.empty())
    dsp::addEcho(toEcho, echo, sum.at(0, toEcho.size() + toFrames(echo.tailSec())));
  if (!toRoom.empty())
    dsp::addReverb(toRoom, room, sum.at(0, toRoom.size() + toFrames(room.decaySec)));
  dsp::Biquad::highPass(kRumbleHz).process(sum.whole());
  const size_t fade = std::min<size_t>(toFrames(kStripTailSec), sum.left.size());
  dsp::ramp(std::span(sum.left).last(fade), 1, 0);
  dsp::ramp(std::span(sum.right).last(fade), 1, 0);
  return {std::move(sum.left), std::move(sum.right), {}};
}

}  // namespace linnet::band
