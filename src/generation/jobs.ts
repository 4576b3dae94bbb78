/** Runs jobs one at a time, and keeps their state both in the library and where screens can watch it. */
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { describeError } from '../i18n';
import type { Score } from '../music/score/score';
import { Problem } from '../problem';
import { toStorageProblem } from '../storage/errors';
import {
  getCheckpointDirectory,
  getSongDirectory,
  getSourceDirectory,
} from '../storage/directories';
import type { JobRecords, JobStatus, MediaCopy } from '../storage/jobRecords';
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

/** Aborts the run of a job that was paused or cancelled. */
class JobStopped extends Error {}

/** Points the order at the job's own copy of its photo or recording, which outlives the draft's. */
function relocateMedia(
  order: Order,
  songId: string,
): { order: Order; mediaCopy?: MediaCopy } {
  if (isVersion(order) || !order.source.mediaPath) {
    return { order };
  }
  const sourcePath = order.source.mediaPath;
  const targetPath = `${getSourceDirectory(songId)}/${sourcePath.split('/').pop()}`;
  return {
    order: { ...order, source: { ...order.source, mediaPath: targetPath } },
    mediaCopy: { sourcePath, targetPath },
  };
}

/** The engine's read errors name the file that is missing or corrupt. */
function describeJobError(error: unknown, jobId: string): string {
  const isCheckpointError =
    String(error).includes(getCheckpointDirectory(jobId)) &&
    !toStorageProblem(error);
  return describeError(
    isCheckpointError ? new Problem('generation.checkpointDamaged') : error,
  );
}

export async function openJobs(
  studio: Studio,
  records: JobRecords,
  library: Library,
): Promise<Jobs> {
  const { files } = studio;
  const reopenedJobs = await records.reopen();
  const store: Jobs['store'] = createStore(() => ({
    jobs: Object.fromEntries(reopenedJobs.map(job => [job.id, job])),
  }));
  const runExclusive = pLimit(1);
  let isInBackground = false;

  const getJob = (id: string): LiveJob => store.getState().jobs[id];
  const listJobIds = (...states: JobState[]): string[] =>
    Object.keys(store.getState().jobs).filter(id =>
      states.includes(getJob(id).state),
    );

  function updateJob(id: string, changes: Partial<LiveJob>): void {
    store.setState(({ jobs }) => ({
      jobs: { ...jobs, [id]: { ...jobs[id], ...changes } },
    }));
  }

  async function saveStatus(
    id: string,
    changes: Partial<JobStatus>,
  ): Promise<void> {
    updateJob(id, changes);
    // A failed status write, as on a full disk, is harmless: the job reopens paused.
    await records.save(id, getJob(id)).catch(() => {});
  }

  function createWatcher(id: string): Watcher {
    const startTime = Date.now();
    const startProgress = getJob(id).progress;
    return (stage, stageProgress) => {
      if (getJob(id).state !== 'running') {
        throw new JobStopped();
      }
      const progress = overallProgress(stage, stageProgress);
      if (progress > getJob(id).progress) {
        const elapsedSec = (Date.now() - startTime) / 1000;
        const totalSec = elapsedSec / (progress - startProgress);
        updateJob(id, { secondsLeft: Math.ceil(totalSec * (1 - progress)) });
        saveStatus(id, { stage, progress });
      }
    };
  }

  async function runJob(id: string): Promise<void> {
    const job = getJob(id);
    if (job.state !== 'queued') {
      return;
    }
    const watcher = createWatcher(id);
    try {
      await saveStatus(id, { state: 'running' });
      const production = await productionOf(studio, library, job);
      const score = job.score ?? (await production.writeScore());
      updateJob(id, { score });
      await requireSpaceForSong(files, score.durationSec * (1 - job.progress));
      const destination = {
        folder: getSongDirectory(job.songId),
        checkpoint: getCheckpointDirectory(id),
      };
      const song = await production.record(score, destination, watcher);
      if (getJob(id).state !== 'cancelled') {
        await records.finish(job, song);
        updateJob(id, { state: 'done', progress: 1, secondsLeft: 0 });
      }
    } catch (error) {
      if (!(error instanceof JobStopped) && getJob(id).state !== 'cancelled') {
        await saveStatus(id, {
          state: 'failed',
          error: describeJobError(error, id),
        });
      }
    }
  }

  async function enqueueJob(id: string): Promise<void> {
    updateJob(id, { cutOff: false });
    await saveStatus(id, { state: isInBackground ? 'paused' : 'queued' });
    runExclusive(runJob, id);
  }

  async function resumeJobs(ids: string[]): Promise<void> {
    isInBackground = false;
    await Promise.all(ids.map(enqueueJob));
  }

  async function commitCancellation(id: string): Promise<void> {
    // The job may have finished while the cancellation was queued.
    if (getJob(id).state !== 'cancelled') {
      return;
    }
    try {
      await records.cancel(getJob(id));
    } catch (error) {
      // Its row and files still exist, so the job must stay visible.
      updateJob(id, { state: 'failed', error: describeError(error) });
      throw error;
    }
  }

  return {
    store,
    async start(requestedOrder) {
      const songId = uuid();
      const { order, mediaCopy } = relocateMedia(requestedOrder, songId);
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
      await records.add(job, mediaCopy);
      updateJob(job.id, { ...job, score });
      await enqueueJob(job.id);
      return job;
    },
    async cancel(id) {
      if (getJob(id).state === 'done') {
        return;
      }
      updateJob(id, { state: 'cancelled' });
      await runExclusive(commitCancellation, id);
    },
    async retry(id) {
      if (getJob(id).state !== 'failed') {
        return;
      }
      updateJob(id, { stage: 'composing', progress: 0, error: null });
      // A corrupt checkpoint may have caused the failure.
      await Promise.all([
        runExclusive(() => files.remove(getCheckpointDirectory(id))),
        enqueueJob(id),
      ]);
    },
    async pause() {
      isInBackground = true;
      await Promise.all(
        listJobIds('queued', 'running').map(id =>
          saveStatus(id, { state: 'paused' }),
        ),
      );
    },
    wake: () =>
      resumeJobs(listJobIds('paused').filter(id => !getJob(id).cutOff)),
    resume: () => resumeJobs(listJobIds('paused')),
  };
}
