/** Japanese. A word here is a phrase, with its particles and endings, and its first mora takes the beat. */
import { toKatakana } from 'wanakana';
import type { Word } from '../../score/score';
import { withoutAccents } from '../alphabetic';
import { borrower } from '../borrowed';
import { lookUp } from '../english/dictionary';
import type { Pronouncer } from '../pronouncer';
import { shifted, stressOnly, unplaced, type Sound } from '../sounds';
import {
  checkLength,
  sliceToken,
  tokensOf,
  wordOf,
  type Token,
} from '../tokens';
import { coloured, kanaSounds } from './kana';
import { morphemesOf, type Morpheme } from './morphemes';

/** No word starts with these. */
const TRAILING = /^([ンッーァィゥェォャュョ]|$)/;

/** In 運命(さだめ), the brackets say what is sung. */
const GLOSSED = /[一-鿿々]{1,8}(?=[(（][ぁ-ゖー]+[)）])/g;

const borrow = borrower({
  phones: `ɑ o, æ a, ʌ a, ə a, ɔ o, W aɯ, I ai, ɛ e, ɜɹ a, A ei, ɪ i, O o, Y oi, ʊ ɯ, u ɯ,
    f ɸ, v b, w β, l ɾ, ɹ ɾ, ʧ ʨ, ʤ ʥ, ʃ ɕ, ʒ ʥ, θ s, ð ʣ`,
  simple: {
    codas: 'nŋ',
    vowelAfter: consonant =>
      /[td]/.test(consonant) ? 'o' : /[ʨʥ]/.test(consonant) ? 'i' : 'ɯ',
  },
});

/** "Sakura" is Japanese, but "made" and "sun" only look as if they could be. */
function latinSounds(word: string): Sound[] {
  const kana = toKatakana(withoutAccents(word));
  const isRomanised =
    /^[ァ-ヶ]+$/.test(kana) &&
    !/[lqvx]|c(?!h)|^you$|^.$/.test(word) &&
    (!lookUp(word) || /..[aiou]$/.test(word));
  return isRomanised ? unplaced(kanaSounds(kana)) : borrow(word).map(coloured);
}

function phrasesOf(morphemes: Morpheme[]): Morpheme[][] {
  const phrases: Morpheme[][] = [];
  morphemes.forEach((morpheme, index) => {
    const before: Morpheme | undefined = morphemes[index - 1];
    if (
      before?.reading !== undefined &&
      morpheme.reading !== undefined &&
      (morpheme.leans === 'back' ||
        before.leans === 'forward' ||
        TRAILING.test(morpheme.reading))
    ) {
      phrases.at(-1)!.push(morpheme);
    } else {
      phrases.push([morpheme]);
    }
  });
  return phrases;
}

/** The written place of each kana of a reading: those at the end stand for themselves, and the kanji share the rest. */
function placesOf(
  { from, to, reading = '' }: Morpheme,
  text: string,
): number[] {
  const stem = text.slice(from, to).replace(/[ぁ-ー]+$/, '').length;
  const stemKana = Math.max(0, reading.length - (to - from - stem));
  return [...reading].map(
    (_, at) =>
      from +
      (at < stemKana
        ? Math.ceil((at * stem) / stemKana)
        : stem + at - stemKana),
  );
}

function readPhrase(token: Token, phrase: Morpheme[]): Word[] {
  const { from, reading } = phrase[0];
  const word = sliceToken(token, from, phrase.at(-1)!.to);
  if (reading === undefined) {
    return [wordOf(word, latinSounds(word.spelling))];
  }
  const places = phrase.flatMap(each => placesOf(each, token.spelling));
  const sounds = kanaSounds(phrase.map(each => each.reading).join('')).map(
    sound => ({ ...sound, at: places[sound.at!] }),
  );
  // A long mark by itself is a dash.
  return sounds.length > 0
    ? [wordOf(word, stressOnly(shifted(sounds, -from), 0))]
    : [];
}

export const japanese: Pronouncer = {
  words: line =>
    tokensOf(line.replace(GLOSSED, kanji => ' '.repeat(kanji.length))).flatMap(
      token => {
        for (const { 0: run, index } of token.spelling.matchAll(
          /[ -\u024f]+/g,
        )) {
          checkLength(sliceToken(token, index!, index! + run.length));
        }
        return phrasesOf(morphemesOf(token.spelling)).flatMap(phrase =>
          readPhrase(token, phrase),
        );
      },
    ),
};
