/** How far a song has come. */
import type { Stage } from '../storage/records';

/** Told before each step how much of the stage is done. It stops the work by throwing. */
export type Watcher = (stage: Stage, done: number) => void;

/** Each stage's range of overall progress, in proportion to its CPU time on a Standard song. */
const STAGE_RANGES: Record<Stage, [from: number, to: number]> = {
  composing: [0, 0.1],
  singing: [0.1, 0.35],
  playing: [0.35, 0.8],
  mixing: [0.8, 1],
};

export function overallProgress(stage: Stage, done: number): number {
  const [from, to] = STAGE_RANGES[stage];
  return from + (to - from) * done;
}
