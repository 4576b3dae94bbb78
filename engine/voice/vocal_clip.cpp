#include "voice/vocal_clip.h"

#include "core/clip_file.h"

namespace linnet::voice {
namespace {

constexpr double kShortestSec = 0.001;

double seconds(const Json& value, double least = 0) { return value.number(least, kLongestClipSec); }

template <typename Read>
auto readEach(const Json& list, Read read) {
  std::vector<decltype(read(list))> all;
  for (const Json& item : list.items()) all.push_back(read(item));
  return all;
}

template <typename Read>
auto readSome(const Json& list, Read read) {
  if (list.items().empty()) list.reject("a list of at least one");
  return readEach(list, read);
}

Token readToken(const Json& token) {
  return {token["symbol"].string(), token.numberOr("stretch", 1, 0.1, 4),
          token.numberOr("gainDb", 0, 0, 20)};
}

Phrase readPhrase(const Json& json) {
  Phrase phrase;
  phrase.tokens = readSome(json["tokens"], readToken);
  phrase.earliestSec = seconds(json["earliestSec"]);
  const int lastToken = static_cast<int>(phrase.tokens.size()) - 1;
  SungVowel latest{0, 1, false, 0, 0, phrase.earliestSec};
  phrase.vowels = readSome(json["vowels"], [&](const Json& vowel) {
    latest.fromToken = vowel["fromToken"].integer(latest.toToken, lastToken);
    latest.toToken = vowel["toToken"].integer(latest.fromToken + 2, lastToken);
    latest.glides = vowel["glides"].boolean();
    latest.startSec = seconds(vowel["startSec"], latest.endSec);
    latest.lastNoteSec = seconds(vowel["lastNoteSec"], latest.startSec);
    latest.endSec = seconds(vowel["endSec"], latest.lastNoteSec + kShortestSec);
    return latest;
  });
  if (json.has("shadow")) {
    const Json& shadow = json["shadow"];
    const int fromToken = shadow["fromToken"].integer(latest.toToken, lastToken);
    phrase.shadow = {fromToken, shadow["toToken"].integer(fromToken + 2, lastToken),
                     shadow["soundsSec"].number(0, 0.1)};
  }
  phrase.latestSec = seconds(json["latestSec"], latest.endSec);
  return phrase;
}

Breath readBreath(const Json& breath) {
  return {seconds(breath["startSec"]), breath["durSec"].number(0.01, 2),
          breath["gainDb"].number(-80, 0)};
}

Part readPart(const Json& part) {
  double startSec = 0;
  const auto readNote = [&](const Json& note) {
    startSec = seconds(note["startSec"], startSec);
    return Note{startSec,
                seconds(note["durSec"], kShortestSec),
                note["pitchMidi"].number(24, 100),
                note["scoopSemitones"].number(0, 12),
                note["vibratoSemitones"].number(0, 2),
                note["forceDb"].number(-20, 20),
                note["swellDb"].number(0, 12),
                note.numberOr("fallSemitones", 0, 0, 12),
                note.numberOr("fallDb", 0, 0, 20),
                note.numberOr("dipDb", 0, 0, 20)};
  };
  return {part["seed"].seed(),
          readSome(part["notes"], readNote),
          part["vibratoHz"].number(2, 10),
          part["breathiness"].number(0, 1),
          part["formantScale"].number(0.7, 1.4),
          part["presenceDb"].number(-12, 18),
          part["gainDb"].number(-60, 12),
          part["consonantsDb"].number(-60, 12),
          part["pan"].number(-1, 1),
          part["lateSec"].number(0, 0.1)};
}

}  // namespace

VocalClip readVocalClip(const Json& clip) {
  const Json& space = clip["space"];
  return {clip["network"].string(),
          seconds(clip["durSec"], 0.1),
          readSome(clip["phrases"], readPhrase),
          readEach(clip["breaths"], readBreath),
          readPart(clip["lead"]),
          readEach(clip["backing"], readPart),
          {space["reverb"].number(0, 1), space["roomSec"].number(0.2, 8),
           space["echo"].number(0, 1), space["echoSec"].number(0.02, 2)}};
}

}  // namespace linnet::voice
