/** What a lyricist counts and listens for. */
import type { Word } from '../score/score';

export function countSyllables(words: readonly Word[]): number {
  return words.reduce((sum, word) => sum + word.syllables.length, 0);
}

/** The sounds from the last stressed vowel on. A plural's ending is left off: sung, "star" rhymes with "cars". */
function ending({ syllables }: Word): string {
  const stress = syllables.map(({ stressed }) => stressed).lastIndexOf(true);
  return syllables
    .slice(stress)
    .map(({ onset, vowel, coda }, index) => (index ? onset : '') + vowel + coda)
    .join('')
    .replace(/z$|([ptkf])s$/, '$1')
    .replace('ɪɹ', 'iɹ');
}

export function rhymes(a: Word, b: Word): boolean {
  return ending(a) === ending(b);
}
