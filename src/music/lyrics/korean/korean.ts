/** Korean. It has no stress, so a word's first syllable takes the beat. */
import { toCardinal } from 'n2words/ko-KR';
import { borrower, LATIN_RUN } from '../borrowed';
import { FIGURE_RUN, figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { readRuns, stressFromEnd, unplaced, type Sound } from '../sounds';
import { checkLength, tokensOf, wordOf } from '../tokens';
import { soundOut } from './hangul';

/** Lone letters that draw a face or a laugh: ㅠㅠ, ㅋㅋ. */
const LONE_LETTERS = /[\u3131-\u318e]/g;

/** Before these counters, a number below a hundred is a native word. */
const COUNTED =
  /^([1-9]?)(\d)(?=살|개(?!월)|명|시|번|마리|잔|송이|달(?!러)|사람|권|장|걸음|가지|곡|병|밤|바퀴)/;
const NATIVE_TENS = ' 열 스물 서른 마흔 쉰 예순 일흔 여든 아흔'.split(' ');
const NATIVE_UNITS = ' 한 두 세 네 다섯 여섯 일곱 여덟 아홉'.split(' ');

const sayNumbers = figureReader({
  cardinal: toCardinal,
  digit: digit => (digit === '0' ? '공' : toCardinal(digit)),
  groupMark: ',',
  point: '점',
  signs: `& 앤드, + 더하기, = 는, @ 앳, % 퍼센트, ° 도, # 넘버, $ 달러, £ 파운드, € 유로, ¥ 엔,
    ₹ 루피, ₩ 원`,
});

const borrow = borrower({
  phones: `ɑ aː, æ eː, ə ʌ, ɔ oː, W aːuː, I aːiː, ɛ eː, ɜɹ ʌ, A eːiː, ɪ iː, i iː, O oː, Y oːiː, ʊ uː, u uː,
    p pʰ, t tʰ, k kʰ, f pʰ, v b, ʧ cʰ, ʤ ɟ, z ɟ, ʒ ɟ, θ s, ð d, ɹ ɾ`,
  simple: {
    codas: 'nmŋl',
    vowelAfter: consonant => (/[ʃc]/.test(consonant) ? 'iː' : 'ɯ'),
  },
});

function sayFigures(run: string): Sound[] {
  const native = run
    .replace(/^1(?=번째)/, '첫')
    .replace(COUNTED, (figure, tens, units) =>
      figure === '20'
        ? '스무'
        : NATIVE_TENS[Number(tens)] + NATIVE_UNITS[units] || figure,
    )
    .replace(/^(6|10)(?=월)/, month => (month === '6' ? '유' : '시'));
  return unplaced(soundOut(sayNumbers(native).replace(/[^가-힣]/g, '')));
}

const READERS = [
  [/[가-힣]+/, soundOut],
  [new RegExp(`${FIGURE_RUN.source}[가-힣]*`), sayFigures],
  [LATIN_RUN, borrow],
  [/'/, () => []],
] as const;

export const korean: Pronouncer = {
  words: line =>
    tokensOf(line.replace(LONE_LETTERS, ' ')).map(token => {
      checkLength(token);
      const sounds = readRuns(token.spelling, READERS);
      return wordOf(token, stressFromEnd(sounds, sounds.length));
    }),
};
