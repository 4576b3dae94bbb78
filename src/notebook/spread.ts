/** The Notebook's pages: one on a narrow window, and on a wide one a page to each side of the fold. */

/** The narrowest window of a foldable opened flat. */
const OPEN_WIDTH = 640;

/** Distances from the left of the safe area. */
export type Page = { left: number; width: number };

/** A crease has no width; a hinge between two screens has. */
export type Fold = Page;

export function middleFold(width: number): Fold | undefined {
  return width >= OPEN_WIDTH ? { left: width / 2, width: 0 } : undefined;
}

export function pagesOf(
  width: number,
  margin: number,
  fold: Fold | undefined,
): Page[] {
  const edges = fold
    ? [
        [0, fold.left],
        [fold.left + fold.width, width],
      ]
    : [[0, width]];
  return edges.map(([from, to]) => ({
    left: from + margin,
    width: to - from - 2 * margin,
  }));
}
