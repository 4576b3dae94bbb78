/** A Score as it is written down, bar by bar. The engraving and the ABC both start from this. */
import type { Key } from '../../music/score/key';
import type { SectionKind } from '../../music/score/proposal';

/** Lengths are in beats, and the beat is a quarter note. */
export const WHOLE = 4;

/** `step` counts letters from C0, so middle C is 28. `alter` is its sharps, or its flats if negative. */
export type Pitch = { pitchMidi: number; step: number; alter: number };

/** Every note that a syllable is held over shares its one Lyric. */
export type Lyric = {
  text: string;
  /** Where its first and its last written notes start. */
  beat: number;
  lastBeat: number;
  /** Its word goes on, in a script that hyphenates. */
  hyphen: boolean;
  /** The whole word, on its first syllable. */
  word?: string;
};

/** A cue is what an instrument plays while the singer rests. */
export type Manner = 'pitched' | 'spoken' | 'cue';

export type WrittenNote = Pitch & {
  manner: Manner;
  accidental: boolean;
  tiedFrom: boolean;
  tiedTo: boolean;
  lyric?: Lyric;
  /** Notes under one slur, or on one beam, have the same number. */
  slur?: number;
  beam?: number;
};

/** `plain` is its length without the dot. */
export type Value = { beat: number; beats: number; plain: number };

/** A rest has no note. */
export type Entry = Value & { note?: WrittenNote };

/** `root` and `bass` are note names, such as "Bb". */
export type ChordSymbol = {
  beat: number;
  root: string;
  quality: string;
  bass?: string;
};

/** An interlude is a bridge with no words. */
export type SectionMark = { kind: SectionKind | 'interlude'; number?: number };

export type Bar = {
  number: number;
  beat: number;
  /** More than one for a multi-bar rest. */
  count: number;
  opens?: SectionMark;
  entries: Entry[];
  chords: ChordSymbol[];
};

/** `fifths` is the signature's sharps, or its flats if negative. */
export type WrittenKey = Key & { fifths: number };

export type Sheet = {
  key: WrittenKey;
  /** It is written an octave above its sound, with an 8 under the clef. */
  octaveClef: boolean;
  beatsPerBar: number;
  tempo: number;
  swing?: 'light' | 'full';
  bars: Bar[];
};

export function isSilent({ entries }: Bar): boolean {
  return entries.every(({ note }) => !note);
}

/** The syllable that starts on an entry. */
export function lyricOn({ beat, note }: Entry): Lyric | undefined {
  return note?.lyric?.beat === beat ? note.lyric : undefined;
}
