/** What the engine hears in a recording of one voice. */
import type { Span } from '../score/time';

export const LISTENING_RATE_HZ = 16_000;
export const FRAMES_PER_SEC = 100;

/** A value for each frame. Frame 0 is centred on the first sample. */
export type PitchTrack = {
  /** In MIDI semitones, with fractions; 0 where nothing has a pitch. */
  pitches: number[];
  levelsDb: number[];
  /** The level of the overtones, which falls at an "l" or an "n" though the voice carries on. */
  vowelsDb: number[];
};

/** The frames from `from` up to, but without, `to`. */
export type Frames = { from: number; to: number };

export function framesIn(seconds: number): number {
  return Math.round(seconds * FRAMES_PER_SEC);
}

export function spanOfFrames({ from, to }: Frames): Span {
  return {
    startSec: from / FRAMES_PER_SEC,
    durSec: (to - from) / FRAMES_PER_SEC,
  };
}

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}
