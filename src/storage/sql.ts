/** Statements from records. Table and column names come from our code; values are always bound. */
import type { SqlValue, Statement } from '../platform/database';

type Columns = Record<string, SqlValue>;

export function insert(table: string, row: Columns): Statement {
  const columns = Object.keys(row);
  return [
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row),
  ];
}

export function update(table: string, id: string, changes: Columns): Statement {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return [
    `UPDATE ${table} SET ${assignments.join()} WHERE id = ?`,
    [...Object.values(changes), id],
  ];
}
