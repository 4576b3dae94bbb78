/** The style field's search, which forgives spelling. */
import { distance } from 'fastest-levenshtein';
import { usualFirst } from '../../learning/usualFirst';
import { withoutAccents } from '../../music/lyrics/alphabetic';
import { wordsKey } from '../../music/lyrics/passages';
import { STYLES } from '../../music/styles/catalogue';
import type { Style } from '../../music/styles/style';
import { typedWords } from '../../writing/words';
import { namedFamilies } from './findStyles';

export const MAX_QUERY_LENGTH = 40;
/** One slip of the finger is forgiven from the first of these lengths, and two from the second. */
const SLIPS_FROM_LETTERS = [3, 5];
const SHORTEST_FIRST = [...STYLES].sort(
  (a, b) => a.name.length - b.name.length,
);

/** Capitals, accents, spaces and punctuation don't count, so "hiphop" is "hip hop". */
function keyOf(text: string): string {
  return withoutAccents(wordsKey(text));
}

const knownKeys = new Map<string, string[]>();

/** The keys of one of the catalogue's phrases, from each of its words on. */
function keysOf(phrase: string): string[] {
  const keys =
    knownKeys.get(phrase) ??
    phrase.split(/[ -]/).map((_, at, words) => keyOf(words.slice(at).join('')));
  knownKeys.set(phrase, keys);
  return keys;
}

function spelledAs(key: string): Style[] {
  const matches = (phrase: string): boolean =>
    keysOf(phrase).some(each => each.startsWith(key));
  return [
    ...SHORTEST_FIRST.filter(({ name }) => keysOf(name)[0].startsWith(key)),
    ...STYLES.filter(({ name }) => matches(name)),
    ...STYLES.filter(({ keywords }) => keywords.some(matches)),
    ...namedFamilies().flatMap(({ name, styles }) =>
      matches(name) ? styles : [],
    ),
    ...STYLES.filter(({ about }) => matches(about)),
  ];
}

function undoubled(key: string): string {
  return key.replace(/(.)\1/g, '$1');
}

/** Two letters in each other's place are one slip, and a letter's doubling is none. */
function slipsBetween(typed: string, meant: string): number {
  const sorted = (key: string): string => [...key].sort().join('');
  const edits = distance(typed, meant);
  return edits === 2 && sorted(typed) === sorted(meant)
    ? 1
    : Math.min(edits, distance(undoubled(typed), undoubled(meant)));
}

function calledBy(fits: (key: string) => boolean): Style[] {
  const isFit = (phrase: string): boolean => fits(keysOf(phrase)[0]);
  return [
    ...SHORTEST_FIRST.filter(({ name }) => isFit(name)),
    ...STYLES.filter(({ keywords }) => keywords.some(isFit)),
  ];
}

/** Each reading is tried only if those before it found nothing. The last serves "some reggae music". */
function matching(query: string): Style[] {
  const key = keyOf(query);
  const spellings = ['', 'n', 'and'].map(and => query.replace(/&/g, and));
  const words = typedWords(query).map(keyOf);
  const readings = [
    () => [...new Set(spellings.map(keyOf))].flatMap(spelledAs),
    () => calledBy(name => undoubled(name).startsWith(undoubled(key))),
    ...SLIPS_FROM_LETTERS.filter(from => key.length >= from).map(
      (_, fewer) => () =>
        calledBy(name => slipsBetween(key, name) <= fewer + 1),
    ),
    () => calledBy(name => words.includes(name)),
  ];
  return readings.reduce<Style[]>(
    (found, read) => (found.length > 0 ? found : read()),
    [],
  );
}

/** The style of that very name comes first, then the user's own, then the rest from the best match down. */
export function searchStyles(query: string, usual: string[] = []): Style[] {
  const key = keyOf(query);
  const named = STYLES.filter(({ name }) => keysOf(name)[0] === key);
  return usualFirst(
    key ? matching(query) : [],
    [...named.map(({ id }) => id), ...usual],
    ({ id }) => id,
  );
}
