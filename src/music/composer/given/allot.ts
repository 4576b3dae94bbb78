/** Lines take a tune's phrases in order: a long line takes several, and short lines share one. */
import { cheapest, sum } from '../../../arithmetic';
import type { Note } from '../../score/score';

/** A line's syllables, or nothing for a line that is still to be written. */
export type Count = number | undefined;

export type Share = {
  notes: number;
  /** The most notes that a line in this place may have. */
  room: number;
};

export type Allotment = {
  /** The indices of the phrases, as they are sung. */
  order: number[];
  shares: Share[];
};

/** A line may run on until it has this many phrases and this many notes. */
export const LONG_LINE = { phrases: 2, notes: 14 };
/** Fewer phrases than this make no section of their own. */
export const FEWEST_PHRASES = 3;
const UNWRITTEN_LINE_NOTES = 5;
/** Where lines share a phrase, each beat of a line's last note makes up for this many notes off its fair share. */
const LONG_ENDING_WORTH = 1.5;

function shareOut(notes: readonly Note[], counts: readonly number[]): number[] {
  const [count, ...others] = counts;
  if (others.length === 0) {
    return [notes.length];
  }
  const fair = (notes.length * count) / sum(counts);
  const length = cheapest(
    Array.from(
      { length: notes.length - sum(counts) + 1 },
      (_, spare) => count + spare,
    ),
    each => Math.abs(each - fair) - LONG_ENDING_WORTH * notes[each - 1].beats,
  );
  return [length, ...shareOut(notes.slice(length), others)];
}

/** At the tune's end the lines go round again. Every line gets a note for each syllable, even beyond its room. */
export function allot(
  phrases: readonly Note[][],
  start: number,
  counts: readonly Count[],
): Allotment {
  const again = phrases.length - start < FEWEST_PHRASES ? 0 : start;
  const order: number[] = [];
  const shares: Share[] = [];
  const notesOf = (run: number[]): Note[] => run.flatMap(at => phrases[at]);
  const nextRun = (notes: number, least = 1): number[] => {
    const run: number[] = [];
    for (let held = 0; run.length < least || held < notes;) {
      const along = start - again + order.length + run.length;
      const index = again + (along % (phrases.length - again));
      run.push(index);
      held += phrases[index].length;
    }
    return run;
  };

  while (shares.length < counts.length) {
    const count = counts[shares.length];
    const room = notesOf(nextRun(LONG_LINE.notes, LONG_LINE.phrases)).length;
    const run = count === 0 ? [] : nextRun(count ?? UNWRITTEN_LINE_NOTES);
    const notes = notesOf(run);
    const sharing = [count ?? notes.length];
    for (
      let next = counts[shares.length + 1];
      next && sum(sharing) + next <= notes.length;
      next = counts[shares.length + sharing.length]
    ) {
      sharing.push(next);
    }
    order.push(...run);
    shares.push(
      ...shareOut(notes, sharing).map(length => ({ notes: length, room })),
    );
  }
  return { order, shares };
}
