/** Runs jobs one at a time, and keeps their state both in the library and where screens can watch it. */
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { describeError } from '../i18n';
import type { Score } from '../music/score/score';
import { checkpointFolder, songFolder, sourceFolder } from '../storage/folders';
import type { JobRecords, JobStatus } from '../storage/jobRecords';
import type { Library } from '../storage/library';
import { isVersion } from '../storage/orders';
import type { Job, JobState, Order } from '../storage/records';
import type { Studio } from './makeSong';
import { productionOf } from './production';
import { overallProgress, type Watcher } from './progress';
import { requireSpaceForSong } from './space';

export type LiveJob = Job & {
  score?: Score;
  secondsLeft?: number;
  cutOff?: boolean;
};

export interface Jobs {
  store: StoreApi<{ jobs: Record<string, LiveJob> }>;
  /** Throws a `Problem`, and stores nothing, if the order can't be made. */
  start(order: Order): Promise<Job>;
  cancel(id: string): Promise<void>;
  retry(id: string): Promise<void>;
  /** For when the app leaves the screen. */
  pause(): Promise<void>;
  /** For when it comes back. A job that a crash cut off may be what crashed, so it waits for `resume`. */
  wake(): Promise<void>;
  resume(): Promise<void>;
}

/** Ends the run of a job that was paused or cancelled. */
class Stopped extends Error {}

/** A job takes its own copy of a photo or recording, which outlives the draft's. */
function withOwnMedia(
  order: Order,
  songId: string,
): { order: Order; copy?: [from: string, to: string] } {
  if (isVersion(order) || !order.source.mediaPath) {
    return { order };
  }
  const brought = order.source.mediaPath;
  const mediaPath = `${sourceFolder(songId)}/${brought.split('/').pop()}`;
  return {
    order: { ...order, source: { ...order.source, mediaPath } },
    copy: [brought, mediaPath],
  };
}

export async function openJobs(
  studio: Studio,
  records: JobRecords,
  library: Library,
): Promise<Jobs> {
  const { files } = studio;
  const reopened = await records.reopen();
  const store: Jobs['store'] = createStore(() => ({
    jobs: Object.fromEntries(reopened.map(job => [job.id, job])),
  }));
  const inTurn = pLimit(1);
  let away = false;

  const jobOf = (id: string): LiveJob => store.getState().jobs[id];
  const idsIn = (...states: JobState[]): string[] =>
    Object.keys(store.getState().jobs).filter(id =>
      states.includes(jobOf(id).state),
    );

  function show(id: string, changes: Partial<LiveJob>): void {
    store.setState(({ jobs }) => ({
      jobs: { ...jobs, [id]: { ...jobs[id], ...changes } },
    }));
  }

  async function save(id: string, changes: Partial<JobStatus>): Promise<void> {
    show(id, changes);
    // A status that can't be written, as on a full disk, costs nothing: the job reopens paused.
    await records.save(id, jobOf(id)).catch(() => {});
  }

  function watch(id: string): Watcher {
    const start = { time: Date.now(), progress: jobOf(id).progress };
    return (stage, done) => {
      if (jobOf(id).state !== 'running') {
        throw new Stopped();
      }
      const progress = overallProgress(stage, done);
      if (progress > jobOf(id).progress) {
        const pace =
          (Date.now() - start.time) / 1000 / (progress - start.progress);
        show(id, { secondsLeft: Math.ceil(pace * (1 - progress)) });
        save(id, { stage, progress });
      }
    };
  }

  async function run(id: string): Promise<void> {
    const job = jobOf(id);
    if (job.state !== 'queued') {
      return;
    }
    const watcher = watch(id);
    try {
      await save(id, { state: 'running' });
      const production = await productionOf(studio, library, job);
      const score = job.score ?? (await production.writeScore());
      show(id, { score });
      await requireSpaceForSong(files, score.durationSec * (1 - job.progress));
      const to = {
        folder: songFolder(job.songId),
        checkpoint: checkpointFolder(id),
      };
      const song = await production.record(score, to, watcher);
      if (jobOf(id).state !== 'cancelled') {
        await records.finish(job, song);
        show(id, { state: 'done', progress: 1, secondsLeft: 0 });
      }
    } catch (error) {
      if (!(error instanceof Stopped) && jobOf(id).state !== 'cancelled') {
        await save(id, { state: 'failed', error: describeError(error) });
      }
    }
  }

  async function enqueue(id: string): Promise<void> {
    show(id, { cutOff: false });
    await save(id, { state: away ? 'paused' : 'queued' });
    inTurn(run, id);
  }

  async function carryOn(ids: string[]): Promise<void> {
    away = false;
    await Promise.all(ids.map(enqueue));
  }

  return {
    store,
    async start(asked) {
      const songId = uuid();
      const { order, copy } = withOwnMedia(asked, songId);
      const production = await productionOf(studio, library, { songId, order });
      const score = await production.check();
      const job: Job = {
        id: uuid(),
        songId,
        order,
        state: 'queued',
        stage: 'composing',
        progress: 0,
        error: null,
      };
      await records.add(job);
      try {
        if (copy) {
          await files.makeFolder(sourceFolder(songId));
          await files.copy(...copy);
        }
      } catch (error) {
        await records.cancel(job);
        throw error;
      }
      show(job.id, { ...job, score });
      await enqueue(job.id);
      return job;
    },
    async cancel(id) {
      if (jobOf(id).state === 'done') {
        return;
      }
      show(id, { state: 'cancelled' });
      await inTurn(async () => {
        if (jobOf(id).state === 'cancelled') {
          await records.cancel(jobOf(id));
        }
      });
    },
    async retry(id) {
      if (jobOf(id).state !== 'failed') {
        return;
      }
      show(id, { stage: 'composing', progress: 0, error: null });
      // A damaged checkpoint may be why it failed.
      await Promise.all([
        inTurn(() => files.remove(checkpointFolder(id))),
        enqueue(id),
      ]);
    },
    async pause() {
      away = true;
      await Promise.all(
        idsIn('queued', 'running').map(id => save(id, { state: 'paused' })),
      );
    },
    wake: () => carryOn(idsIn('paused').filter(id => !jobOf(id).cutOff)),
    resume: () => carryOn(idsIn('paused')),
  };
}
