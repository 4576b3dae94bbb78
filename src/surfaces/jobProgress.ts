/** Shows the song that is being made on the lock screen, in the Dynamic Island or in a notification. */
import { shallow } from 'zustand/vanilla/shallow';
import type { Jobs, LiveJob } from '../generation/jobs';
import { i18n } from '../i18n';
import type { Progress, Surfaces } from '../platform/surfaces';
import { headingOf } from '../storage/orders';
import { percent } from '../ui/figures';

/** Android drops a notification's updates beyond a few a second, and might drop the pause. */
const LEAST_GAP_MS = 1000;

export const isAtWork = ({ state }: LiveJob): boolean =>
  state === 'running' || state === 'queued';

function progressOf(jobs: LiveJob[]): Progress | null {
  const job =
    jobs.find(({ state }) => state === 'running') ??
    jobs.find(isAtWork) ??
    // One that a crash cut off waits for a tap, so opening the app would not carry it on.
    jobs.find(({ state, cutOff }) => state === 'paused' && !cutOff);
  if (!job) {
    return null;
  }
  const paused = job.state === 'paused';
  return {
    title: headingOf(job.order).title,
    status: i18n.t(
      paused ? 'surfaces.paused' : `create.generating.stages.${job.stage}`,
    ),
    percent: percent(job.progress),
    paused,
  };
}

/** Returns the function that ends it. */
export function showJobs(surfaces: Surfaces, store: Jobs['store']): () => void {
  const current = (): Progress | null =>
    progressOf(Object.values(store.getState().jobs));
  let shown: Progress | null = null;
  let shownAtMs = 0;
  function show(progress: Progress | null): void {
    shown = progress;
    shownAtMs = Date.now();
    surfaces.showProgress(progress);
  }

  // This also clears what an earlier launch left behind.
  show(current());
  const unsubscribe = store.subscribe(() => {
    const now = current();
    const urgent = now?.title !== shown?.title || now?.paused !== shown?.paused;
    const due = Date.now() - shownAtMs >= LEAST_GAP_MS;
    if (urgent || (due && !shallow(now, shown))) {
      show(now);
    }
  });
  return () => {
    unsubscribe();
    show(null);
  };
}
