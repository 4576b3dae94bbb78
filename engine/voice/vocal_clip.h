// One sung line, checked and typed. src/music/singer/vocalClip.ts explains each field.
#pragma once

#include <optional>
#include <string>
#include <vector>

#include "core/json.h"

namespace linnet::voice {

struct Token {
  std::string symbol;
  double stretch = 1, gainDb = 0;
};

struct SungVowel {
  int fromToken, toToken;
  bool glides;
  double startSec, lastNoteSec, endSec;
};

struct ShadowVowel {
  int fromToken, toToken;
  double soundsSec;
};

struct Phrase {
  std::vector<Token> tokens;
  std::vector<SungVowel> vowels;
  std::optional<ShadowVowel> shadow;
  double earliestSec, latestSec;
};

struct Breath {
  double startSec, durSec, gainDb;
};

struct Note {
  double startSec, durSec, pitchMidi, scoopSemitones, vibratoSemitones, forceDb, swellDb;
  double fallSemitones = 0, fallDb = 0, dipDb = 0;

  double endSec() const { return startSec + durSec; }
};

struct Part {
  uint32_t seed;
  std::vector<Note> notes;
  double vibratoHz, breathiness, formantScale, presenceDb, gainDb, consonantsDb, pan, lateSec;
};

struct Space {
  double reverb, roomSec, echo, echoSec;
};

struct VocalClip {
  std::string network;
  double durSec;
  std::vector<Phrase> phrases;
  std::vector<Breath> breaths;
  Part lead;
  std::vector<Part> backing;
  Space space;
};

VocalClip readVocalClip(const Json& clip);

}  // namespace linnet::voice
