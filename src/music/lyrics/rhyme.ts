/** What a lyricist counts and listens for. */
import type { Word } from '../score/score';

export function countSyllables(words: readonly Word[]): number {
  return words.reduce((sum, word) => sum + word.syllables.length, 0);
}

/** These languages rhyme on their last syllable, wherever the beat falls. */
const UNSTRESSED_SCRIPTS = /[\u0900-\u097f\u1100-\u11ff\u3040-\ud7a3]/;

/** The sounds from the last stressed vowel on. A plural's ending is left off: sung, "star" rhymes with "cars". */
function ending({ text, syllables }: Word): string {
  const stress = syllables.map(({ stressed }) => stressed).lastIndexOf(true);
  return syllables
    .slice(UNSTRESSED_SCRIPTS.test(text) ? -1 : stress)
    .map(({ onset, vowel, coda }, index) => (index ? onset : '') + vowel + coda)
    .join('')
    .replace(/z$|([ptkf])s$/, '$1')
    .replace('ɪɹ', 'iɹ');
}

export function rhymes(a: Word, b: Word): boolean {
  return ending(a) === ending(b);
}
