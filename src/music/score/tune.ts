/** A melody that the user brought. It is plain JSON and is stored with a job and a draft. */
import type { Key } from './key';
import type { Note } from './score';
import type { Span } from './time';

export const MAX_TUNE_SEC = 60;
export const MIN_TUNE_NOTES = 4;

/**
 * The beat is the tune's quickest regular pulse, so every `beat` and `beats` is a whole number.
 * The first note is on beat 0, notes never overlap, and a gap is a rest, which marks a phrase.
 */
export type Tune = {
  /** A whole number within `TEMPO`: a quicker pulse is slowed to fit. */
  tempo: number;
  key: Key;
  /** At least `MIN_TUNE_NOTES`, in the octave of the recording, however high a whistle is. */
  notes: Note[];
};

export type TimedNote = Span & { pitchMidi: number };

export type TuneReading = {
  tune: Tune;
  /** The notes as found, timed and pitched as in the recording. */
  heard: TimedNote[];
  /** The notes of `tune`, on the clock. */
  sung: TimedNote[];
};
