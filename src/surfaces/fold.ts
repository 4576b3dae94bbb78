/** Whether the screen's crease or hinge makes two pages of the window. */
import type { Fold } from '../notebook/spread';
import type { Rect } from '../platform/images';

/** Beside another app, the fold can lie at the window's very edge. */
const LEAST_PAGE_WIDTH = 240;

/** `left` and `right` are the safe area's edges, both measured from the window's left. */
export function foldWithin(
  crease: Rect,
  left: number,
  right: number,
): Fold | undefined {
  const narrowerPage = Math.min(
    crease.x - left,
    right - crease.x - crease.width,
  );
  return crease.height > crease.width && narrowerPage >= LEAST_PAGE_WIDTH
    ? { left: crease.x - left, width: crease.width }
    : undefined;
}
