/**
 * Text in any of the ten languages, for a PDF. Each character takes the first font that has it.
 * pdf-lib would drop fontkit's mark positioning, so glyphs are positioned here.
 */
import {
  beginText,
  endMarkedContent,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import type { PDFPage } from '@cantoo/pdf-lib';
import { FACES, hasGlyph, type Font, type PrintFace } from './fonts';

/** It stands for a character that no font has. */
const UNKNOWN = '?';
/** Joiners and variation selectors: they have no ink, and matter only to the character before. */
const MODIFIER = /[\u200c\u200d\ufe00-\ufe0f\u{e0000}-\u{e01ef}]/u;

/** Consecutive characters that use one font. */
type Run = { font: Font; text: string };
/** Positions are in ems, from the start of the text. */
type Shaped = {
  width: number;
  glyphs: { font: Font; code: string; x: number; y: number }[];
};

export type Typesetter = {
  /** In ems. */
  measure(text: string, face: PrintFace): number;
  write(
    page: PDFPage,
    text: string,
    at: { x: number; y: number; size: number; face: PrintFace },
  ): void;
};

function splitIntoRuns(text: string, fonts: Font[]): Run[] {
  const runs: Run[] = [];
  for (const character of text) {
    const lastRun = runs.at(-1);
    if (MODIFIER.test(character)) {
      if (lastRun && hasGlyph(lastRun.font, character)) {
        lastRun.text += character;
      }
      continue;
    }
    const font = fonts.find(candidate => hasGlyph(candidate, character));
    const run = font
      ? { font, text: character }
      : { font: fonts[0], text: UNKNOWN };
    if (lastRun?.font === run.font) {
      lastRun.text += run.text;
    } else {
      runs.push(run);
    }
  }
  return runs;
}

function shapeRun({ font, text }: Run): Shaped {
  const codes = font.embedded.encodeText(text).asString().match(/.{4}/g)!;
  const { unitsPerEm } = font.outlines;
  const { positions } = font.outlines.layout(text);
  let width = 0;
  const glyphs = positions!.map(({ xAdvance, xOffset, yOffset }, index) => {
    const x = width + xOffset / unitsPerEm;
    width += xAdvance / unitsPerEm;
    return { font, code: codes[index], x, y: yOffset / unitsPerEm };
  });
  return { width, glyphs };
}

/** Shaping reorders and merges letters, so a reader that copies the text is told what it says. */
function beginActualText(text: string): PDFOperator {
  return PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
    PDFName.of('Span'),
    `<</ActualText ${PDFHexString.fromText(text)}>>`,
  ]);
}

const rounded = (points: number): number => Math.round(points * 100) / 100;

/** `fonts` is the result of `loadFonts`. */
export function createTypesetter(fonts: Font[]): Typesetter {
  const runCache = new Map<string, Shaped>();
  function shapeText(text: string, face: PrintFace): Shaped {
    const shaped: Shaped = { width: 0, glyphs: [] };
    for (const run of splitIntoRuns(text, [
      fonts[FACES.indexOf(face)],
      ...fonts,
    ])) {
      const key = `${run.font.name} ${run.text}`;
      if (!runCache.has(key)) {
        runCache.set(key, shapeRun(run));
      }
      const { width, glyphs } = runCache.get(key)!;
      shaped.glyphs.push(
        ...glyphs.map(glyph => ({ ...glyph, x: shaped.width + glyph.x })),
      );
      shaped.width += width;
    }
    return shaped;
  }

  return {
    measure: (text, face) => shapeText(text, face).width,
    write(page, text, { x, y, size, face }) {
      const { glyphs } = shapeText(text, face);
      const operators = glyphs.flatMap((glyph, index) => {
        const previous = glyphs[index - 1] ?? { x: -x / size, y: -y / size };
        const glyphOperators = [
          moveText(
            rounded((glyph.x - previous.x) * size),
            rounded((glyph.y - previous.y) * size),
          ),
          showText(PDFHexString.of(glyph.code)),
        ];
        if (glyph.font === previous.font) {
          return glyphOperators;
        }
        const { name, embedded } = glyph.font;
        page.node.setFontDictionary(PDFName.of(name), embedded.ref);
        return [setFontAndSize(name, size), ...glyphOperators];
      });
      page.pushOperators(
        beginText(),
        beginActualText(text),
        ...operators,
        endMarkedContent(),
        endText(),
      );
    },
  };
}
