/** The arithmetic of places on a page. */
import { median, sum } from '../../arithmetic';
import type { Point } from '../../platform/recognition';

/** Turned clockwise about the origin, by radians. */
export function rotated({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function weightedMedian(
  items: { value: number; weight: number }[],
): number {
  let remaining = sum(items.map(item => item.weight)) / 2;
  return (
    [...items]
      .sort((a, b) => a.value - b.value)
      .find(item => (remaining -= item.weight) <= 0)?.value ?? NaN
  );
}

/** The straight line through most of the points, whatever a few others do (Theil and Sen's). */
export function trend(points: Point[]): (x: number) => number {
  const slopes = points.flatMap((a, index) =>
    points
      .slice(index + 1)
      .filter(b => b.x !== a.x)
      .map(b => ({
        value: (b.y - a.y) / (b.x - a.x),
        weight: Math.abs(b.x - a.x),
      })),
  );
  const slope = weightedMedian(slopes) || 0;
  const offset = median(points.map(({ x, y }) => y - slope * x)) || 0;
  return x => offset + slope * x;
}
