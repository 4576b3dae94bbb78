/** Finds the length that a sentence asks for: "a 30 second song", "two minutes long". */
import { clamp } from '../arithmetic';
import { LENGTHS } from '../music/score/limits';
import type { Format } from '../music/score/proposal';
import type { Cues } from './cues/cues';
import { plainWords } from './words';

const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  sixty: 60,
  ninety: 90,
};
const LENGTH = new RegExp(
  `(?<![\\w-])(\\d+(?:[.,]5)?|${Object.keys(NUMBER_WORDS).join('|')})[ -]?(?:(min(?:s|ut\\p{L}*)?)|secs?|se[cgk][ou]nd\\p{L}*)(?!\\p{L})`,
  'iu',
);
/** "a 30 second punk rock song" */
const REACH_WORDS = 3;
/** "una canción de 30 segundos" */
const LINKS = ['of', 'de', 'di', 'von'];

export function askedLength(
  sentence: string,
  format: Format,
  cues: Cues,
): number | undefined {
  const match = LENGTH.exec(sentence);
  if (!match) {
    return undefined;
  }
  const [found, number, minutes] = match;
  const before = plainWords(sentence.slice(0, match.index));
  const after = plainWords(sentence.slice(match.index + found.length));
  const neighbours = [
    ...before.filter(word => !LINKS.includes(word)).slice(-1),
    ...after.slice(0, REACH_WORDS),
  ];
  if (
    after[0] !== 'long' &&
    !neighbours.some(word => cues.musicWords.includes(word))
  ) {
    return undefined;
  }
  const count =
    NUMBER_WORDS[number.toLowerCase()] ?? Number(number.replace(',', '.'));
  const { min, max } = LENGTHS[format];
  return clamp(Math.round(minutes ? 60 * count : count), min, max);
}
