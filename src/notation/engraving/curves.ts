/** Ties and slurs. One that crosses the end of a system runs to the edge, and is taken up on the next. */
import { clamp } from '../../arithmetic';
import { shape, type Mark, type Point } from './marks';
import { runsOf, type PlacedNote, type Stretch } from './scribe';
import type { Direction } from './stems';

const THICKNESS = { middle: 0.2, end: 0.05 };
const ARCH = { perLength: 0.12, least: 0.4, usual: 1, most: 2.5 };
/** A cubic curve rises this share of the way to its control points. */
const RISE = 0.75;
/** The length of a curve that comes in from the system before. */
export const LEAD_IN = 1.6;
const SHORT_OF_EDGE = 0.6;

/** How a scribe hangs curves on its notes. */
export type Hooks = {
  sideOf(notes: PlacedNote[]): Direction;
  /** `end` is -1 where a tie arrives, and 1 where it leaves. */
  tie(note: PlacedNote, side: Direction, end: Direction): Point;
  slur(note: PlacedNote, side: Direction): Point;
};

function curve(
  from: Point,
  to: Point,
  side: Direction,
  over: Point[] = [],
): Mark {
  const length = to.x - from.x;
  const at = (share: number, lift: number): Point => ({
    x: from.x + share * length,
    y: from.y + share * (to.y - from.y) + side * lift,
  });
  const needed = over.map(({ x, y }) => {
    const share = (x - from.x) / length;
    return (side * (y - at(share, 0).y)) / (4 * share * (1 - share));
  });
  const usual = clamp(ARCH.perLength * length, ARCH.least, ARCH.usual);
  const inner = Math.min(ARCH.most, Math.max(usual, ...needed)) / RISE;
  const outer = inner + THICKNESS.middle / RISE;
  const mark = shape(
    ['M', from],
    ['C', at(0.25, inner), at(0.75, inner), to],
    ['L', at(1, THICKNESS.end)],
    ['C', at(0.75, outer), at(0.25, outer), at(0, THICKNESS.end)],
  );
  const heights = [
    from.y,
    to.y,
    at(0.3, RISE * outer).y,
    at(0.7, RISE * outer).y,
  ];
  return { ...mark, top: Math.min(...heights), bottom: Math.max(...heights) };
}

const fromEdge = ({ x, y }: Point): Point => ({ x: x - LEAD_IN, y });
const toEdge = ({ y }: Point, right: number): Point => ({
  x: right - SHORT_OF_EDGE,
  y,
});

function drawTies({ notes, right }: Stretch, hooks: Hooks): Mark[] {
  return notes.flatMap((placed, at) => {
    const ties: Mark[] = [];
    if (at === 0 && placed.note.tiedFrom) {
      const side = hooks.sideOf([placed]);
      const to = hooks.tie(placed, side, -1);
      ties.push(curve(fromEdge(to), to, side));
    }
    if (placed.note.tiedTo) {
      const side = hooks.sideOf(notes.slice(at, at + 2));
      const from = hooks.tie(placed, side, 1);
      const next: PlacedNote | undefined = notes[at + 1];
      ties.push(
        curve(
          from,
          next ? hooks.tie(next, side, -1) : toEdge(from, right),
          side,
        ),
      );
    }
    return ties;
  });
}

function drawSlurs(
  { notes, right, before, after }: Stretch,
  hooks: Hooks,
): Mark[] {
  return runsOf(notes, ({ note }) => note.slur).flatMap(run => {
    const { slur } = run[0].note;
    if (slur === undefined) {
      return [];
    }
    const side = hooks.sideOf(run);
    const points = run.map(placed => hooks.slur(placed, side));
    if (before?.slur === slur) {
      points.unshift(fromEdge(points[0]));
    }
    if (after?.slur === slur) {
      points.push(toEdge(points[points.length - 1], right));
    }
    return [
      curve(points[0], points[points.length - 1], side, points.slice(1, -1)),
    ];
  });
}

export function drawCurves(stretch: Stretch, hooks: Hooks): Mark[] {
  return [...drawTies(stretch, hooks), ...drawSlurs(stretch, hooks)];
}
