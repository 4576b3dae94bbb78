/** Breaks prose into lines that can be sung in one breath. No word changes. */
import type { Language } from '../music/score/proposal';
import { cuesFor } from './cues/cues';
import { typedWords } from './words';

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

export function breakIntoLines(text: string, language: Language): string[] {
  const words = typedWords(text);
  const leans = (word: string): boolean =>
    cuesFor(language).leaningWords.includes(word.toLowerCase());

  function costOfBreakBefore(at: number): number {
    if (at === words.length || /[.!?…]["”’]?$/.test(words[at - 1])) {
      return BREAK_COST.sentenceEnd;
    }
    if (/[,;:—–]$/.test(words[at - 1])) {
      return BREAK_COST.clauseEnd;
    }
    if (leans(words[at - 1])) {
      return BREAK_COST.afterLeaningWord;
    }
    return leans(words[at]) ? BREAK_COST.beforePhrase : BREAK_COST.midPhrase;
  }

  // best[n] is the cheapest way to set the first n words, and where its last line starts.
  const best = [{ cost: 0, from: 0 }];
  for (let to = 1; to <= words.length; to++) {
    best[to] = { cost: Infinity, from: 0 };
    const breakCost = costOfBreakBefore(to);
    for (let from = Math.max(0, to - MOST_WORDS); from < to; from++) {
      const cost = best[from].cost + (to - from - BEST_WORDS) ** 2 + breakCost;
      if (cost < best[to].cost) {
        best[to] = { cost, from };
      }
    }
  }
  const lines: string[] = [];
  for (let to = words.length; to > 0; to = best[to].from) {
    lines.push(words.slice(best[to].from, to).join(' '));
  }
  return lines.reverse();
}
