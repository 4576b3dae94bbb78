import { MAX_LYRICS_LENGTH } from '../score/limits';
import { splitPoem } from './passages';
import { tokensOf } from './tokens';

/**
 * Returns only the sung words, in lower case and separated by single spaces. Guesses about lyrics
 * read this form, so that headings, whitespace and punctuation cannot change the song.
 */
export function normalizeLyrics(lyrics: string): string {
  return splitPoem(lyrics.slice(0, MAX_LYRICS_LENGTH))
    .flatMap(({ lines }) => lines)
    .flatMap(line => tokensOf(line))
    .map(({ spelling }) => spelling)
    .join(' ');
}
