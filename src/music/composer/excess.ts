/** On a given tune a note carries one syllable at most, so a line can have too many words. */
import { Problem } from '../../problem';
import type { Line, Word } from '../score/score';

const QUOTED_WORDS = 4;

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

/** The same for one line among many, which it names. `index` counts from 0. */
export function excessInLine(
  { text, words }: Pick<Line, 'text' | 'words'>,
  notes: number,
  index: number,
): Problem | undefined {
  const count = countExcessWords(words, notes);
  const quoted = words.slice(0, QUOTED_WORDS);
  return count > 0
    ? new Problem('music.excessInLine', {
        count,
        line: index + 1,
        start: text.slice(quoted[0].from, quoted.at(-1)!.to),
      })
    : undefined;
}
