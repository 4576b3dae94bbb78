/** The repository of jobs. A job ends in one transaction, which also discards the files it no longer needs. */
import { checkpointFolder, songFolder, sourceFolder } from './folders';
import { insertSong, joinGroup } from './library';
import { isVersion } from './orders';
import type { Job, WholeSong } from './records';
import { insert, update } from './sql';
import { discard, sweep, type Stores } from './trash';

const UNFINISHED = "state NOT IN ('done', 'cancelled')";

export type JobStatus = Pick<Job, 'state' | 'stage' | 'progress' | 'error'>;

export interface JobRecords {
  /** The unfinished jobs, oldest first. One that was running when the app died comes back paused and `cutOff`. */
  reopen(): Promise<(Job & { cutOff: boolean })[]>;
  add(job: Job): Promise<void>;
  save(id: string, status: JobStatus): Promise<void>;
  finish(job: Job, song: WholeSong): Promise<void>;
  cancel(job: Job): Promise<void>;
}

export function openJobRecords(stores: Stores): JobRecords {
  const { database } = stores;
  return {
    async reopen() {
      await sweep(stores);
      const rows = await database.select<
        Omit<Job, 'order'> & { params: string }
      >(`SELECT * FROM jobs WHERE ${UNFINISHED} ORDER BY rowid`);
      return rows.map(({ params, ...job }) => ({
        ...job,
        order: JSON.parse(params),
        state: job.state === 'failed' ? 'failed' : 'paused',
        cutOff: job.state === 'running',
      }));
    },
    add: ({ order, ...job }) =>
      database.write([
        insert('jobs', { ...job, params: JSON.stringify(order) }),
      ]),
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
        discard(checkpointFolder(job.id)),
      ]);
      await sweep(stores);
    },
    async cancel({ id, songId }) {
      await database.write([
        update('jobs', id, { state: 'cancelled', params: '{}' }),
        ...[checkpointFolder(id), songFolder(songId), sourceFolder(songId)].map(
          discard,
        ),
      ]);
      await sweep(stores);
    },
  };
}
