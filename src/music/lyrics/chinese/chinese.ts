/** Mandarin, in simplified or traditional characters, each read in its context. */
import { toCardinal } from 'n2words/zh-Hans-CN';
import { pinyin } from 'pinyin-pro';
import type { Word } from '../../score/score';
import { borrower, LATIN_RUN } from '../borrowed';
import { FIGURE_RUN, figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { rewriter } from '../rewrite';
import { unplaced, type Sound } from '../sounds';
import {
  checkLength,
  sliceToken,
  tokensOf,
  wordOf,
  type Token,
} from '../tokens';
import { pinyinSound } from './pinyin';
import { chineseWords, simplified } from './words';

const RUN = new RegExp(
  `(${FIGURE_RUN.source})|(${LATIN_RUN.source})|[^ -ɏḀ-ỿ]+`,
  'g',
);
/** Two of anything is 两. */
const MEASURE_WORD = /[个只天年次岁点位本颗朵条杯双周遍句首份张]/;

/** Particles, and readings common in lyrics, that the dictionary gives as other words. */
// prettier-ignore
const particles = rewriter('', [
  [/(?<=轻轻|慢慢|静静|悄悄|深深|默默|紧紧|缓缓|渐渐|偷偷|好好|远远|温柔|勇敢|快乐|自由|安静|大声|开心|努力|不停|不断|用力|尽情|幸福|认真)地(?![方球上下])/, 'de0'],
  [/(?<=[我你他她们总还就都])得(?![到意])/, 'dei3'], [/(?<=[^不获取赢难心所求只未])得(?![到意失])/, 'de0'],
  [/(?<=[^睡执沉不])着(?![急迷火凉想])/, 'zhe0'], [/(?<=[^不得明终了])了(?![解不了])/, 'le0'],
  [/长(?=[大高满出成])/, 'zhang3'], [/(?<![^我你只都会要想愿])为(?=[你我他她了谁爱什何])/, 'wei4'], [/谁/, 'shei2'],
]);

const cardinal = (digits: string): string =>
  toCardinal(digits, { formal: false }).replace(/^一十/, '十');

const sayNumbers = figureReader({
  cardinal,
  groupMark: ',',
  point: '点',
  signs: `& 和, + 加, = 等于, @ 在, % 百分之, ° 度, # 第, $ 美元, £ 英镑, € 欧元, ¥ 元, ₹ 卢比, ₩ 韩元`,
});

const borrow = borrower({
  phones: `ɑ a, æ a, ʌ a, ɔ o, W a^u, I a^i, ɛ e, ɜɹ ɚ, A e^i, ɪ i, O o^u, Y o^i, ʊ u,
    b p, d t, ɡ k, p pʰ, t tʰ, k kʰ, h x, v f, ʧ ꭧʰ, ʤ ꭧ, ʃ ʂ, ʒ ɻ, z ʦ, θ s, ð t, ɹ ɻ`,
  simple: {
    codas: 'nŋ',
    vowelAfter: consonant =>
      /[pfm]/.test(consonant) ? 'u' : /[sʦʂꭧ]/.test(consonant) ? 'ɨ' : 'ɤ',
  },
});

/** One for each UTF-16 unit, ending in its tone, which is 0 for a light syllable. */
function readingsOf(characters: string): string[] {
  const readings = pinyin(characters, { type: 'all', toneType: 'num' }).flatMap(
    each => (each.origin.length > 1 ? [each.pinyin, '-'] : [each.pinyin]),
  );
  particles(characters).forEach(({ said, at }) => {
    readings[at] = said;
  });
  return readings;
}

/** A word leans on its last syllable that has a tone. */
function soundsOf(readings: string[]): Sound[] {
  const strong = readings.map(each => /[1-4]$/.test(each)).lastIndexOf(true);
  return readings.includes('')
    ? []
    : readings.flatMap((reading, at) =>
        reading === '-'
          ? []
          : {
              ...pinyinSound(reading.replace(/\d/, '')),
              stressed: at === strong,
              at,
            },
      );
}

function sayFigures(figure: string, next: string): Sound[] {
  const spoken =
    figure === '2' && MEASURE_WORD.test(next)
      ? '两'
      : sayNumbers(
          /^\d{4}$/.test(figure) && next === '年'
            ? [...figure].join(' ')
            : figure.replace(/(.*)%/, '%$1'),
        );
  return unplaced(soundsOf(readingsOf(spoken.replace(/\P{L}/gu, ''))));
}

function wordsOfRun(run: Token): Word[] {
  const readings = readingsOf(run.spelling);
  return chineseWords(run.spelling).map(([from, to]) =>
    wordOf(sliceToken(run, from, to), soundsOf(readings.slice(from, to))),
  );
}

export const chinese: Pronouncer = {
  words: line =>
    tokensOf(line, letter => simplified(letter.normalize('NFKC'))).flatMap(
      token =>
        [...token.spelling.matchAll(RUN)].flatMap(match => {
          const [letters, figure, latin] = match;
          const [from, to] = [match.index!, match.index! + letters.length];
          const run = sliceToken(token, from, to);
          if (!figure && !latin) {
            return wordsOfRun(run);
          }
          checkLength(run);
          const next =
            token.spelling[from - 1] === '第' ? '' : token.spelling.charAt(to);
          return wordOf(run, latin ? borrow(latin) : sayFigures(figure, next));
        }),
    ),
};
