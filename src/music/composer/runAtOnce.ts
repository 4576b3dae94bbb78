/** For the short jobs, such as checking a form, that can't wait for slices. */
import type { Work } from '../work';

export function runAtOnce<T>(work: Work<T>): T {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}
