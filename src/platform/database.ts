/** The SQLite file. Only `storage/` speaks SQL to it. Adapters enforce foreign keys. */

export const DATABASE_FILE = 'library.sqlite';

export type SqlValue = string | number | null;
export type Statement = [sql: string, values?: SqlValue[]];

export interface Database {
  select<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction. */
  write(statements: Statement[]): Promise<void>;
}
