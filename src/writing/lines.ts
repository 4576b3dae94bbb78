/** Single lines: counting them, hearing their rhymes, and asking the model for another. */
import type { Pronouncer } from '../music/lyrics/pronouncer';
import { countSyllables, rhymes } from '../music/lyrics/rhyme';
import { deriveSeed } from '../music/random';
import type { Language } from '../music/score/proposal';
import type { Word } from '../music/score/score';
import type { Question } from '../platform/languageModel';
import { Problem } from '../problem';
import { askIfAble, type Asking } from './ask';
import { cleanLines, isRefusal } from './clean';
import { instructionsFor } from './prompts';
import { syllablesFor, VERSE_HABITS } from './verseHabits';

const TEMPERATURE = 0.6;
/** A line that is longer than this is prose. */
const PROSE_SYLLABLES = 20;
/** A line that is asked for again has to come out differently. */
const RETRY_TEMPERATURE = 0.8;

/** Everything that writing for one song needs. `song` comes from `describeSong`. */
export type Desk = Asking & {
  language: Language;
  pronouncer: Pronouncer;
  song: string;
  seed: number;
};

export type LineRequest = {
  /** The task that the line's stanza answers. */
  task: string;
  /** The stanza's lines above it. */
  above: readonly string[];
  /** Lines that it must not repeat. */
  known: readonly string[];
  tries: number;
  /** How far a line is from what is wanted, by our own count. The search stops at 0. */
  missOf(line: string): number;
};

export function questionFor(
  { song, seed, language }: Desk,
  task: string,
  lineCount: number,
): Question {
  return {
    instructions: instructionsFor(language),
    prompt: `${song}\n\n${task}`,
    maxLines: lineCount,
    // One more line leaves room for a heading or a preamble.
    maxTokens: (lineCount + 1) * VERSE_HABITS[language].tokensPerLine,
    temperature: TEMPERATURE,
    seed: deriveSeed(seed, task),
  };
}

/** A line with a word that can't be sung has none. */
export function sungWords(
  { pronouncer }: Pick<Desk, 'pronouncer'>,
  line: string,
): Word[] {
  try {
    return pronouncer.words(line);
  } catch (error) {
    if (error instanceof Problem) {
      return [];
    }
    throw error;
  }
}

export function syllablesIn(desk: Desk, line: string): number {
  return countSyllables(sungWords(desk, line));
}

export function singableLines(
  desk: Desk,
  answer: string,
  known: readonly string[],
): string[] {
  const { example } = VERSE_HABITS[desk.language];
  return cleanLines(answer, [...known, ...example]).filter(line => {
    const syllables = syllablesIn(desk, line);
    return (
      syllables > 0 && syllables <= syllablesFor(desk.language, PROSE_SYLLABLES)
    );
  });
}

/** A word doesn't rhyme with itself. */
export function linesRhyme(desk: Desk, first: string, second: string): boolean {
  const [a, b] = [first, second].map(line => sungWords(desk, line).at(-1));
  return (
    !!a && !!b && a.text.toLowerCase() !== b.text.toLowerCase() && rhymes(a, b)
  );
}

/** The best of a few tries at a stanza's next line, if the model gives any. */
export async function suggestLine(
  desk: Desk,
  { task, above, known, tries, missOf }: LineRequest,
): Promise<string | undefined> {
  let best: { line?: string; miss: number } = { miss: Infinity };
  for (let attempt = 0; attempt < tries && best.miss > 0; attempt++) {
    const answer = await askIfAble(desk, {
      ...questionFor(desk, task, 1),
      answerSoFar: above.map(line => `${line}\n`).join(''),
      temperature: RETRY_TEMPERATURE,
      seed: deriveSeed(desk.seed, task, above.length, attempt),
    });
    if (!answer || isRefusal(answer)) {
      break;
    }
    for (const line of singableLines(desk, answer, [...known, ...above])) {
      const miss = missOf(line);
      best = miss < best.miss ? { line, miss } : best;
    }
  }
  return best.line;
}
