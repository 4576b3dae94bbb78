import fs from 'node:fs';
import { fillCoversPack } from '../../../models/covers/fill';
import { filesUnder, newFolder } from '../../../test/folders';
import {
  buildTestPack,
  createPickedFile,
  expectFailed,
  expectInstalled,
  openPackService,
} from '../../../test/packs';
import { describeError } from '../../i18n';
import { MANIFEST } from '../manifest';

let pack;
let packBytes;

beforeAll(async () => {
  pack = await buildTestPack();
  packBytes = fs.readFileSync(pack.packPath);
});

function installBytes({ home, packs }, bytes, id = 'covers') {
  return packs.installFromFile(id, createPickedFile(home, bytes));
}

async function openInstalled() {
  const service = await openPackService(pack);
  await installBytes(service, packBytes);
  return service;
}

test('a pack installs from a file', async () => {
  expectInstalled(await openInstalled());
});

test.each([
  ['empty', () => Buffer.alloc(0), 'picked.bin is not a Linnet pack.'],
  [
    'text',
    () => Buffer.from('A poem about a linnet'),
    'picked.bin is not a Linnet pack.',
  ],
  [
    'truncated',
    () => packBytes.subarray(0, -1),
    'picked.bin is damaged or incomplete',
  ],
])('a file that is %s is rejected', async (_, getBytes, expectedMessage) => {
  const service = await openPackService(pack);
  await installBytes(service, getBytes());
  expectFailed(service, expectedMessage);
});

test('the covers pack is rejected as the Quality pack', async () => {
  const service = await openPackService(pack);
  await installBytes(service, packBytes, 'quality');
  expect(describeError(service.getPack('quality').error)).toBe(
    'picked.bin is another pack, not the Quality pack.',
  );
});

test('a corrupt file does not replace an installed pack', async () => {
  const service = await openInstalled();
  await installBytes(service, Buffer.from(packBytes).fill(0, 5000, 5010));

  expect(describeError(service.getPack().error)).toMatch(
    /damaged or incomplete/,
  );
  expectInstalled(service);
});

test('a valid file replaces an installed pack', async () => {
  const service = await openInstalled();
  fs.writeFileSync(`${service.home}/packs/covers/obsolete.bin`, 'obsolete');
  await installBytes(service, packBytes);
  expectInstalled(service);
});

test('a pack is still installed after a restart', async () => {
  const { home } = await openInstalled();
  expectInstalled(await openPackService(pack, { home }));
});

test('removing a pack deletes its files', async () => {
  const { home, packs, getPack } = await openInstalled();
  await packs.removePack('covers');

  expect(getPack().state).toBe('absent');
  expect(filesUnder(home)).toEqual([]);
});

/** Adapters that simulate a killed process: write number `writeLimit` completes, but its promise never settles. */
function haltAdapters({ downloads, engine, files }, writeLimit, onHalt) {
  let writeCount = 0;
  const countWrites =
    write =>
    async (...args) => {
      const result = await write(...args);
      writeCount++;
      return writeCount === writeLimit ? new Promise(() => onHalt()) : result;
    };
  return {
    downloads: { ...downloads, fetch: countWrites(downloads.fetch) },
    engine: { ...engine, unpack: countWrites(engine.unpack) },
    files: {
      ...files,
      move: countWrites(files.move),
      makeFolder: countWrites(files.makeFolder),
    },
  };
}

/** Downloads and removes the pack. Returns false if that needed `writeLimit` writes or more. */
async function runUntilHalted(home, writeLimit) {
  let onHalt;
  const halted = new Promise(resolve => (onHalt = () => resolve(false)));
  const overrideAdapters = adapters =>
    haltAdapters(adapters, writeLimit, onHalt);
  const { packs } = await openPackService(pack, { home, overrideAdapters });
  packs.downloadPack('covers');
  return Promise.race([halted, packs.removePack('covers').then(() => true)]);
}

test('a retry installs the pack after a kill at any write of a download or a removal', async () => {
  const statesAfterRestart = new Set();
  let isComplete = false;
  for (let writeLimit = 1; !isComplete; writeLimit++) {
    const home = newFolder();
    isComplete = await runUntilHalted(home, writeLimit);

    const service = await openPackService(pack, { home });
    statesAfterRestart.add(service.getPack().state);
    await service.packs.downloadPack('covers');
    expectInstalled(service);
  }
  expect(statesAfterRestart).toEqual(
    new Set(['absent', 'failed', 'installed']),
  );
});

test('the covers entry of manifest.json is current ("npm run packs -- covers" updates it)', async () => {
  const { listing } = await buildTestPack('covers', fillCoversPack);
  expect(MANIFEST.covers).toEqual(listing);
});
