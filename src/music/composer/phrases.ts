/** Cuts lines into phrases: what is sung in one breath. */
import type { Word } from '../score/score';
import type { Lyric } from './brief';

/** What rhythm needs to know of a syllable. */
export type Accent = {
  stressed: boolean;
  endsWord: boolean;
  /** Punctuation follows. */
  pause: boolean;
  /** How many consonants lie between this vowel and the next. */
  consonants: number;
};

/** A syllable waiting for its note. */
export type Cue = Accent & {
  word: Word;
  wordIndex: number;
  syllableIndex: number;
  featured: boolean;
};

/** The cost of breathing at a place, against being one syllable off an even split. */
const BREATH_COSTS = {
  inWord: 50,
  afterWeakWord: 3,
  beforeWeakWord: -1.2,
  atPause: -3.5,
};
const FEWEST_SYLLABLES = 3;

export function cuesOf({ text, words, featured }: Lyric): Cue[] {
  return words.flatMap((word, wordIndex) => {
    const nextWord: Word | undefined = words[wordIndex + 1];
    return word.syllables.map(({ stressed, coda }, syllableIndex) => {
      const endsWord = syllableIndex === word.syllables.length - 1;
      const next = endsWord
        ? nextWord?.syllables[0]
        : word.syllables[syllableIndex + 1];
      return {
        stressed,
        endsWord,
        pause:
          endsWord &&
          /[,;:.!?…–—，、；：。！？।]/.test(
            text.slice(word.to, nextWord?.from),
          ),
        consonants: coda.length + (next?.onset.length ?? 0),
        word,
        wordIndex,
        syllableIndex,
        featured: wordIndex === featured,
      };
    });
  });
}

const isWeakWord = ({ stressed, word }: Cue): boolean =>
  !stressed && word.syllables.length === 1;

export function breathCost(before: Cue, after: Cue): number {
  if (!before.endsWord) {
    return BREATH_COSTS.inWord;
  }
  if (before.pause) {
    return BREATH_COSTS.atPause;
  }
  if (isWeakWord(before)) {
    return BREATH_COSTS.afterWeakWord;
  }
  return isWeakWord(after) ? BREATH_COSTS.beforeWeakWord : 0;
}

/** Pieces of at most `most` syllables, of like length, cut where a singer would breathe. */
export function splitForBreath(cues: Cue[], most: number): Cue[][] {
  const pieces: Cue[][] = [];
  let start = 0;
  while (cues.length - start > most) {
    const left = cues.length - start;
    const even = left / Math.ceil(left / most);
    let best = { length: most, cost: Infinity };
    for (let length = most; length > 0; length--) {
      const cost =
        Math.abs(length - even) +
        Math.max(0, FEWEST_SYLLABLES - Math.min(length, left - length)) +
        breathCost(cues[start + length - 1], cues[start + length]);
      if (cost < best.cost) {
        best = { length, cost };
      }
    }
    pieces.push(cues.slice(start, start + best.length));
    start += best.length;
  }
  return start < cues.length ? [...pieces, cues.slice(start)] : pieces;
}
