/** Hindi, in Devanagari or as it is typed in Latin letters. */
import { toCardinal } from 'n2words/hi-IN';
import { withoutAccents } from '../alphabetic';
import { borrower, LATIN_RUN } from '../borrowed';
import { lookUp } from '../english/dictionary';
import { FIGURE_RUN, figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { rewriter, wordSet, wordTable, type Piece } from '../rewrite';
import {
  readRuns,
  stressOnly,
  syllabify,
  unplaced,
  unstressed,
  type Sound,
} from '../sounds';
import { checkLength, tokensOf, wordOf } from '../tokens';
import { devanagariPhones } from './devanagari';

const DIGITS = '०१२३४५६७८९';
const ONSET = /^([^ŋ]ʰ?)?$/;

const WEAK_WORDS = wordSet(
  'का की के को से में ने पे पर है हैं हूँ हूं था थी थे और भी ही तो कि जो सा सी',
);
const RESPELLINGS = wordTable('यह ये, वह वो, न ना, छह छे, छः छे, डॉ डॉक्टर');

/** Typed Hindi words that look English, or whose long vowels and nasals the letters hide. */
const TYPED =
  wordTable(`main मैं, mai मैं, mein में, me में, hai है, hain हैं, hoon हूँ, hun हूँ, hu हूँ,
  hi ही, ho हो, hum हम, tum तुम, tu तू, to तो, toh तो, do दो, se से, ke के, ki की, ka का, ne ने, pe पे,
  par पर, mere मेरे, tere तेरे, nahi नहीं, nahin नहीं, kyun क्यूँ, kyon क्यों, yahan यहाँ, kahan कहाँ,
  jahan जहाँ, pal पल, din दिन, man मन, mann मन, sun सुन, bas बस, ab अब, jab जब, tab तब, sab सब, kal कल,
  har हर, de दे, le ले, ye ये, yeh ये, woh वो, pyar प्यार, yar यार, chand चाँद, sath साथ, bat बात,
  rat रात, rang रंग, sang संग, maa माँ, bin बिन, kar कर, pani पानी, rahul राहुल, raj राज, ram राम`);

// prettier-ignore
const rewriteTyped = rewriter('aeiou', [
  [/c?chh/, 'cʰ'], [/ch/, 'c'], [/sh/, 'ʃ'], [/(?<=[kgjtdpb])h/, 'ʰ'], [/[ckq]/, 'k'], [/g/, 'ɡ'], [/j/, 'ɟ'],
  [/n(?=[gk])/, 'ŋ'], [/r/, 'ɾ'], [/[vw]/, 'ʋ'], [/x/, 'ks'], [/y(?=V)/, 'j'],
  [/(?<=.{3})ai$/, 'aːiː'], [/ai|ay$/, 'ɛː'], [/[ao]u/, 'ɔː'], [/aa+|a(?=$|[eo])/, 'aː'], [/a/, 'ə'],
  [/ee+|ii|i$|y/, 'iː'], [/i/, 'ɪ'], [/oo+|uu|u$/, 'uː'], [/u/, 'ʊ'], [/ei?/, 'eː'], [/o/, 'oː'],
  ...[...'bdfhlmnpstz'].map(letter => [new RegExp(letter), letter] as const),
]);

const borrow = borrower({
  phones: `ɑ ɔː, æ ɛː, ɔ ɔː, W aːʋ, I aːj, ɛ eː, ɜɹ ʌɾ, A eː, i iː, O oː, Y ɔːj, u uː,
    t ʈ, d ɖ, θ tʰ, ð d, v ʋ, w ʋ, ʧ c, ʤ ɟ, ʒ z, ɹ ɾ`,
});

const sayNumbers = figureReader({
  cardinal: toCardinal,
  groupMark: ',',
  point: 'दशमलव',
  signs: `& और, + प्लस, = बराबर, @ ऐट, % प्रतिशत, ° डिग्री, # नंबर, $ डॉलर, £ पाउंड, € यूरो, ¥ येन,
    ₹ रुपये/रुपया, ₩ वॉन`,
});

/** The heaviest syllable is stressed. Of equals it is the latest, though not the last. */
function weighed(phones: Piece[]): Sound[] {
  const sounds = syllabify(phones, ONSET);
  const weights = sounds.map(
    ({ vowel, coda }, index) =>
      Number(/^[aeiouɛɔ]/.test(vowel)) +
      Number(coda !== '') -
      (index === sounds.length - 1 ? 0.5 : 0),
  );
  return stressOnly(sounds, weights.lastIndexOf(Math.max(...weights))).map(
    sound =>
      sound.stressed && sound.vowel === 'ə' ? { ...sound, vowel: 'ʌ' } : sound,
  );
}

function soundOut(word: string): Sound[] {
  const respelling = RESPELLINGS.get(word);
  const sounds = weighed(devanagariPhones(respelling ?? word));
  const placed = respelling ? unplaced(sounds) : sounds;
  return WEAK_WORDS.has(word) ? unstressed(placed) : placed;
}

function soundOutTyped(word: string): Sound[] {
  const known = TYPED.get(word);
  const said = rewriteTyped(withoutAccents(word)).map(piece => piece.said);
  return unplaced(
    known ? soundOut(known) : weighed([{ said: said.join(''), at: 0 }]),
  );
}

function sayFigures(run: string): Sound[] {
  const words = sayNumbers(run).match(/[\p{L}\p{M}]+/gu) ?? [];
  return unplaced(words.flatMap(word => soundOut(word.normalize('NFC'))));
}

/** Shorter Hindi words are too often in the English dictionary by chance. */
const SHORTEST_LOAN = 5;

export const hindi: Pronouncer = {
  words(line) {
    const tokens = tokensOf(line, letter =>
      letter
        .normalize('NFKD')
        .replace(/[०-९]/, digit => String(DIGITS.indexOf(digit)))
        .replace(/[\u0300-\u036f]/g, ''),
    );
    const latin = tokens
      .map(({ spelling }) => spelling)
      .filter(spelling => /^[a-z]+$/.test(spelling));
    const isTypedHindi =
      2 * latin.filter(word => TYPED.has(word) || !lookUp(word)).length >
      latin.length;

    function readLatin(word: string): Sound[] {
      const isEnglish =
        /['.]/.test(word) ||
        (lookUp(word) &&
          (!isTypedHindi ||
            (word.length >= SHORTEST_LOAN && !TYPED.has(word))));
      const sounds = isEnglish ? [] : soundOutTyped(word);
      return sounds.length > 0 ? sounds : borrow(word);
    }

    return tokens.map(token => {
      checkLength(token);
      return wordOf(
        token,
        readRuns(token.spelling, [
          [/[\u0900-\u0963']+/, soundOut],
          [FIGURE_RUN, sayFigures],
          [LATIN_RUN, readLatin],
        ]),
      );
    });
  },
};
