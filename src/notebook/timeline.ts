/** Time along a stave. It runs evenly from each dot to the next, and from the last to the stave's end. */
import type { Stave } from './engrave';
import { endOf } from './melodyLines';

type Mark = { x: number; startSec: number };

function interpolate(
  { dots, left, width }: Stave,
  from: keyof Mark,
  to: keyof Mark,
  value: number,
): number {
  const marks = [
    ...dots,
    { x: left + width, startSec: endOf(dots[dots.length - 1]) },
  ];
  const next = marks.findIndex(mark => mark[from] > value);
  if (next <= 0) {
    return marks[next === 0 ? 0 : marks.length - 1][to];
  }
  const [a, b] = [marks[next - 1], marks[next]];
  return a[to] + ((b[to] - a[to]) * (value - a[from])) / (b[from] - a[from]);
}

export function placeAt(stave: Stave, seconds: number): number {
  return interpolate(stave, 'startSec', 'x', seconds);
}

export function timeAt(stave: Stave, x: number): number {
  return interpolate(stave, 'x', 'startSec', x);
}
