import { open } from '@op-engineering/op-sqlite';
import { openDatabase } from '../database';

jest.mock('../files', () => ({ HOME: '/home' }));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

test('a corrupt database rejects the first query instead of throwing on open', async () => {
  open.mockReturnValue({
    executeSync() {
      throw new Error('file is not a database');
    },
  });
  const database = openDatabase();
  await expect(database.select('SELECT 1')).rejects.toThrow('not a database');
});

test('writing no statements succeeds', async () => {
  open.mockReturnValue({
    executeSync() {},
    executeBatch: () => Promise.reject(new Error('No SQL commands provided')),
  });
  await expect(openDatabase().write([])).resolves.toBeUndefined();
});
