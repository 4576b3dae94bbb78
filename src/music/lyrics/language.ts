/** Which of the ten languages a text is in: by its script, and among the Latin ones by its words. */
import { detect } from 'tinyld/light';
import type { Language } from '../score/proposal';

export const LATIN_LANGUAGES: Language[] = ['en', 'es', 'fr', 'de', 'it', 'pt'];

const LATIN = /[a-zà-öø-ÿœß]/gi;
const HAN = /[\u3400-\u9fff]/g;
const KANA = /[\u3041-\u30fa]/g;
const HANGUL = /[\uac00-\ud7a3]/g;
const DEVANAGARI = /[\u0900-\u0963]/g;

/** A Chinese, Japanese or Korean character says about as much as this many letters. */
const LETTERS_PER_SYLLABLE = 2.5;
/** Japanese has at least this share of kana; less is a misread Chinese character. */
const MIN_KANA_SHARE = 0.12;

const WORDS_PER_VOTE = 8;

export function languageOf(text: string): Language | undefined {
  const [script, letters] = lettersByScript(text).sort(
    (a, b) => b[1] - a[1],
  )[0];
  if (letters === 0) {
    return undefined;
  }
  if (script !== 'latin') {
    return script;
  }
  return voteAmongLatin(text.split(/\s+/));
}

/** One odd spelling sways the detector, so each few words get a vote of their own. */
function voteAmongLatin(words: string[]): Language | undefined {
  const votes: string[] = [];
  for (let start = 0; start < words.length; start += WORDS_PER_VOTE) {
    const phrase = words.slice(start, start + WORDS_PER_VOTE);
    const vote = detect(phrase.join(' '), { only: LATIN_LANGUAGES });
    votes.push(...phrase.map(() => vote));
  }
  const count = (language: Language): number =>
    votes.filter(vote => vote === language).length;
  return LATIN_LANGUAGES.filter(count).sort((a, b) => count(b) - count(a))[0];
}

/** How much is written, in Latin letters or their worth in another script. */
export function letterCount(text: string): number {
  return lettersByScript(text).reduce((sum, [, letters]) => sum + letters, 0);
}

function lettersByScript(text: string): [Language | 'latin', number][] {
  const count = (script: RegExp): number => text.match(script)?.length ?? 0;
  const characters = count(HAN) + count(KANA);
  return [
    ['latin', count(LATIN)],
    [
      count(KANA) > MIN_KANA_SHARE * characters ? 'ja' : 'zh',
      characters * LETTERS_PER_SYLLABLE,
    ],
    ['ko', count(HANGUL) * LETTERS_PER_SYLLABLE],
    ['hi', count(DEVANAGARI)],
  ];
}
