/** On a given tune a note carries one syllable at most, so a line can have too many words. */
import { Problem } from '../../problem';
import type { Word } from '../score/score';

/** How many words at the line's end lack a note for one of their syllables. */
export function countExcessWords(
  words: readonly Word[],
  notes: number,
): number {
  let sung = 0;
  return words.filter(({ syllables }) => (sung += syllables.length) > notes)
    .length;
}

export function excessWarning(
  words: readonly Word[],
  notes: number,
): Problem | undefined {
  const count = countExcessWords(words, notes);
  return count > 0 ? new Problem('music.excessWords', { count }) : undefined;
}
