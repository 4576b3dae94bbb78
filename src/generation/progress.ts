/** How far a song has come. */
import type { Stage } from '../storage/records';

/** Told before each step how much of the stage is done. It stops the work by throwing. */
export type Watcher = (stage: Stage, done: number) => void;

/** Each stage's share of the whole, as it falls on a Standard song. */
const SHARES: Record<Stage, [from: number, to: number]> = {
  composing: [0, 0.1],
  singing: [0.1, 0.5],
  playing: [0.5, 0.8],
  mixing: [0.8, 1],
};

export function overallProgress(stage: Stage, done: number): number {
  const [from, to] = SHARES[stage];
  return from + (to - from) * done;
}
