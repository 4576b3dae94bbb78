/** Bars, beats and the grid that syllables fall on. Lengths are chosen in seconds, so any tempo gets half or double time as it needs. */
import { modulo, roundUp } from '../../arithmetic';
import type { Note, Score } from '../score/score';

export type Metre = Pick<Score, 'tempo' | 'beatsPerBar' | 'swing'>;

/** In beats. */
export type Grid = {
  /** The shortest note. */
  step: number;
  /** How early a phrase may start. */
  pickup: number;
  /** The least room for a phrase's last note and the breath after it. */
  tail: number;
};

const PICKUP_SEC = 0.56;
const SHORTEST_TAIL_SEC = 0.44;

export function toSeconds({ tempo }: Metre, beats: number): number {
  return (beats * 60) / tempo;
}

export function toBeats({ tempo }: Metre, seconds: number): number {
  return (seconds * tempo) / 60;
}

export function barSeconds(metre: Metre): number {
  return toSeconds(metre, metre.beatsPerBar);
}

/** Half a bar of 4/4, or a whole bar of 3/4. */
export function beatsBetweenAccents({ beatsPerBar }: Metre): number {
  return beatsPerBar % 2 ? beatsPerBar : beatsPerBar / 2;
}

const nearestPowerOfTwo = (value: number): number =>
  2 ** Math.round(Math.log2(value));

/** The plain note value, in beats, that lasts about this long. */
export function beatsNear(metre: Metre, seconds: number): number {
  return nearestPowerOfTwo(toBeats(metre, seconds));
}

/** 1, 2, 4 or 8 bars and so on, whichever lasts about this long. */
export function barsNear(metre: Metre, seconds: number): number {
  return Math.max(1, nearestPowerOfTwo(seconds / barSeconds(metre)));
}

export function gridFor(metre: Metre, shortestNoteSec: number): Grid {
  const swungShort = 2 * (1 - metre.swing);
  let step = 1;
  while (toSeconds(metre, step / 2) * swungShort >= shortestNoteSec) {
    step /= 2;
  }
  return {
    step,
    pickup: Math.min(
      beatsNear(metre, PICKUP_SEC),
      Math.floor(metre.beatsPerBar / 2),
    ),
    tail: Math.max(2 * step, roundUp(toBeats(metre, SHORTEST_TAIL_SEC), step)),
  };
}

/** 2 on the downbeat, 1 in the middle of a 4/4 bar, 0 on other beats, and one less for each halving of the beat. */
export function strengthAt({ beatsPerBar }: Metre, beat: number): number {
  const inBar = modulo(beat, beatsPerBar);
  if (Number.isInteger(inBar)) {
    return inBar === 0 ? 2 : inBar === beatsPerBar / 2 ? 1 : 0;
  }
  return inBar % 0.5 === 0 ? -1 : inBar % 0.25 === 0 ? -2 : -3;
}

/** Where a note is heard to belong: one that starts just before a beat and holds over it anticipates that beat. */
export function feltBeat({ beat, beats }: Omit<Note, 'pitchMidi'>): number {
  const next = Math.ceil(beat);
  return next - beat <= 0.5 && beat + beats > next ? next : beat;
}
