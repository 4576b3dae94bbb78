import { openDatabase } from '../../../desktop/database';
import { newFolder } from '../../../test/folders';
import { migrate } from '../schema';

test('a new library gets a version, and opening it again keeps its rows', async () => {
  const database = openDatabase(newFolder());
  await migrate(database);
  await database.write([['INSERT INTO trash VALUES (?)', ['kept']]]);

  await migrate(database);

  const [{ user_version: version }] = await database.select(
    'PRAGMA user_version',
  );
  expect(version).toBeGreaterThan(0);
  expect(await database.select('SELECT path FROM trash')).toEqual([
    { path: 'kept' },
  ]);
});

test('a library from a newer release is refused and left as it is', async () => {
  const database = openDatabase(newFolder());
  await database.write([['PRAGMA user_version = 999']]);

  await expect(migrate(database)).rejects.toMatchObject({
    key: 'generation.newerLibrary',
  });
  expect(await database.select('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a migration that fails part of the way changes nothing', async () => {
  const database = openDatabase(newFolder());
  await database.write([['CREATE TABLE jobs (id)']]);

  await expect(migrate(database)).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });
  expect(await database.select('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'jobs' },
  ]);
});
