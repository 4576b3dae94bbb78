// Turns a speaker's balance into a singer's: steady, even vowels and firm consonants.
#pragma once

#include "voice/landmarks.h"

namespace linnet::voice {

/** The level of a vowel sung with no force, in dB from full scale. */
inline constexpr float kVowelDb = -20;

void articulate(Chant& chant, const Phrase& phrase, const Landmarks& marks);

}  // namespace linnet::voice
