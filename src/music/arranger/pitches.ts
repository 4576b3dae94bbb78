/** Moving between pitch classes and MIDI pitches. */
import { modulo } from '../../arithmetic';

export const OCTAVE = 12;

export function classOf(pitch: number): number {
  return modulo(pitch, OCTAVE);
}

/** `pitch` in the octave that is nearest to `target`. */
export function nearest(pitch: number, target: number): number {
  return pitch + OCTAVE * Math.round((target - pitch) / OCTAVE);
}

/** `pitch` in the first octave that is at or above `floor`. */
export function atOrAbove(pitch: number, floor: number): number {
  return floor + classOf(pitch - floor);
}

/** Moves a pitch by as few octaves as bring it into a range. */
export function foldInto(
  pitch: number,
  [low, high]: readonly [number, number],
): number {
  if (pitch > high) {
    return high - classOf(high - pitch);
  }
  return pitch < low ? atOrAbove(pitch, low) : pitch;
}

/** Counts up through rising pitches from 0, and on into the octaves above. */
export function climb(pitches: readonly number[], rung: number): number {
  return (
    pitches[rung % pitches.length] + OCTAVE * Math.floor(rung / pitches.length)
  );
}

/** One of each pitch class, rising from `floor`. */
export function stackFrom(classes: readonly number[], floor: number): number[] {
  return classes.map(tone => atOrAbove(tone, floor)).sort((a, b) => a - b);
}
