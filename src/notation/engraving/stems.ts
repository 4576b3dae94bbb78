/** Stems, with a flag for a note that stands alone and beams for a group. */
import { clamp } from '../../arithmetic';
import type { Value } from '../sheet/sheet';
import { glyph, PEN, shape, upright, type Mark, type Point } from './marks';

const FLAGS = ['8th', '16th', '32nd', '64th'] as const;
const BEAM_PITCH = 0.75;
const STUB = 1.1;
const STEEPEST = { rise: 1, slope: 0.2 };

/** Up is -1, as y runs down the page. */
export type Direction = -1 | 1;

/** The point is where the stem would meet the middle of its note. */
export type Stem = Point & Value;

export type Stemming = {
  direction: Direction;
  length: number;
  scale: number;
  /** A stem is lengthened to reach this line. */
  reach: number;
};

const beamsOn = ({ plain }: Value): number => Math.max(0, -Math.log2(plain));

/** A beam follows the outer notes by half their distance, and lies level if an inner note stands out. */
function slopeOf(stems: Stem[], direction: Direction): number {
  const [first, last] = [stems[0], stems[stems.length - 1]];
  const outer = Math.max(direction * first.y, direction * last.y);
  if (first === last || stems.some(({ y }) => direction * y > outer)) {
    return 0;
  }
  const rise = clamp((last.y - first.y) / 2, -STEEPEST.rise, STEEPEST.rise);
  return clamp(rise / (last.x - first.x), -STEEPEST.slope, STEEPEST.slope);
}

/** The line on which the stems end. */
export function tipsOf(
  stems: Stem[],
  { direction, length, scale, reach }: Stemming,
): (x: number) => number {
  const slope = slopeOf(stems, direction);
  const extra =
    BEAM_PITCH * Math.max(0, ...stems.map(stem => beamsOn(stem) - 2));
  const least = (length + extra - (slope ? 0.25 : 0)) * scale;
  const furthest = Math.max(
    ...stems.map(
      ({ x, y }) =>
        Math.max(direction * y + least, direction * reach) -
        direction * slope * x,
    ),
  );
  return x => direction * furthest + slope * x;
}

/** Where the beams at one depth start and stop. A lone short note gets a stub, towards the note that completes it. */
function spansAt(stems: Stem[], depth: number): [number, number][] {
  const has = (at: number): boolean =>
    at in stems && beamsOn(stems[at]) > depth;
  return stems.flatMap(({ x, beat, plain }, at): [number, number][] => {
    if (!has(at) || has(at - 1)) {
      return [];
    }
    let end = at;
    while (has(end + 1)) {
      end++;
    }
    const leads = at === 0 || (at + 1 in stems && beat % (2 * plain) === 0);
    return [
      end > at ? [x, stems[end].x] : leads ? [x, x + STUB] : [x - STUB, x],
    ];
  });
}

/** Each stem starts `inset` away from its point. */
export function drawStems(
  stems: Stem[],
  stemming: Stemming,
  inset: number,
): Mark[] {
  const { direction, scale } = stemming;
  const tipAt = tipsOf(stems, stemming);
  const lines = stems.map(({ x, y }) =>
    upright(
      x,
      y + direction * inset,
      tipAt(x) - direction * PEN.stem,
      PEN.stem,
    ),
  );
  if (stems.length === 1) {
    const [{ x }] = stems;
    const flag = FLAGS[beamsOn(stems[0]) - 1];
    const way = direction < 0 ? 'Up' : 'Down';
    const extra = BEAM_PITCH * Math.max(0, beamsOn(stems[0]) - 2) * scale;
    const y = tipAt(x) - direction * extra;
    return flag
      ? [...lines, glyph(`flag${flag}${way}`, x - PEN.stem / 2, y, scale)]
      : lines;
  }

  const beams = FLAGS.flatMap((_, depth) =>
    spansAt(stems, depth).map(([from, to]) => {
      const [left, right] = [from - PEN.stem / 2, to + PEN.stem / 2];
      const corner = (x: number, inward: number): Point => ({
        x,
        y: tipAt(x) - direction * scale * (depth * BEAM_PITCH + inward),
      });
      return shape(
        ['M', corner(left, 0)],
        ['L', corner(right, 0)],
        ['L', corner(right, PEN.beam)],
        ['L', corner(left, PEN.beam)],
      );
    }),
  );
  return [...lines, ...beams];
}
