/** `Database` on better-sqlite3. */
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CONNECTION_PRAGMAS,
  DATABASE_FILE,
  type Database,
  type SqlValue,
} from '../src/platform/database';

export function openDatabase(home: string): Database {
  const sqlite = new Sqlite(path.join(home, DATABASE_FILE));
  let isConfigured = false;

  function getConnection(): Sqlite.Database {
    if (!isConfigured) {
      CONNECTION_PRAGMAS.forEach(pragma => sqlite.exec(pragma));
      isConfigured = true;
    }
    return sqlite;
  }

  return {
    select: async <Row>(sql: string, values: SqlValue[] = []) =>
      getConnection().prepare(sql).all(values) as Row[],
    async write(statements) {
      const connection = getConnection();
      connection.transaction(() => {
        for (const [sql, values = []] of statements) {
          connection.prepare(sql).run(values);
        }
      })();
    },
  };
}
