/** English as it is texted, rewritten the way that the search for names expects it. Nobody sees the result. */
import { askedStyles } from './askedStyles';
import { ENGLISH } from './cues/en';
import { capitalise } from './words';

const LONGHAND: [RegExp, string][] = [
  [/\bb['’-]?day\b/gi, 'birthday'],
  [
    /\bhbd\b|\bhappy \d+(?:st|nd|rd|th)\b(?! (?:birthday|anniversary|wedding|of)\b)/gi,
    'happy birthday',
  ],
  [/ (?:turns|is turning) \d+\b/gi, '’s birthday'],
  [/\b\w+[ -](?:year|month|week)[ -]old\b/gi, ''],
  // These dedicate nothing.
  [/\b((?:wait|look|search|leav|head)ing) for\b/gi, '$1'],
  // The name stands at the far end of the good wishes.
  [
    /^(?:congrats|congratulations|good luck|well done) (?:on|in|with) .*?[ ,]+(\w+)\W*$/i,
    'congratulations $1',
  ],
];

const KNOWN_NAME = new RegExp(
  `\\b(?:${[...ENGLISH.firstNames, ...ENGLISH.familiarNames].join('|')})\\b`,
  'g',
);
const GREETED =
  /(?<=happy birthday(?:,| to)? )\p{Ll}+(?=\s*(?:[^\p{L}\s'’]|$))/giu;
const OWNED_BRAND = /(?<=(?:jingle|advert|\bad) for )\p{L}+['’]s \p{L}+/giu;

function capitaliseEach(words: string): string {
  return words.replace(/\S+/g, capitalise);
}

export function inLonghand(sentence: string): string {
  const isShouted = sentence === sentence.toUpperCase();
  return LONGHAND.reduce(
    (text, [short, long]) => text.replace(short, long),
    isShouted ? sentence.toLowerCase() : sentence,
  )
    .replace(KNOWN_NAME, capitalise)
    .replace(OWNED_BRAND, capitaliseEach)
    .replace(GREETED, word => (namesMusic(word) ? word : capitalise(word)));
}

/** As in "a happy birthday rap". */
function namesMusic(word: string): boolean {
  const { named, hinted } = askedStyles(
    phrase => phrase.toLowerCase() === word,
  );
  return ENGLISH.musicWords.includes(word) || Boolean(named ?? hinted);
}
