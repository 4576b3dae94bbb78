/** The signs that both kinds of staff share: the metre, bar lines and rests. */
import { WHOLE, type Value } from '../sheet/sheet';
import { across, glyph, GLYPHS, PEN, upright } from './marks';
import type { GlyphName, Mark } from './marks';
import type { Scribe } from './scribe';

export const METRE_WIDTH = 2.8;
/** What a double or a final bar line takes up, before its place. */
export const BAR_LINE_WIDTH = { single: 0, double: 0.55, final: 1 };
const RESTS = [
  'Whole',
  'Half',
  'Quarter',
  '8th',
  '16th',
  '32nd',
  '64th',
] as const;
const LONG_REST = { margin: 1.5, thickness: 0.8, figureY: -1.5 };

export type BarLine = keyof typeof BAR_LINE_WIDTH;

/** A number in the metre's figures, around its middle. */
function drawNumber(number: number, x: number, y: number): Mark[] {
  const { width } = GLYPHS.timeSig0;
  return [...String(number)].map((digit, at, { length }) => {
    const name = `timeSig${digit}` as GlyphName;
    return glyph(
      name,
      x + (at - (length - 1) / 2) * width - GLYPHS[name].width / 2,
      y,
    );
  });
}

export function drawMetre(
  beatsPerBar: number,
  { opening, height }: Scribe,
): Mark[] {
  const x = opening.width + METRE_WIDTH / 2;
  return [
    ...drawNumber(beatsPerBar, x, height / 2 - 1),
    ...drawNumber(WHOLE, x, height / 2 + 1),
  ];
}

/** It ends at `x`. */
export function drawBarLine(
  kind: BarLine,
  x: number,
  { height }: Scribe,
): Mark[] {
  const line = (right: number, pen: number): Mark =>
    upright(right - pen / 2, -PEN.staff / 2, height + PEN.staff / 2, pen);
  const last = line(x, kind === 'final' ? PEN.beam : PEN.thin);
  return kind === 'single'
    ? [last]
    : [line(x - BAR_LINE_WIDTH[kind], PEN.thin), last];
}

const restOf = ({ plain }: Value): GlyphName =>
  `rest${RESTS[Math.log2(WHOLE / plain)]}`;

export function halfRest(value: Value): number {
  return GLYPHS[restOf(value)].width / 2;
}

export const REST_DOT_WIDTH = 0.7;

export function drawRest(
  value: Value,
  x: number,
  { height, restSpace }: Scribe,
): Mark[] {
  const { beats, plain } = value;
  const y =
    plain === WHOLE ? restSpace.top : plain > 1 ? restSpace.bottom : height / 2;
  const rest = glyph(restOf(value), x - halfRest(value), y);
  const dotX =
    x + halfRest(value) + REST_DOT_WIDTH - GLYPHS.augmentationDot.width;
  const dotY = (restSpace.top + restSpace.bottom) / 2;
  return beats > plain ? [rest, glyph('augmentationDot', dotX, dotY)] : [rest];
}

export function drawLongRest(
  count: number,
  left: number,
  right: number,
  { height }: Scribe,
): Mark[] {
  const ends = [left + LONG_REST.margin, right - LONG_REST.margin];
  const middle = height / 2;
  return [
    across(ends[0], ends[1], middle, LONG_REST.thickness),
    ...ends.map(x => upright(x, middle - 1, middle + 1, PEN.thin)),
    ...drawNumber(count, (left + right) / 2, LONG_REST.figureY),
  ];
}
