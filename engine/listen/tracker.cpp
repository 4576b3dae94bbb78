#include "listen/tracker.h"

#include <algorithm>

#include "dsp/biquad.h"
#include "dsp/vectors.h"
#include "listen/path.h"

namespace linnet::listen {
namespace {

constexpr int kHop = kRateHz / kFramesPerSec;
constexpr int kMargin = PeriodFinder::kWindow / 2;
constexpr int kLevelWindow = 3 * kHop;
constexpr double kRumbleHz = 70;
constexpr double kVowelHz = 600;
constexpr float kSilenceDb = -100;

/** The quietest frames are the room, if they lie well under the loud ones. */
constexpr double kQuietShare = 0.06;
constexpr double kLoudShare = 0.05;
constexpr float kRoomUnderLoudDb = 5;

/** A frame has a pitch if a candidate is this strong; a faint frame must be stronger still. */
constexpr float kVoicedStrength = 0.45f;
constexpr float kFaintUnderLoudDb = 26;
constexpr float kFaintOverRoomDb = 4;
constexpr float kStrengthPerFaintDb = 0.05f;
constexpr float kStrengthPerRoomDb = 0.15f;

constexpr float kCostPerOctaveJump = 0.7f;
constexpr float kCostOfVoicingChange = 0.25f;

void highPass(Samples& sound, double hz) {
  dsp::Biquad::highPass(hz * kSampleRate / kRateHz).process(sound);
}

std::span<const float> around(const Samples& padded, size_t frame, int length) {
  return std::span(padded).subspan(kMargin + frame * kHop - length / 2, length);
}

std::vector<float> levels(const Samples& padded, size_t frames) {
  std::vector<float> db(frames);
  for (size_t frame = 0; frame < frames; ++frame) {
    const float power = dsp::meanSquare(around(padded, frame, kLevelWindow));
    db[frame] = std::max(kSilenceDb, 10 * std::log10(power));
  }
  return db;
}

/** Digital silence, such as an encoder's padding, says nothing about the room. */
std::pair<float, float> roomAndLoudDb(std::vector<float> db) {
  std::erase(db, kSilenceDb);
  if (db.empty()) return {kSilenceDb, kSilenceDb};
  std::ranges::sort(db);
  const float quiet = db[db.size() * kQuietShare], loud = db[db.size() * (1 - kLoudShare)];
  return {loud - quiet >= kRoomUnderLoudDb ? quiet : kSilenceDb, loud};
}

float costOfMove(float from, float to) {
  if (from == 0 || to == 0) return from == to ? 0 : kCostOfVoicingChange;
  return kCostPerOctaveJump * std::abs(to - from) / 12;
}

}  // namespace

PitchTrack trackPitch(Samples sound) {
  const size_t count = sound.size() / kHop;
  highPass(sound, kRumbleHz);
  sound.insert(sound.begin(), kMargin, 0);
  sound.insert(sound.end(), kMargin, 0);

  PitchTrack track;
  track.levelsDb = levels(sound, count);
  const auto [roomDb, loudDb] = roomAndLoudDb(track.levelsDb);

  PeriodFinder finder;
  std::vector<std::span<const float>> room;
  for (size_t frame = 0; frame < count; ++frame) {
    const float db = track.levelsDb[frame];
    if (db > kSilenceDb && db <= roomDb) room.push_back(around(sound, frame, finder.kWindow));
  }
  finder.ignore(room);

  std::vector<std::vector<Candidate>> frames(count);
  for (size_t frame = 0; frame < count; ++frame) {
    const float db = track.levelsDb[frame];
    const float faintness = std::max({0.0f, kStrengthPerFaintDb * (loudDb - kFaintUnderLoudDb - db),
                                      kStrengthPerRoomDb * (roomDb + kFaintOverRoomDb - db)});
    const float needed = kVoicedStrength + faintness;
    if (needed < 1) frames[frame] = finder.candidates(around(sound, frame, finder.kWindow));
    frames[frame].push_back({0, needed});
  }
  track.pitches = strongestPath(frames, costOfMove);

  highPass(sound, kVowelHz);
  track.vowelsDb = levels(sound, count);
  return track;
}

}  // namespace linnet::listen
