/** The lyrics as the Song screen sets them: every line cut at its words, and each word timed. */
import type { SectionKind } from '../music/score/proposal';
import type { Line, Score } from '../music/score/score';
import { timeWords } from '../music/score/time';

/** A word stays marked this long after its last note, so that the mark doesn't blink between words. */
const LINGER_SEC = 0.35;
/** A jump lands this long before a line's first note, to catch the breath and the consonant. */
const LEAD_IN_SEC = 0.3;
/** The lead-in shrinks to this when the line before is still being sung. */
const LEAST_LEAD_IN_SEC = 0.08;
/** Later than this into a line, "previous" goes to the start of the same line. */
const RESTART_AFTER_SEC = 1.5;

/** A word with the punctuation and space around it. A line's pieces join up to its text. */
export type Piece = {
  before: string;
  word: string;
  after: string;
  startSec: number;
  endSec: number;
};

export type SheetLine = {
  text: string;
  /** Set on the first line of a section. */
  opens?: SectionKind;
  /** Where playback goes when the line is tapped. */
  cueSec: number;
  pieces: Piece[];
};

function cut(score: Score, line: Line): Piece[] {
  const { text, words } = line;
  // Punctuation belongs to the word before it, unless a space parts them and none follows.
  const starts = words.map(({ from }, index) => {
    if (index === 0) {
      return 0;
    }
    const opening = /\s(\S*)$/.exec(text.slice(words[index - 1].to, from));
    return from - (opening?.[1].length ?? 0);
  });
  return timeWords(score, line).map(({ startSec, endSec }, index) => {
    const { from, to } = words[index];
    return {
      before: text.slice(starts[index], from),
      word: text.slice(from, to),
      after: text.slice(to, starts[index + 1]),
      startSec,
      endSec,
    };
  });
}

export function lyricSheet(score: Score): SheetLine[] {
  let silentFromSec = 0;
  return score.sections.flatMap(section =>
    section.lines
      .filter(line => line.words.length > 0)
      .map((line, index) => {
        const pieces = cut(score, line);
        const { startSec } = pieces[0];
        const leadIn = Math.min(
          LEAD_IN_SEC,
          Math.max(LEAST_LEAD_IN_SEC, startSec - silentFromSec),
        );
        silentFromSec = pieces[pieces.length - 1].endSec;
        return {
          text: line.text,
          opens: index === 0 ? section.kind : undefined,
          cueSec: Math.max(0, startSec - leadIn),
          pieces,
        };
      }),
  );
}

function lastBegun<T>(
  items: T[],
  startOf: (item: T) => number,
  seconds: number,
): number {
  const coming = items.findIndex(item => startOf(item) > seconds);
  return (coming < 0 ? items.length : coming) - 1;
}

/** The line that is being sung or was sung last; -1 before the first. */
export function lineAt(sheet: SheetLine[], seconds: number): number {
  return lastBegun(sheet, line => line.cueSec, seconds);
}

/** The word that is being sung, if any is. */
export function wordAt(
  sheet: SheetLine[],
  seconds: number,
): { line: number; word: number } | undefined {
  const line = lineAt(sheet, seconds);
  const pieces = sheet[line]?.pieces ?? [];
  const word = lastBegun(pieces, piece => piece.startSec, seconds);
  return word >= 0 && seconds < pieces[word].endSec + LINGER_SEC
    ? { line, word }
    : undefined;
}

/** From 0 at the current line's first word to 1 at its last. */
export function shareSung(sheet: SheetLine[], seconds: number): number {
  const pieces = sheet[lineAt(sheet, seconds)]?.pieces ?? [];
  return (
    Math.max(
      0,
      lastBegun(pieces, piece => piece.startSec, seconds),
    ) / Math.max(1, pieces.length - 1)
  );
}

export function previousCue(sheet: SheetLine[], seconds: number): number {
  const line = lineAt(sheet, seconds);
  const restart = line >= 0 && seconds - sheet[line].cueSec > RESTART_AFTER_SEC;
  return sheet[restart ? line : line - 1]?.cueSec ?? 0;
}

export function nextCue(
  sheet: SheetLine[],
  seconds: number,
): number | undefined {
  return sheet[lineAt(sheet, seconds) + 1]?.cueSec;
}
