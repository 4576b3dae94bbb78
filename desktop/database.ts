/** `Database` on better-sqlite3. */
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  DATABASE_FILE,
  type Database,
  type SqlValue,
  type Statement,
} from '../src/platform/database';

export function openDatabase(home: string): Database {
  const sqlite = new Sqlite(path.join(home, DATABASE_FILE));
  sqlite.pragma('journal_mode = WAL');
  const write = sqlite.transaction((statements: Statement[]) => {
    for (const [sql, values = []] of statements) {
      sqlite.prepare(sql).run(values);
    }
  });
  return {
    select: async <Row>(sql: string, values: SqlValue[] = []) =>
      sqlite.prepare(sql).all(values) as Row[],
    write: async statements => write(statements),
  };
}
