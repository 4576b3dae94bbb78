/** The SQLite file. Only `storage/` speaks SQL to it. */

export const DATABASE_FILE = 'library.sqlite';

/**
 * Adapters run these before the first query rather than on opening, so that a corrupt file rejects
 * that query instead of crashing the launch. `synchronous = FULL` makes a commit durable before
 * the files that it discards are deleted.
 */
export const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
];

export type SqlValue = string | number | null;
export type Statement = [sql: string, values?: SqlValue[]];

export interface Database {
  select<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction. */
  write(statements: Statement[]): Promise<void>;
}
