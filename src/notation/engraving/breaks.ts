/**
 * Chooses where systems end, for the whole song at once: evenly filled, with sections starting
 * afresh and bars in pairs. A bar is divided only if it can't fit on a system by itself.
 */
import type { Work } from '../../music/work';
import type { Column } from './columns';
import { fill, Row } from './spacing';

/** Springs shorter than this share of their length no longer show the rhythm. */
const TIGHTEST = 0.55;

const COSTS = {
  system: 0.05,
  /** Against the square of the share of a system that is spare, or lacking. */
  loose: 1,
  tight: 4,
  sectionInside: 0.4,
  oddBar: 0.06,
  onBeat: 0.1,
  offBeat: 0.5,
  /** Before a chord that changes during a note. */
  inNote: 2,
  overflow: 100,
};

/** What it costs to open a system on each column. */
function openingCosts(
  columns: Column[],
  startOf: (at: number) => number,
  width: number,
): number[] {
  let sectionBar = 1;
  let fits = true;
  return columns.map(({ line, bar, beat, entry }, at) => {
    if (!line) {
      const cost = !entry
        ? COSTS.inNote
        : beat % 1
          ? COSTS.offBeat
          : COSTS.onBeat;
      return fits || beat === bar.beat ? Infinity : cost;
    }
    if (line === 'final') {
      return 0;
    }
    let end = at + 1;
    while (!columns[end].line) {
      end++;
    }
    fits =
      fill(columns.slice(at, end), startOf(at), TIGHTEST).widthBefore(
        columns[end],
      ) <= width;
    sectionBar = bar.opens ? bar.number : sectionBar;
    return ((bar.number - sectionBar) % 2) * COSTS.oddBar;
  });
}

/** The column that opens each system, and then the final bar line. `startOf` gives the width of a system's clef and signatures. */
export function* chooseBreaks(
  columns: Column[],
  startOf: (at: number) => number,
  width: number,
): Work<number[]> {
  const opening = openingCosts(columns, startOf, width);
  const totals = columns.map((_, at) => (at === 0 ? 0 : Infinity));
  const cameFrom = columns.map(() => 0);

  for (let from = 0; from < columns.length - 1; from++) {
    if (totals[from] === Infinity) {
      continue;
    }
    const [tight, easy] = [TIGHTEST, 1].map(
      stretch => new Row(startOf(from), stretch),
    );
    let cost = totals[from] + COSTS.system;
    let found = false;
    for (let to = from + 1; to < columns.length; to++) {
      const added = columns[to - 1];
      tight.add(added);
      easy.add(added);
      cost +=
        to - 1 > from && added.line === 'double' ? COSTS.sectionInside : 0;
      if (opening[to] === Infinity) {
        continue;
      }
      const overflows = tight.widthBefore(columns[to]) > width;
      if (overflows && found) {
        break;
      }
      found = true;
      const spare = 1 - easy.widthBefore(columns[to]) / width;
      const filling = overflows
        ? COSTS.overflow
        : spare ** 2 * (spare > 0 ? COSTS.loose : COSTS.tight);
      if (cost + opening[to] + filling < totals[to]) {
        totals[to] = cost + opening[to] + filling;
        cameFrom[to] = from;
      }
    }
    yield;
  }

  const breaks = [columns.length - 1];
  while (breaks[0] > 0) {
    breaks.unshift(cameFrom[breaks[0]]);
  }
  return breaks;
}
