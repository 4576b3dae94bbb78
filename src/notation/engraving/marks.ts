/**
 * What an engraving is made of, for the screen and the PDF to draw. Lengths are in staff spaces,
 * and y runs down from the staff's top line.
 */
import GLYPHS from '../../../assets/notation/glyphs.json';

export { GLYPHS };
export type GlyphName = keyof typeof GLYPHS;
export type Face = 'text' | 'bold';
export type Point = { x: number; y: number };

/** How far lettering reaches from its baseline, in ems, in the tallest of our scripts. */
export const LETTERS_REACH = { above: 0.9, below: 0.3 };

/** Thicknesses, after Bravura's. */
export const PEN = { staff: 0.11, stem: 0.13, thin: 0.16, beam: 0.5 };

type Extent = { top: number; bottom: number };

/** `x` is its left edge and `y` its baseline. */
export type TextMark = Extent &
  Point & {
    kind: 'text';
    text: string;
    face: Face;
    size: number;
    width: number;
  };

export type Mark =
  | TextMark
  | (Extent & Point & { kind: 'glyph'; name: GlyphName; scale: number })
  | (Extent & { kind: 'rule'; left: number; right: number })
  | (Extent & { kind: 'shape'; path: string });

/** The measures of a page or a screen. */
export type Setting = {
  width: number;
  /** The em of the lyrics. Other words are sized from it. */
  textSize: number;
  /** No bar is narrower than this. */
  leastBar: number;
  /** In ems. */
  measure(text: string, face: Face): number;
};

export function glyph(name: GlyphName, x: number, y: number, scale = 1): Mark {
  const { top, bottom } = GLYPHS[name];
  return {
    kind: 'glyph',
    name,
    x,
    y,
    scale,
    top: y + top * scale,
    bottom: y + bottom * scale,
  };
}

export function across(
  left: number,
  right: number,
  y: number,
  pen: number,
): Mark {
  return { kind: 'rule', left, right, top: y - pen / 2, bottom: y + pen / 2 };
}

export function upright(
  x: number,
  from: number,
  to: number,
  pen: number,
): Mark {
  const [top, bottom] = [Math.min(from, to), Math.max(from, to)];
  return { kind: 'rule', left: x - pen / 2, right: x + pen / 2, top, bottom };
}

/** A filled outline, from SVG's path commands and their points. */
export function shape(...steps: ['M' | 'L' | 'C', ...Point[]][]): Mark {
  const written = ({ x, y }: Point): string =>
    `${x.toFixed(2)},${y.toFixed(2)}`;
  const heights = steps.flatMap(([, ...points]) => points.map(({ y }) => y));
  return {
    kind: 'shape',
    path: `${steps.map(([letter, ...points]) => letter + points.map(written)).join('')}Z`,
    top: Math.min(...heights),
    bottom: Math.max(...heights),
  };
}

/** `align` is the share of its width that lies left of `x`. */
export function lettering(
  { measure }: Setting,
  text: string,
  {
    x,
    y,
    size,
    face = 'text',
    align = 0,
  }: Point & { size: number; face?: Face; align?: number },
): TextMark {
  const width = measure(text, face) * size;
  return {
    kind: 'text',
    text,
    face,
    size,
    width,
    x: x - align * width,
    y,
    top: y - LETTERS_REACH.above * size,
    bottom: y + LETTERS_REACH.below * size,
  };
}

export function topOf(marks: Mark[], atMost: number): number {
  return marks.reduce((top, mark) => Math.min(top, mark.top), atMost);
}

export function bottomOf(marks: Mark[], atLeast: number): number {
  return marks.reduce((bottom, mark) => Math.max(bottom, mark.bottom), atLeast);
}

const ACCIDENTALS = [
  'DoubleFlat',
  'Flat',
  'Natural',
  'Sharp',
  'DoubleSharp',
] as const;

export function accidentalFor(alter: number): GlyphName {
  return `accidental${ACCIDENTALS[alter + 2]}`;
}
