/** The repository of jobs. A job ends in one transaction, which also discards the files it no longer needs. */
import {
  getCheckpointDirectory,
  getSongDirectory,
  getSourceDirectory,
} from './directories';
import { insertSong, joinGroup } from './library';
import { isVersion } from './orders';
import type { Job, WholeSong } from './records';
import { insert, update } from './sql';
import { discard, sweep, type Stores } from './trash';

const UNFINISHED = "state NOT IN ('done', 'cancelled')";
/** A row's state until the job's photo or recording is completely copied. It never leaves this module. */
const COPYING_MEDIA = 'copyingMedia';
/** A job with incomplete media or corrupt parameters can never run. */
const UNUSABLE = `(state = '${COPYING_MEDIA}' OR NOT json_valid(params))`;

export type JobStatus = Pick<Job, 'state' | 'stage' | 'progress' | 'error'>;
export type MediaCopy = { sourcePath: string; targetPath: string };

export interface JobRecords {
  /** Returns the unfinished jobs, oldest first. One that was running when the process died is paused and `cutOff`. */
  reopen(): Promise<(Job & { cutOff: boolean })[]>;
  /** Stores the job and its media atomically: after a failure or a crash, neither remains. */
  add(job: Job, mediaCopy?: MediaCopy): Promise<void>;
  save(id: string, status: JobStatus): Promise<void>;
  finish(job: Job, song: WholeSong): Promise<void>;
  cancel(job: Job): Promise<void>;
}

type JobIds = Pick<Job, 'id' | 'songId'>;

export function openJobRecords(stores: Stores): JobRecords {
  const { database, files } = stores;

  async function cancelJob({ id, songId }: JobIds): Promise<void> {
    await database.write([
      update('jobs', id, { state: 'cancelled', params: '{}' }),
      ...[
        getCheckpointDirectory(id),
        getSongDirectory(songId),
        getSourceDirectory(songId),
      ].map(discard),
    ]);
    await sweep(stores);
  }

  /** Never throws, so that the library opens on a full disk. The next `reopen` retries. */
  function cancelUnusableJob(job: JobIds): Promise<void> {
    return cancelJob(job).catch(() => {});
  }

  return {
    async reopen() {
      const unusableJobs = await database.select<JobIds>(
        `SELECT id, songId FROM jobs WHERE ${UNFINISHED} AND ${UNUSABLE}`,
      );
      for (const job of unusableJobs) {
        await cancelUnusableJob(job);
      }
      await sweep(stores);
      const rows = await database.select<
        Omit<Job, 'order'> & { params: string }
      >(
        `SELECT * FROM jobs WHERE ${UNFINISHED} AND NOT ${UNUSABLE} ORDER BY rowid`,
      );
      return rows.map(({ params, ...job }) => ({
        ...job,
        order: JSON.parse(params),
        state: job.state === 'failed' ? 'failed' : 'paused',
        cutOff: job.state === 'running',
      }));
    },
    async add({ order, ...job }, mediaCopy) {
      await database.write([
        insert('jobs', {
          ...job,
          state: mediaCopy ? COPYING_MEDIA : job.state,
          params: JSON.stringify(order),
        }),
      ]);
      if (!mediaCopy) {
        return;
      }
      try {
        await files.makeFolder(getSourceDirectory(job.songId));
        await files.copy(mediaCopy.sourcePath, mediaCopy.targetPath);
        await database.write([update('jobs', job.id, { state: job.state })]);
      } catch (error) {
        await cancelUnusableJob(job);
        throw error;
      }
    },
    save: (id, { state, stage, progress, error }) =>
      database.write([
        [
          `UPDATE jobs SET state = ?, stage = ?, progress = ?, error = ? WHERE id = ? AND ${UNFINISHED}`,
          [state, stage, progress, error, id],
        ],
      ]),
    async finish(job, song) {
      await database.write([
        ...(isVersion(job.order)
          ? [...insertSong(song), ...joinGroup(song)]
          : [
              insert('sources', { id: song.sourceId, ...job.order.source }),
              ...insertSong(song),
            ]),
        // An ended job keeps none of the user's words.
        update('jobs', job.id, { state: 'done', progress: 1, params: '{}' }),
        discard(getCheckpointDirectory(job.id)),
      ]);
      await sweep(stores);
    },
    cancel: cancelJob,
  };
}
