/**
 * The Score: the one source of truth for a song. It is plain JSON and is stored with the
 * song, so a change to these types needs a migration.
 *
 * Positions and lengths are in beats from the song's start, unswung; `secondsAt` times them.
 */
import type { Key } from './key';
import type { Proposal, SectionKind } from './proposal';

/** Sounds are in the voices' alphabet, one symbol per phone. */
export type Syllable = {
  /** The letters of the word that this syllable covers. */
  text: string;
  onset: string;
  vowel: string;
  coda: string;
  stressed: boolean;
};

export type Word = {
  /** `line.text.slice(from, to)`, without the punctuation around it. */
  text: string;
  from: number;
  to: number;
  syllables: Syllable[];
  /** The spelling that the syllables' sounds were read from, where the user gave one. */
  soundsLike?: string;
};

export type Note = { beat: number; beats: number; pitchMidi: number };

/** Neighbouring notes with the same word and syllable are a melisma. */
export type SungNote = Note & { wordIndex: number; syllableIndex: number };

/** A line with nothing to sing, such as a row of stars, has no words and no notes. */
export type Line = {
  text: string;
  words: Word[];
  notes: SungNote[];
  /** Rap: the notes give the rhythm, and their pitches only the rise and fall of speech. */
  spoken?: boolean;
};

/** `symbol` is a chord name that `tonal` reads: "Am7", "G/B". */
export type Chord = { beat: number; beats: number; symbol: string };

/**
 * Sections start on bar lines and follow each other with no gap; the last stops on the song's
 * last whole beat. A line may start on a pickup before its section.
 */
export type Section = {
  kind: SectionKind;
  beat: number;
  beats: number;
  lines: Line[];
  /** The melody that an instrument plays where nobody sings. */
  tune: Note[];
};

export type Score = Omit<Proposal, 'key' | 'passages'> & {
  seed: number;
  key: Key;
  beatsPerBar: number;
  /** Where the off-beat falls within its beat: 0.5 is straight, 0.67 a full swing. */
  swing: number;
  sections: Section[];
  /** They cover the sections. The last is the closing tonic: struck once, it rings out by `durationSec`. */
  chords: Chord[];
  /** Only on an instrumental: its sections as they were sung. See instrumental.ts. */
  asSung?: Section[];
};
