/** Deleting songs: one transaction drops their rows and lists their files, and then the files go. */
import type { Statement } from '../platform/database';
import { Problem } from '../problem';
import { getSongDirectory, getSourceDirectory } from './directories';
import { PARENT_IN_USE } from './schema';
import { DROP_UNUSED_TAGS } from './tags';
import { discard, sweep, type Stores } from './trash';

function deletion(id: string): Statement[] {
  return [
    // The newest version that remains takes its place in playlists.
    [
      `UPDATE OR IGNORE playlistSongs SET songId = (
        SELECT heir.id FROM songs AS heir JOIN songs AS gone USING (groupId)
        WHERE gone.id = songId AND heir.id != songId ORDER BY heir.rowid DESC
      ) WHERE songId = ?`,
      [id],
    ],
    ['DELETE FROM songs WHERE id = ?', [id]],
    discard(getSongDirectory(id)),
  ];
}

const UNUSED_SOURCES =
  'FROM sources WHERE id NOT IN (SELECT sourceId FROM songs)';

/** Deletes all of these versions, or throws and deletes none. A source goes with the last song made from it. */
export async function deleteSongs(
  stores: Stores,
  ids: string[],
): Promise<void> {
  try {
    await stores.database.write([
      ...ids.flatMap(deletion),
      [
        `INSERT OR IGNORE INTO trash SELECT ? || id ${UNUSED_SOURCES}`,
        [getSourceDirectory('')],
      ],
      [`DELETE ${UNUSED_SOURCES}`],
      DROP_UNUSED_TAGS,
    ]);
  } catch (error) {
    throw String(error).includes(PARENT_IN_USE)
      ? new Problem('library.deleting.inUse')
      : error;
  }
  await sweep(stores);
}
