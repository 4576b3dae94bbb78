/** Puts a page's runs in reading order: columns from left to right, each as rows from top to bottom. */
import { median } from '../../arithmetic';
import { joined, middleOf, type Run, typical } from './run';

const MIN_GUTTER_EM = 1.6;
const MIN_FACING_ROWS = 2;
/** How far a run may start, or be centred, from where the others of its column are. */
const ALIGNED_EM = 3;
/** Runs whose middles are nearer than this share of their height are on one row. */
const SAME_ROW = 0.5;
const MAX_GAP_IN_ROW_EM = 5;
/** A number farther from the words than this counts the lines in the margin. */
const MAX_GAP_TO_NUMBER_EM = 0.9;
const MAX_SIZE_RATIO_IN_ROW = 1.8;
/** Words read worse than this, as in handwriting, say nothing of their size, so only their boxes count. */
const BARELY_READ = 0.6;
const MAX_GAP_IN_HANDWRITING_HEIGHTS = 2.5;

/** What stands above or below side-by-side columns comes as a column of its own. */
export function readColumns(runs: Run[]): Run[][] {
  return splitColumns(runs)
    .filter(column => column.length > 0)
    .map(joinRows);
}

type Gutter = { x: number; facing: [Run, Run][] };

function splitColumns(runs: Run[]): Run[][] {
  const gutter = findGutter(runs.filter(isWordy));
  if (!gutter) {
    return [runs];
  }
  const em = typical(runs, 'em');
  const heights = gutter.facing.flat().map(run => run.y);
  const [top, bottom] = [Math.min(...heights) - em, Math.max(...heights) + em];
  const [above, left, right, below]: Run[][] = [[], [], [], []];
  for (const run of runs) {
    const side = run.right <= gutter.x ? 0 : 1;
    const column = gutter.facing.map(pair => pair[side]);
    const aligned = [(each: Run) => each.left, middleOf].some(
      edge => Math.abs(edge(run) - median(column.map(edge))) < ALIGNED_EM * em,
    );
    const inColumn = aligned && !crosses(run, gutter.x);
    if (run.y < top && (side === 0 || !inColumn)) {
      above.push(run);
    } else if (run.y > bottom && !inColumn) {
      below.push(run);
    } else {
      [left, right][side].push(run);
    }
  }
  const [first, ...others] = splitColumns(left);
  return [[...above, ...first], ...others, ...splitColumns(right), below];
}

/** The upright line with the most rows facing each other across it, and nothing written over it between them. */
function findGutter(runs: Run[]): Gutter | undefined {
  const em = typical(runs, 'em');
  const neighbours = runs.flatMap((run): [Run, Run][] => {
    const [nearest] = runs
      .filter(other => other.right < run.left && Math.abs(other.y - run.y) < em)
      .sort((a, b) => b.right - a.right);
    return nearest ? [[nearest, run]] : [];
  });
  return neighbours
    .map(([, { left: x }]) => ({
      x,
      facing: neighbours.filter(([a, b]) => a.right < x && b.left >= x),
    }))
    .filter(({ facing }) => facing.length >= MIN_FACING_ROWS)
    .sort((a, b) => b.facing.length - a.facing.length)
    .find(({ x, facing }) => {
      const heights = facing.map(([, run]) => run.y);
      const [top, bottom] = [Math.min(...heights), Math.max(...heights)];
      return (
        median(facing.map(([a, b]) => b.left - a.right)) >=
          MIN_GUTTER_EM * em &&
        !runs.some(run => crosses(run, x) && run.y > top && run.y < bottom)
      );
    });
}

function crosses(run: Run, x: number): boolean {
  return run.left < x - run.em && run.right > x;
}

function isWordy(run: Run): boolean {
  return run.letters > 0;
}

function joinRows(runs: Run[]): Run[] {
  const rows: Run[][] = [];
  for (const run of [...runs].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (
      row?.some(
        other =>
          run.y - other.y < SAME_ROW * Math.min(run.height, other.height),
      )
    ) {
      row.push(run);
    } else {
      rows.push([run]);
    }
  }
  return rows.flatMap(row => {
    const parts: Run[] = [];
    for (const run of row.sort((a, b) => a.left - b.left)) {
      const last = parts.at(-1);
      if (last && continuesRow(last, run)) {
        parts[parts.length - 1] = joined(last, run);
      } else {
        parts.push(run);
      }
    }
    return parts;
  });
}

function continuesRow(before: Run, run: Run): boolean {
  if (Math.max(before.confidence, run.confidence) < BARELY_READ) {
    return (
      run.left - before.right <
      MAX_GAP_IN_HANDWRITING_HEIGHTS * Math.max(before.height, run.height)
    );
  }
  const gapEm = (run.left - before.right) / typical([before, run], 'em');
  const alike = (key: 'em' | 'height'): boolean =>
    Math.max(before[key], run[key]) <
    MAX_SIZE_RATIO_IN_ROW * Math.min(before[key], run[key]);
  return isWordy(before) && isWordy(run)
    ? gapEm < MAX_GAP_IN_ROW_EM && (alike('em') || alike('height'))
    : gapEm < MAX_GAP_TO_NUMBER_EM;
}
