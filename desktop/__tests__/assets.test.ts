import { sum } from '../../src/arithmetic';
import { openFiles } from '../files';
import { ROOT } from '../folders';

test("the app's assets total less than 100 MB", async () => {
  const sizes = await openFiles(ROOT).sizes('assets');
  expect(sum(Object.values(sizes))).toBeLessThan(100e6);
});
