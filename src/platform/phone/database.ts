/** `Database` on op-sqlite. */
import { open } from '@op-engineering/op-sqlite';
import { DATABASE_FILE, type Database, type SqlValue } from '../database';
import { HOME } from './files';

export function openDatabase(): Database {
  const sqlite = open({ name: DATABASE_FILE, location: HOME });
  sqlite.executeSync('PRAGMA journal_mode = WAL');
  sqlite.executeSync('PRAGMA foreign_keys = ON');
  return {
    select: async <Row>(sql: string, values?: SqlValue[]) =>
      (await sqlite.execute(sql, values)).rows as Row[],
    async write(statements) {
      await sqlite.executeBatch(
        statements.map(([sql, values]) =>
          values?.length ? [sql, values] : [sql],
        ),
      );
    },
  };
}
