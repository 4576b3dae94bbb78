/** Single lines: counting them, hearing their rhymes, and asking the model for another. */
import type { Pronouncer } from '../music/lyrics/pronouncer';
import { countSyllables, rhymes } from '../music/lyrics/rhyme';
import { deriveSeed } from '../music/random';
import type { Word } from '../music/score/score';
import type { Question } from '../platform/languageModel';
import { Problem } from '../problem';
import { askIfAble, type Asking } from './ask';
import { cleanLines, isRefusal } from './clean';
import { INSTRUCTIONS, lineTask } from './prompts';

const TEMPERATURE = 0.8;
const TOKENS_PER_LINE = 18;
const OPTIONS_PER_QUESTION = 3;

/** Everything that writing for one song needs. `song` comes from `describeSong`. */
export type Desk = Asking & {
  pronouncer: Pronouncer;
  song: string;
  seed: number;
};

export type LineRequest = {
  /** The stanza, and which of its lines to replace. */
  lines: readonly string[];
  index: number;
  syllables: { min: number; max: number };
  /** The line that it should rhyme with. */
  partner?: string;
};

export function questionFor(
  { song, seed }: Desk,
  task: string,
  lineCount: number,
): Question {
  // One more leaves room for a heading or a preamble.
  const maxLines = lineCount + 1;
  return {
    instructions: INSTRUCTIONS,
    prompt: `${song}\n\n${task}`,
    maxLines,
    maxTokens: maxLines * TOKENS_PER_LINE,
    temperature: TEMPERATURE,
    seed: deriveSeed(seed, task),
  };
}

/** A line with a word that can't be sung has none. */
function sungWords({ pronouncer }: Desk, line: string): Word[] {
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

/** A word doesn't rhyme with itself. */
export function linesRhyme(desk: Desk, first: string, second: string): boolean {
  const [a, b] = [first, second].map(line => sungWords(desk, line).at(-1));
  return (
    !!a && !!b && a.text.toLowerCase() !== b.text.toLowerCase() && rhymes(a, b)
  );
}

/** Other lines for one place in a stanza that fit by our own count, with those that rhyme first. There may be none. */
export async function suggestLines(
  desk: Desk,
  { lines, index, syllables, partner = '' }: LineRequest,
): Promise<string[]> {
  const task = lineTask(
    lines,
    index,
    OPTIONS_PER_QUESTION,
    (syllables.min + syllables.max) / 2,
    sungWords(desk, partner).at(-1)?.text,
  );
  const answer = await askIfAble(
    desk,
    questionFor(desk, task, OPTIONS_PER_QUESTION),
  );
  const rhyming = (line: string): number =>
    Number(linesRhyme(desk, line, partner));
  return (isRefusal(answer) ? [] : cleanLines(answer, lines))
    .filter(line => {
      const count = syllablesIn(desk, line);
      return count >= syllables.min && count <= syllables.max;
    })
    .sort((a, b) => rhyming(b) - rhyming(a));
}
