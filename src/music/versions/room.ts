/** How many syllables a line's melody can take, and where they may start. */
import { sum } from '../../arithmetic';
import { gridFor, toSeconds, type Metre } from '../composer/metre';
import type { Note, Score } from '../score/score';

const SHORTEST_NOTE_SEC = 0.12;
/** A whole line sung faster than this is a gabble. */
const MOST_SYLLABLES_PER_SEC = 4.5;

/** The beats inside a note at which it can be split. */
export function splitsOf(metre: Metre, { beat, beats }: Note): number[] {
  const { step } = gridFor(metre, SHORTEST_NOTE_SEC);
  return Array.from(
    { length: Math.floor(beats / step) - 1 },
    (_, index) => beat + (index + 1) * step,
  );
}

/** The notes of a tune that the user brought are never split. */
export function mostSyllables(score: Score, notes: readonly Note[]): number {
  if (score.tune) {
    return notes.length;
  }
  const splits = sum(notes.map(note => splitsOf(score, note).length));
  const sungSec = toSeconds(score, sum(notes.map(note => note.beats)));
  const unhurried = Math.floor(sungSec * MOST_SYLLABLES_PER_SEC);
  return Math.max(notes.length, Math.min(notes.length + splits, unhurried));
}
