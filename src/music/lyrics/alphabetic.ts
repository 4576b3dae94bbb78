/** What the languages that are read by rule from Latin letters have in common. */
import { wordSet } from './rewrite';
import { unplaced, unstressed, type Sound } from './sounds';
import { checkLength, tokensOf, type Token } from './tokens';

/** Latin letters that are not a plain letter under an accent, or don't sound like it. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'th', þ: 'th', ı: 'i', ħ: 'h', ʻ: '',
  š: 'sh', ş: 'sh', č: 'ch', ć: 'ch', ž: 'zh',
};

export type Alphabetic = {
  /** The language's letters beyond a to z. */
  letters: string;
  /** What a to z are called, parted by commas. */
  letterNames: string;
  /** Abbreviations, loans and sung noises, in spellings that the rules read rightly. */
  respellings: Map<string, string>;
  /** Words that a phrase passes over. */
  weakWords: Set<string>;
  sayFigures(token: string): string;
  /** `word` holds the language's letters and apostrophes. */
  soundOut(word: string): Sound[];
};

/** `lastWord` is the last that is said for the token: "one" for "21". */
export type ReadWord = { token: Token; sounds: Sound[]; lastWord: string };

export function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '');
}

/** Finds each of some words from its spelling without accents. */
export function byPlainSpelling(words: string): Map<string, string> {
  return new Map([...wordSet(words)].map(word => [withoutAccents(word), word]));
}

export function plainLetter(letter: string): string {
  return PLAIN_LETTERS[letter] ?? withoutAccents(letter);
}

function readPart(written: string, language: Alphabetic): Sound[] {
  const { respellings, weakWords, soundOut, letterNames } = language;
  const sayAll = (words: string): Sound[] =>
    unplaced(words.split(' ').flatMap(word => soundOut(word)));
  // "Amooor" is "amor".
  const word = written.replace(/([^flst'])\1{2,}/g, '$1');
  const respelling = respellings.get(word);
  if (respelling) {
    return sayAll(respelling);
  }
  const sounds = word.includes('.') ? [] : soundOut(word);
  if (sounds.length > 0) {
    const placed = word === written ? sounds : unplaced(sounds);
    return weakWords.has(word) ? unstressed(placed) : placed;
  }
  if (/^(h+m+|mm+h*|mhm+)$/.test(written)) {
    return [{ onset: 'm', vowel: 'u', coda: 'm', stressed: true }];
  }
  const names = letterNames.split(',');
  const letters = withoutAccents(written).match(/[a-z]/g) ?? [];
  return sayAll(
    letters.map(letter => names[parseInt(letter, 36) - 10]).join(' '),
  );
}

export function readWords(line: string, language: Alphabetic): ReadWord[] {
  const isOwn = (letter: string): boolean => language.letters.includes(letter);
  return tokensOf(line, letter =>
    isOwn(letter) ? letter : plainLetter(letter),
  ).map(token => {
    checkLength(token);
    const { spelling } = token;
    if (!(spelling.match(/[^ -~£€¥₹₩°⁄]/g) ?? []).every(isOwn)) {
      return { token, sounds: [], lastWord: spelling };
    }
    if (/^[\p{L}'.]+$/u.test(spelling)) {
      return {
        token,
        sounds: readPart(spelling, language),
        lastWord: spelling,
      };
    }
    const parts = language.sayFigures(spelling).match(/\p{L}+/gu) ?? [];
    return {
      token,
      sounds: unplaced(parts.flatMap(part => readPart(part, language))),
      lastWord: parts.at(-1) ?? '',
    };
  });
}
