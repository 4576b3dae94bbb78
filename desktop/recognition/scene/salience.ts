/** Finds the subject by where the language model looked as it named it. */
import type { Rect, Size } from '../../../src/platform/images';
import { GRID_SIDE } from './layout';
import type { Reply } from './replies';

/** Later tokens tend to name the surroundings. */
const SUBJECT_TOKENS = 4;

export function salientRegion(
  { glances }: Reply,
  size: Size,
): Rect | undefined {
  if (glances.length === 0) {
    return undefined;
  }
  const columns = new Float32Array(GRID_SIDE);
  const rows = new Float32Array(GRID_SIDE);
  const maps = glances.slice(0, SUBJECT_TOKENS).flat();
  for (const cells of maps) {
    const total = maps.length * cells.reduce((sum, share) => sum + share);
    cells.forEach((share, cell) => {
      columns[cell % GRID_SIDE] += share / total;
      rows[Math.floor(cell / GRID_SIDE)] += share / total;
    });
  }
  const [x, width] = span(columns, size.width);
  const [y, height] = span(rows, size.height);
  return { x, y, width, height };
}

/** The middle half of the attention, doubled: stray glances at far cells then count for nothing. */
function span(
  shares: Float32Array,
  lengthPx: number,
): [start: number, length: number] {
  const [low, middle, high] = [0.25, 0.5, 0.75].map(share =>
    quantile(shares, share),
  );
  const start = Math.max(0, middle - (high - low));
  const end = Math.min(1, middle + (high - low));
  return [start * lengthPx, (end - start) * lengthPx];
}

/** How far along, from 0 to 1, the shares add up to `wanted`. */
function quantile(shares: Float32Array, wanted: number): number {
  let cell = 0;
  let left = wanted;
  while (left > shares[cell]) {
    left -= shares[cell++];
  }
  return (cell + left / shares[cell]) / shares.length;
}
