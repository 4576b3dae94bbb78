import fs from 'node:fs/promises';
import { openDatabase } from '../../../desktop/database';
import { newFolder } from '../../../test/folders';
import { toStorageProblem } from '../errors';

test('recognises a real ENOSPC from the file system', async () => {
  const problem = await fs.writeFile('/dev/full', 'x').catch(toStorageProblem);

  expect(problem.key).toBe('generation.diskFull');
});

test('recognises a real SQLITE_FULL', async () => {
  const database = openDatabase(newFolder());
  await database.select('PRAGMA max_page_count = 2');

  const problem = await database
    .write([['CREATE TABLE large AS SELECT zeroblob(100000)']])
    .catch(toStorageProblem);

  expect(problem.key).toBe('generation.diskFull');
});

test('recognises a full disk on iOS by its code, in any language', () => {
  const error = Object.assign(new Error('Das Volume ist voll.'), {
    code: 'NSCocoaErrorDomain:640',
  });

  expect(toStorageProblem(error).key).toBe('generation.diskFull');
});

test('recognises SQLite failing to open on a full disk', () => {
  const problem = toStorageProblem(new Error('disk I/O error'));

  expect(problem.key).toBe('generation.storageFailed');
});

test.each([new Error('EACCES: permission denied'), 'text', null, undefined])(
  'ignores %p',
  error => {
    expect(toStorageProblem(error)).toBeUndefined();
  },
);
