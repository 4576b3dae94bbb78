/** Divides Japanese into the cheapest chain of dictionary words, which also chooses each kanji's reading. */
import { toKatakana } from 'wanakana';
import packed from '../../../../assets/dictionaries/ja.json';
import { LATIN_RUN } from '../borrowed';
import { entriesAt } from '../sortedLines';
import { countAt } from './counting';
import { costAt, unpackSense, type Sense } from './packing';

const COSTS = {
  count: 2500,
  name: 5000,
  katakana: 9500,
  kana: 14000,
  unread: 40000,
};
const LINE_END = 0;

const LATIN = new RegExp(LATIN_RUN.source, 'y');
const KATAKANA = /[ァ-ヶ][ァ-ヶー]{1,23}/y;
const KANA = /[ぁ-ゖァ-ヶー'][ぁぃぅぇぉゃゅょァィゥェォャュョ]?/y;
/** These belong to the kana before them. */
const SMALL_KANA = /[ぁぃぅぇぉゃゅょァィゥェォャュョ]/;

export type Morpheme = {
  from: number;
  to: number;
  /** In katakana. Latin letters have none, and nor does a character that can't be read. */
  reading?: string;
  /** Particles and endings lean on the word before them, and prefixes on the word after. */
  leans?: 'back' | 'forward';
};

type Candidate = Omit<Sense, 'reading'> & Pick<Morpheme, 'to' | 'reading'>;
type Step = Candidate & { total: number; before?: Step };

function candidatesAt(text: string, from: number): Candidate[] {
  const asWritten = (to: number): string =>
    toKatakana(text.slice(from, to).replace("'", ''));
  const candidates: Candidate[] = entriesAt(packed.words, text, from).flatMap(
    ({ to, value }) =>
      value
        .split(' ')
        .map(unpackSense)
        .map(sense => ({
          ...sense,
          to,
          reading: sense.reading || asWritten(to),
        })),
  );
  const addNoun = (cost: number, to: number, reading?: string): number =>
    candidates.push({ wordClass: packed.nounClass, cost, to, reading });
  const endOf = (run: RegExp): number => {
    run.lastIndex = from;
    return run.test(text) ? run.lastIndex : 0;
  };

  const count = countAt(text, from);
  const [latin, katakana, kana] = [LATIN, KATAKANA, KANA].map(endOf);
  if (count) {
    addNoun(COSTS.count, count.to, count.reading);
  }
  if (katakana) {
    addNoun(COSTS.katakana, katakana, asWritten(katakana));
  }
  if (latin) {
    addNoun(COSTS.name, latin);
  } else if (kana) {
    addNoun(COSTS.kana, kana, asWritten(kana));
  } else if (!count) {
    addNoun(
      COSTS.unread,
      from + String.fromCodePoint(text.codePointAt(from)!).length,
    );
  }
  return candidates.filter(
    ({ to }) => !kana || to === kana || !SMALL_KANA.test(text.charAt(to)),
  );
}

function cheapestBefore(steps: Step[], wordClass: number): [Step, number] {
  let best: [Step, number] = [steps[0], Infinity];
  for (const step of steps) {
    const pair = step.wordClass * packed.leanings.length + wordClass;
    const total = step.total + costAt(packed.pairCosts, pair);
    if (total < best[1]) {
      best = [step, total];
    }
  }
  return best;
}

/** 々 repeats the word before it, and the う of 行こう only draws that word out. */
function echoOf(
  written: string,
  { leans }: Morpheme,
  before?: Morpheme,
): Partial<Morpheme> {
  if (/^[々ゝゞヽヾ]$/.test(written)) {
    return {
      leans: 'back',
      reading: before?.reading?.slice(written === '々' ? 0 : -1),
    };
  }
  return written === 'う' &&
    leans === 'back' &&
    /[オコゴソトノボモヨョロ]$/.test(before?.reading ?? '')
    ? { reading: 'ー' }
    : {};
}

export function morphemesOf(text: string): Morpheme[] {
  const endingAt: Step[][] = [
    [{ wordClass: LINE_END, cost: 0, to: 0, total: 0 }],
  ];
  for (let from = 0; from < text.length; from++) {
    for (const candidate of endingAt[from] ? candidatesAt(text, from) : []) {
      const [before, total] = cheapestBefore(
        endingAt[from],
        candidate.wordClass,
      );
      (endingAt[candidate.to] ??= []).push({
        ...candidate,
        before,
        total: total + candidate.cost,
      });
    }
  }
  const morphemes: Morpheme[] = [];
  let [step] = cheapestBefore(endingAt[text.length], LINE_END);
  for (; step.before; step = step.before) {
    const leaning = packed.leanings[step.wordClass];
    morphemes.push({
      from: step.before.to,
      to: step.to,
      reading: step.reading,
      leans: leaning === '<' ? 'back' : leaning === '>' ? 'forward' : undefined,
    });
  }
  return morphemes.reverse().map((morpheme, index, all) => ({
    ...morpheme,
    ...echoOf(text.slice(morpheme.from, morpheme.to), morpheme, all[index - 1]),
  }));
}
