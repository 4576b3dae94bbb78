/** `Database` on op-sqlite. */
import { open, type DB } from '@op-engineering/op-sqlite';
import {
  CONNECTION_PRAGMAS,
  DATABASE_FILE,
  type Database,
  type SqlValue,
} from '../database';
import { HOME } from './files';

export function openDatabase(): Database {
  const sqlite = open({ name: DATABASE_FILE, location: HOME });
  let isConfigured = false;

  function getConnection(): DB {
    if (!isConfigured) {
      CONNECTION_PRAGMAS.forEach(pragma => sqlite.executeSync(pragma));
      isConfigured = true;
    }
    return sqlite;
  }

  return {
    select: async <Row>(sql: string, values?: SqlValue[]) =>
      (await getConnection().execute(sql, values)).rows as Row[],
    async write(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length === 0) {
        return;
      }
      await getConnection().executeBatch(
        statements.map(([sql, values]) =>
          values?.length ? [sql, values] : [sql],
        ),
      );
    },
  };
}
