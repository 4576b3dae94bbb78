/**
 * Pronounces a song's lines, and caches the latest result. The length estimate, every validation of
 * the form and the composer all read the same lyrics, and a Japanese line takes 2 ms without a JIT.
 */
import type { Pronouncer } from '../lyrics/pronouncer';
import type { Word } from '../score/score';
import type { Work } from '../work';

type WordsByLine = ReadonlyMap<string, Word[]>;

const latestResults = new WeakMap<Pronouncer, WordsByLine>();

export function* pronounceLines(
  lines: readonly string[],
  pronouncer: Pronouncer,
): Work<WordsByLine> {
  const cached = latestResults.get(pronouncer);
  const wordsByLine = new Map<string, Word[]>();
  for (const line of new Set(lines)) {
    wordsByLine.set(line, cached?.get(line) ?? pronouncer.words(line));
    yield;
  }
  latestResults.set(pronouncer, wordsByLine);
  return wordsByLine;
}
