/** The engraving as the screen lists it: one row for each system, sized for a window and timed. */
import type { Score } from '../music/score/score';
import { secondsAt } from '../music/score/time';
import type { Work } from '../music/work';
import { engrave, type Engraving } from './engraving/engrave';
import type { System } from './engraving/system';
import type { Staff } from './staff';
import { textWidth } from './textWidth';

/** Above and below each system, in staff spaces. */
const MARGIN = 1.25;

/** In points. `left` and `width` are the staff's, and `space` is the distance between two lines of notation. */
export type Measures = {
  left: number;
  width: number;
  space: number;
  textSize: number;
  leastBar: number;
};

/** `top` is its place in the list, and `staffTop` the staff's place in it. */
export type Row = {
  system: System;
  top: number;
  height: number;
  staffTop: number;
  /** The moment of each of the system's stops. */
  seconds: number[];
};

export type Scroll = Omit<Engraving, 'systems'> &
  Measures & { rows: Row[]; height: number };

export function* layOutScroll(
  score: Score,
  staff: Staff,
  measures: Measures,
): Work<Scroll> {
  const { width, space, textSize, leastBar } = measures;
  const { systems, ...engraving } = yield* engrave(score, staff, {
    width: width / space,
    textSize: textSize / space,
    leastBar: leastBar / space,
    measure: textWidth,
  });
  let height = 0;
  const rows = systems.map(system => {
    const staffTop = Math.ceil((MARGIN - system.top) * space);
    const row = {
      system,
      top: height,
      height: staffTop + Math.ceil((system.bottom + MARGIN) * space),
      staffTop,
      seconds: system.stops.map(({ beat }) => secondsAt(score, beat)),
    };
    height += row.height;
    return row;
  });
  return { ...engraving, ...measures, rows, height };
}

export function rowAt({ rows }: Scroll, seconds: number): Row {
  return (
    rows.find(row => seconds < row.seconds[row.seconds.length - 1]) ??
    rows[rows.length - 1]
  );
}
