/** Tunes are thought in degrees of the scale, counted from a home tonic; a chord from outside the key bends the scale to itself. */
import { Chord as Chords, Note as Notes } from 'tonal';
import { cheapest, clamp, modulo } from '../../arithmetic';
import type { Key, Mode } from '../score/key';
import type { Role } from './parts';

export type Range = { low: number; high: number };

/** Where a song lies in a voice. All are MIDI pitches. */
export type Tessitura = Range & {
  mode: Mode;
  /** The tonic that the chorus closes on: degree 0. */
  home: number;
  centres: Record<Role, number>;
};

/** Semitones above the tonic: a chord's notes, and the seven degrees as they are sung over it. */
export type ChordScale = { tones: number[]; scale: number[] };

export const DEGREES_PER_OCTAVE = 7;

export const SCALES: Record<Mode, number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
};

export const PENTATONIC: Record<Mode, number[]> = {
  major: [0, 2, 4, 7, 9],
  minor: [0, 3, 5, 7, 10],
};

/** In semitones. */
const CHORUS_ABOVE_MIDDLE = 2;
const CHORUS_ABOVE_HOME = { min: -0.5, usual: 2.5, max: 5.5 };
const CHORUS_ABOVE_VERSE = { usual: 4.5, narrow: 3 };
const HEADROOM = 4;

/** Picks the octave and the registers that keep any key comfortable. `lift` is the mood's, in semitones. */
export function placeInVoice(
  key: Key,
  { low, high }: Range,
  lift: number,
  narrow: boolean,
): Tessitura {
  const wanted = (low + high) / 2 + CHORUS_ABOVE_MIDDLE + lift;
  const tonics = [];
  for (
    let pitch = low + modulo(Notes.chroma(key.tonic) - low, 12);
    pitch <= high - HEADROOM;
    pitch += 12
  ) {
    tonics.push(pitch);
  }
  const home = cheapest(
    tonics,
    tonic =>
      Math.abs(tonic + CHORUS_ABOVE_HOME.usual - wanted) +
      (tonic < low + HEADROOM - 1 ? 12 : 0),
  );
  const chorus = Math.min(
    high - HEADROOM - 1,
    clamp(wanted, home + CHORUS_ABOVE_HOME.min, home + CHORUS_ABOVE_HOME.max),
  );
  const verse = Math.max(
    low + HEADROOM,
    chorus - CHORUS_ABOVE_VERSE[narrow ? 'narrow' : 'usual'],
  );
  return {
    low,
    high,
    mode: key.mode,
    home,
    centres: { verse, chorus, bridge: chorus - 1 },
  };
}

export function chordScale(
  { home, mode }: Tessitura,
  symbol: string,
): ChordScale {
  const { notes, tonic: root } = Chords.get(symbol);
  const above = (note: string): number => modulo(Notes.chroma(note) - home, 12);
  const tones = notes.map(above);
  const scale = [...SCALES[mode]];
  for (const tone of tones.filter(each => !scale.includes(each))) {
    // A major third is a raised degree, like the leading note in minor. Other strangers are lowered ones.
    const isRaised = modulo(tone - above(root!), 12) === 4;
    const replaced = (
      isRaised ? [tone - 1, tone + 1] : [tone + 1, tone - 1]
    ).find(
      neighbour => scale.includes(neighbour) && !tones.includes(neighbour),
    );
    if (replaced !== undefined) {
      scale[scale.indexOf(replaced)] = tone;
    }
  }
  return { tones, scale };
}

export function pitchOf(
  { home }: Tessitura,
  scale: readonly number[],
  degree: number,
): number {
  return (
    home +
    12 * Math.floor(degree / DEGREES_PER_OCTAVE) +
    scale[modulo(degree, DEGREES_PER_OCTAVE)]
  );
}

/** Not rounded. */
export function degreeOf({ home }: Tessitura, pitch: number): number {
  return ((pitch - home) * DEGREES_PER_OCTAVE) / 12;
}

/** A pitch between two degrees counts as the lower one, raised. */
export function nearestDegree(
  { home, mode }: Tessitura,
  pitch: number,
): number {
  const tone = modulo(pitch - home, 12);
  return (
    Math.floor((pitch - home) / 12) * DEGREES_PER_OCTAVE +
    SCALES[mode].filter(each => each <= tone).length -
    1
  );
}
