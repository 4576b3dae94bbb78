/** From a recogniser's boxes to the verse that the page holds. */
import type { Language } from '../../music/score/proposal';
import type { Size } from '../../platform/images';
import type { TextBox } from '../../platform/recognition';

/** Offsets into a line's text, as `slice` takes them. */
export type TextRange = { start: number; end: number };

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

export function readPage(boxes: TextBox[], _size: Size): Page {
  const lines = [...boxes]
    .sort((a, b) => a.corners[0].y - b.corners[0].y)
    .map(({ text, corners }) => ({
      text,
      stanza: 0,
      kept: /\p{L}/u.test(text),
      doubtful: [],
      outlines: [corners],
    }));
  return { lines };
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
