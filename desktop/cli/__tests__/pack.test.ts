import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { fillCoversPack } from '../../../models/covers/fill';
import { filesUnder, newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import { buildTestPack, startPackServer } from '../../../test/packs';
import { expectInputError, writeTextFile } from '../../../test/songDirectory';
import { ROOT } from '../../folders';

let packPath;
let env;

beforeAll(async () => {
  ({ packPath } = await buildTestPack('covers', fillCoversPack));
});

beforeEach(() => {
  env = {
    LINNET_HOME: path.join(newFolder(), 'library'),
    LINNET_PACK_LOCATION: '',
  };
});

const runPack = (...args) => linnet(['pack', ...args], env);

function listInstalledIds() {
  return JSON.parse(runPack('list').stdout)
    .filter(({ state }) => state === 'installed')
    .map(({ id }) => id);
}

test('install reads a pack from a file', () => {
  expect(runPack('install', 'covers', packPath).status).toBe(0);
  expect(listInstalledIds()).toEqual(['covers']);
});

test('install downloads a pack from LINNET_PACK_LOCATION', async () => {
  const { location } = await startPackServer(packPath);

  // Asynchronous, because the server runs in this process.
  await promisify(execFile)(
    process.execPath,
    [path.join(ROOT, 'desktop/linnet.js'), 'pack', 'install', 'covers'],
    {
      env: { ...process.env, ...env, LINNET_PACK_LOCATION: `${location}/` },
    },
  );

  expect(listInstalledIds()).toEqual(['covers']);
});

test("remove deletes a pack's files", () => {
  runPack('install', 'covers', packPath);
  expect(runPack('remove', 'covers').status).toBe(0);
  expect(filesUnder(env.LINNET_HOME)).toEqual([]);
});

test.each([
  ['no file and no location', [], /No pack location/],
  [
    'a missing file',
    [path.join(newFolder(), 'missing.linnetpack')],
    /missing\.linnetpack/,
  ],
  ['a directory', [newFolder()], /not a Linnet pack/],
  ['a text file', [writeTextFile('la')], /not a Linnet pack/],
])('install rejects %s', (_, args, expectedMessage) => {
  expectInputError(runPack('install', 'covers', ...args), expectedMessage);
});
