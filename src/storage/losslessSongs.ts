/** The songs that are still lossless, and the one transaction that makes a song compressed. */
import type { Database } from '../platform/database';
import type { Song } from './records';

export type LosslessSong = Pick<
  Song,
  'id' | 'title' | 'audioPath' | 'durationSec' | 'createdAt'
>;

/** A job that is making a version may be reading its parent's FLAC. */
const COMPRESSIBLE = `audioCodec = 'flac' AND id NOT IN (
  SELECT params ->> 'parentId' AS parent FROM jobs
  WHERE state NOT IN ('done', 'cancelled') AND parent IS NOT NULL
)`;

/** Shortest first, so that on a nearly full disk each song makes room for the next. */
export function listCompressible(database: Database): Promise<LosslessSong[]> {
  return database.select(
    `SELECT id, title, audioPath, durationSec, createdAt FROM songs
    WHERE ${COMPRESSIBLE} ORDER BY durationSec, createdAt`,
  );
}

/** Nothing for a song that has been deleted. */
export async function audioPathOf(
  database: Database,
  id: string,
): Promise<string | undefined> {
  const [song] = await database.select<Pick<Song, 'audioPath'>>(
    'SELECT audioPath FROM songs WHERE id = ?',
    [id],
  );
  return song?.audioPath;
}

/** Points the song at its copy and lists the original as trash, or does neither if it can no longer be compressed. */
export function adoptCopy(
  database: Database,
  { id, audioPath }: LosslessSong,
  copy: string,
): Promise<void> {
  return database.write([
    [
      `UPDATE songs SET audioPath = ?, audioCodec = 'aac' WHERE id = ? AND ${COMPRESSIBLE}`,
      [copy, id],
    ],
    [
      'INSERT OR IGNORE INTO trash SELECT ? FROM songs WHERE id = ? AND audioPath = ?',
      [audioPath, id, copy],
    ],
  ]);
}
