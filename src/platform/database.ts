/** The SQLite file. Only `storage/` speaks SQL to it. */

export type SqlValue = string | number | null;
export type Statement = [sql: string, values?: SqlValue[]];

export interface Database {
  select<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction. */
  write(statements: Statement[]): Promise<void>;
}
