/**
 * Files can't join a transaction, so the transaction that makes a file useless lists it here.
 * Whenever the app dies, nothing is orphaned, and nothing unlisted is ever deleted.
 */
import type { Database, Statement } from '../platform/database';
import type { Files } from '../platform/files';

export type Stores = { database: Database; files: Files };

export function discard(path: string): Statement {
  return ['INSERT OR IGNORE INTO trash VALUES (?)', [path]];
}

export async function emptyTrash({ database, files }: Stores): Promise<void> {
  for (const { path } of await database.select<{ path: string }>(
    'SELECT path FROM trash',
  )) {
    await files.remove(path);
    await database.write([['DELETE FROM trash WHERE path = ?', [path]]]);
  }
}

/** Never throws: a file that won't go stays listed for the next sweep, and must not undo what listed it. */
export function sweep(stores: Stores): Promise<void> {
  return emptyTrash(stores).catch(() => {});
}
