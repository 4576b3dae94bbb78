/** A style's band, as data. docs/styles.md explains the notation. */
import type { Channel, Instrument } from '../arranger/bandClip';

/** From a breakdown, through the first verse, later verses and choruses, to the last chorus. */
export type Energy = 0 | 1 | 2 | 3 | 4;

/**
 * A rhythm that repeats. Spaces part the beats, and each beat is shared evenly by its
 * symbols; `.` rests, `-` holds and `|` marks a bar line. `X`, `x` and `o` strike hard,
 * plainly and softly, and `?` softly now and then. Each role adds symbols of its own.
 */
export type Steps = string;

/** An entry holds from its energy up to the next entry's. A list gives patterns to take in turn. */
export type ByEnergy<Pattern> = Partial<Record<Energy, Pattern | Pattern[]>>;

/** General MIDI keys. */
export const DRUM_KEYS = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  /** On the brush kit only. */
  swirl: 40,
  floorTom: 43,
  hat: 42,
  pedal: 44,
  lowTom: 45,
  openHat: 46,
  highTom: 48,
  crash: 49,
  ride: 51,
  rideBell: 53,
  tambourine: 54,
  cowbell: 56,
  highBongo: 60,
  lowBongo: 61,
  mutedConga: 62,
  highConga: 63,
  lowConga: 64,
  timbale: 65,
  lowTimbale: 66,
  highAgogo: 67,
  lowAgogo: 68,
  cabasa: 69,
  shaker: 70,
  guiro: 73,
  longGuiro: 74,
  claves: 75,
  highBlock: 76,
  lowBlock: 77,
  triangle: 81,
};

export type Drum = keyof typeof DRUM_KEYS;
export type Groove = Partial<Record<Drum, Steps>>;

/** A fill takes the groove's place for as many beats as it is long. */
export type Fills = {
  /** Between phrases. */
  small: readonly Groove[];
  /** Into a bigger section, or into the last chord. */
  big: readonly Groove[];
  /** Struck where a fill lands. */
  landing: readonly Drum[];
};

export type Sound = {
  name: string;
  instrument: Instrument;
  /** The nearest General MIDI program or kit, from 0. */
  program: number;
  /** The lowest and highest MIDI pitch that it can play. */
  range: readonly [number, number];
  /** Its usual treatment, which a player's channel overrides. */
  channel: Partial<Channel>;
};

type Patterned = {
  plays: ByEnergy<Steps>;
  /** `ring` lets notes sound until the chord changes; `tie` holds those that two chords share. */
  touch?: 'ring' | 'tie';
};

/** The MIDI pitch that a part stays near. */
type Pitched = { centre: number };

export type Drummer = {
  role: 'drums';
  plays: ByEnergy<Groove>;
  fills?: Fills;
  /** Rebalances the kit, by striking some drums harder or softer. */
  trimDb?: Partial<Record<Drum, number>>;
};

/**
 * Strikes play the root, and `2`, `3` and `5` to `8` those degrees above it. `a` approaches the
 * next chord within the key, and `c` by a semitone.
 */
export type Bassist = { role: 'bass' } & Patterned & Pitched;

/** Strikes play the chord; `1` to `9` one voice, counted upwards and on into the next octave. */
export type Keyboardist = {
  role: 'keys';
  voicing: Voicing;
  /** Single voices are doubled an octave up. */
  inOctaves?: boolean;
} & Patterned &
  Pitched;
export type Voicing = 'triad' | 'close' | 'open';

/**
 * Strikes strum down, `U` and `u` up; `m` is palm-muted. The thumb plays `B`, the bass, and
 * `b`, its alternate; the fingers pluck `P` together or one string, from `1` at the top.
 */
export type Guitarist = { role: 'guitar'; grip: Grip } & Patterned;
export type Grip = 'open' | 'high' | 'power';

/** Plays the sections' instrumental tunes, or short answers in the singer's rests. */
export type Soloist = { role: 'tune' | 'answers' } & Pitched;

/** One swelling note into each bigger section. */
export type Riser = { role: 'riser' } & Pitched;

export type Player = {
  sound: Sound;
  /** Tells apart two players of one sound. */
  name?: string;
  channel: Channel;
} & (Drummer | Bassist | Keyboardist | Guitarist | Soloist | Riser);

export type Band = {
  /** The room's decay time. */
  roomSec: number;
  /** Where the off-sixteenth falls within its eighth, when not halfway. */
  lilt?: number;
  /** Whether it opens and closes quietly even in a lively mood. */
  isGentle?: boolean;
  /** Who plays the first bars of a lively intro, with the tune. Without it, everyone does. */
  openers?: readonly Player['role'][];
  /** A rhythm that the whole band strikes together, on its way into the last chord. */
  tag?: Steps;
  /** The small band, which every quality has. Whoever plays the tune belongs here. */
  core: readonly Player[];
  /** The rest, most wanted first: a sparse mood saves the later ones for the song's peak. */
  extras: readonly Player[];
};
