/** What the singer hands the engine: one sung line. Times are seconds from the clip's own start. */

/** One symbol of the voices' alphabet. A consonant is sung `stretch` times as long as it is spoken, and `gainDb` louder. */
export type Token = { symbol: string; stretch?: number; gainDb?: number };

/** A vowel sounds from `startSec`; the consonants after it take the time just before `endSec`. */
export type SungVowel = {
  /** Its stress mark, and the token after its last. */
  fromToken: number;
  toToken: number;
  /** A diphthong is held on its first part. */
  glides: boolean;
  startSec: number;
  /** When its last note starts, which is later only in a melisma. */
  lastNoteSec: number;
  endSec: number;
};

/** A vowel that is read only so that a closing stop is released into it. The phrase fades out `soundsSec` after its start. */
export type ShadowVowel = {
  fromToken: number;
  toToken: number;
  soundsSec: number;
};

/** Words that the network reads in one pass. Phrases are in order and never overlap. */
export type Phrase = {
  tokens: Token[];
  vowels: SungVowel[];
  shadow?: ShadowVowel;
  /** The opening and closing consonants stay within these. */
  earliestSec: number;
  latestSec: number;
};

export type Breath = { startSec: number; durSec: number; gainDb: number };

export type VocalNote = {
  startSec: number;
  durSec: number;
  pitchMidi: number;
  /** How far below its pitch the note starts. */
  scoopSemitones: number;
  /** The depth that the vibrato grows to. */
  vibratoSemitones: number;
  /** Effort: a stronger note is louder and brighter. */
  forceDb: number;
  /** How much the note grows towards its middle. */
  swellDb: number;
  /** Speech holds nothing: how far its pitch and its force sink over the note. */
  fallSemitones?: number;
  fallDb?: number;
  /** With no new sound or pitch to mark its start, the voice dips this far just before it. */
  dipDb?: number;
};

/** One singer's take of the line. */
export type VocalPart = {
  seed: number;
  notes: VocalNote[];
  vibratoHz: number;
  /** From 0 to 1. */
  breathiness: number;
  formantScale: number;
  presenceDb: number;
  gainDb: number;
  /** Backing singers soften their consonants, so that the lead's stay crisp. */
  consonantsDb: number;
  /** From -1, left, to 1, right. */
  pan: number;
  lateSec: number;
};

export type VocalClip = {
  /** As `Voice.network`. */
  network: string;
  /** The clip's length, reverberation included. */
  durSec: number;
  phrases: Phrase[];
  breaths: Breath[];
  lead: VocalPart;
  backing: VocalPart[];
  /** Sends run from 0 to 1. `roomSec` is the room's decay time. */
  space: { reverb: number; roomSec: number; echo: number; echoSec: number };
};
