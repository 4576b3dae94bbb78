/** A style is data: what the composer, the singer and the arranger each need to know of it. */
import type { Mode } from '../score/key';
import type { Band } from './band';

/**
 * One string per bar, in Roman numerals counted on the tonic's major scale in both modes, as
 * `tonal` reads them: "I", "VIm7", "bVII". Chords that share a bar are joined by a space.
 */
export type Progression = readonly string[];

export type Harmony = {
  verse: readonly Progression[];
  chorus: readonly Progression[];
  bridge: readonly Progression[];
  /** The two chords that close a chorus and the song; the second is the tonic. */
  cadence: readonly [string, string];
};

/** Amounts run from 0 to 1. */
export type MelodyManner = {
  /** How often a stressed syllable anticipates its beat. */
  syncopation: number;
  /** The pace that suits the style, in syllables a second while a line is being sung. */
  pace: number;
  /** How firmly the tune keeps to the pentatonic scale. */
  pentatonic: number;
  /** How often a held syllable moves over several notes. Without it, the singer's `scoop` decides. */
  melisma?: number;
  /** The verses are rhythmic speech; the chorus is still sung. */
  rap?: boolean;
};

/** Amounts run from 0 to 1. */
export type VocalManner = {
  register: 'higher' | 'lower';
  vibrato: number;
  scoop: number;
  breathiness: number;
  reverb: number;
  echo: number;
};

export type Style = {
  id: string;
  name: string;
  /** A few words for someone who doesn't know the name. */
  about: string;
  /**
   * Other words that people use for it, for search and for reading a sentence. A name or keyword
   * with an ordinary meaning too belongs among the `everydayWords` of the writing's cues.
   */
  keywords: readonly string[];
  tempo: { min: number; max: number };
  beatsPerBar: 3 | 4;
  /** As `Score.swing`. */
  swing: number;
  harmony: Record<Mode, Harmony>;
  melody: MelodyManner;
  vocal: VocalManner;
  band: Band;
};
