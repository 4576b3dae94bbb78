/** From a recogniser's boxes to the verse that the page holds. */
import type { Language } from '../../music/score/proposal';
import type { Size } from '../../platform/images';
import type { TextBox } from '../../platform/recognition';
import { readColumns } from './columns';
import { findHeadings } from './headings';
import { languageOf } from '../../music/lyrics/language';
import { level } from './level';
import { type Run, textOf, type TextRange } from './run';
import { joinColumns, splitAtGaps } from './stanzas';
import {
  findMarginalia,
  findNeverSung,
  findStrayBlocks,
  isWorthSinging,
} from './strays';
import { joinTurnovers } from './turnovers';

export type { TextRange };

export type FoundLine = {
  text: string;
  /** Counts from 0, in reading order. */
  stanza: number;
  /** False for headings, authors, page numbers, watermarks and stray signs, which the user can tick back. */
  kept: boolean;
  /** Words that may be misread. */
  doubtful: TextRange[];
  /** Where the line is on the photo; a wrapped line has several. */
  outlines: TextBox['corners'][];
};

export type Page = { title?: string; language?: Language; lines: FoundLine[] };

export function readPage(boxes: TextBox[], size: Size): Page {
  const { runs, askew } = level(boxes);
  const columns = readColumns(runs);
  const { stanzas, title } = findVerse(columns);
  const verse = stanzas.flat();
  const offered = isWorthSinging(verse, size);
  return {
    title: offered ? title : undefined,
    language: offered ? languageOf(textOf(verse)) : undefined,
    lines: listLines([...columns.flat(), ...askew], stanzas, offered),
  };
}

/** The kept lines, with a blank line between stanzas. */
export function pageText(lines: FoundLine[]): string {
  return lines
    .filter(line => line.kept && line.text.trim())
    .map((line, index, kept) =>
      index > 0 && line.stanza !== kept[index - 1].stanza
        ? `\n${line.text}`
        : line.text,
    )
    .join('\n');
}

function findVerse(columns: Run[][]): { stanzas: Run[][]; title?: string } {
  const neverSung = findNeverSung(columns.flat());
  const blocksByColumn = columns.map(column => {
    const rows = without(column, neverSung);
    return splitAtGaps(without(rows, findMarginalia(rows)));
  });
  const blocks = blocksByColumn.flat();
  const strays = findStrayBlocks(blocks);
  const headings = findHeadings(without(blocks, strays));
  const stanzasByColumn = blocksByColumn.map(column =>
    without(column, strays)
      .map(block => without(block, headings.rows))
      .filter(block => block.length > 0),
  );
  return {
    stanzas: joinColumns(stanzasByColumn.map(joinTurnovers)),
    title: headings.title,
  };
}

/** The verse's lines, with every row that was left out at its place among them. */
function listLines(
  rows: Run[],
  stanzas: Run[][],
  offered: boolean,
): FoundLine[] {
  const verseAt = new Map(
    stanzas.flatMap((lines, stanza) =>
      lines.flatMap(line =>
        line.outlines.map(outline => [outline, { line, stanza }] as const),
      ),
    ),
  );
  let stanza = 0;
  return rows.flatMap(row => {
    const verse = verseAt.get(row.outlines[0]);
    const { text, doubtful, outlines } = verse?.line ?? row;
    stanza = verse?.stanza ?? stanza;
    const isTurnover = outlines[0] !== row.outlines[0];
    return isTurnover
      ? []
      : [
          {
            text,
            stanza,
            kept: offered && verse !== undefined,
            doubtful,
            outlines,
          },
        ];
  });
}

function without<T>(items: T[], unwanted: T[]): T[] {
  return items.filter(item => !unwanted.includes(item));
}
