/** Breaks prose into lines that can be sung in one breath. No word changes. */
import { chineseWords, simplified } from '../music/lyrics/chinese/words';
import type { Language } from '../music/score/proposal';
import { cuesFor } from './cues/cues';
import { trimPunctuation, typedWords } from './words';

const BEST_WORDS = 5;
const MOST_WORDS = 8;
/** Costs of a break, against the square of a line's distance in words from the best length. */
const BREAK_COST = {
  sentenceEnd: -10,
  clauseEnd: -3,
  beforePhrase: 3,
  midPhrase: 9,
  afterLeaningWord: 25,
};

/** Its full stop ends no sentence. */
const TITLE = /^(?:mrs?|ms|dr|st|prof)\.$/i;

/** What one character takes to sing, in English words. */
const WORTH = { hanzi: 0.55, kanji: 0.7, kana: 0.38, hangul: 0.5 };

/** A Japanese phrase runs on through its kana and its punctuation, and a polite お or ご opens the next. */
const BETWEEN_PHRASES =
  /(?<=[を、。！？」』])(?![、。！？」』])|(?<=[ぁ-ゖ])(?=[おご][一-鿿])|(?<=[ぁ-ゖ])(?<![おご])(?![ぁ-ゖー、。！？」』])/;
/** Kana alone show no phrases, and are cut where a breath runs out. */
const LONGEST_PHRASE = /.{1,16}[ぁぃぅぇぉっゃゅょんー、。]*/gu;

/** The words of a text that has no spaces. */
function piecesOf(typed: string): string[] {
  if (/[ぁ-ヺ]/.test(typed)) {
    return typed
      .split(BETWEEN_PHRASES)
      .flatMap(phrase => phrase.match(LONGEST_PHRASE)!);
  }
  const plain = simplified(typed);
  const starts = [...plain.matchAll(/[一-鿿]+/g)].flatMap(({ 0: run, index }) =>
    chineseWords(run).map(([from]) => index! + from),
  );
  return [...new Set([0, ...starts])].map((from, at, all) =>
    typed.slice(from, all[at + 1]),
  );
}

function lengthOf(word: string, language: Language): number {
  const count = (script: RegExp): number =>
    word.normalize('NFC').match(script)?.length ?? 0;
  return (
    count(/[一-鿿]/g) * (language === 'ja' ? WORTH.kanji : WORTH.hanzi) +
      count(/[ぁ-ー]/g) * WORTH.kana +
      count(/[가-힣]/g) * WORTH.hangul || 1
  );
}

export function breakIntoLines(text: string, language: Language): string[] {
  const pieces = typedWords(text).flatMap(typed =>
    piecesOf(typed).map((word, at, all) => ({
      word,
      space: at === all.length - 1 ? ' ' : '',
      length: lengthOf(word, language),
    })),
  );
  const words = pieces.map(({ word }) => word);
  const { leaningWords, trailingWords = [] } = cuesFor(language);
  const leans = (word: string): boolean =>
    leaningWords.includes(word.toLowerCase());
  // French sets its ! and ? after a space.
  const trails = (word: string): boolean =>
    /^[!?:;»।]/.test(word) || trailingWords.includes(trimPunctuation(word));

  function costOfBreakBefore(at: number): number {
    if (at < words.length && TITLE.test(words[at - 1])) {
      return BREAK_COST.afterLeaningWord;
    }
    if (at === words.length || /[.!?…。！？।]["”’」]?$/.test(words[at - 1])) {
      return BREAK_COST.sentenceEnd;
    }
    if (/[,;:—–，、；：]$/.test(words[at - 1])) {
      return BREAK_COST.clauseEnd;
    }
    if (leans(words[at - 1]) || trails(words[at])) {
      return BREAK_COST.afterLeaningWord;
    }
    return leans(words[at]) ? BREAK_COST.beforePhrase : BREAK_COST.midPhrase;
  }

  // best[n] is the cheapest way to set the first n words, and where its last line starts.
  const best = [{ cost: 0, from: 0 }];
  for (let to = 1; to <= words.length; to++) {
    best[to] = { cost: Infinity, from: 0 };
    const breakCost = costOfBreakBefore(to);
    for (let from = to - 1, length = 0; from >= 0; from--) {
      length += pieces[from].length;
      if (length > MOST_WORDS && from < to - 1) {
        break;
      }
      const cost = best[from].cost + (length - BEST_WORDS) ** 2 + breakCost;
      if (cost < best[to].cost) {
        best[to] = { cost, from };
      }
    }
  }
  const lines: string[] = [];
  for (let to = words.length; to > 0; to = best[to].from) {
    lines.push(
      pieces
        .slice(best[to].from, to)
        .map(({ word, space }) => word + space)
        .join('')
        .trimEnd(),
    );
  }
  return lines.reverse();
}
