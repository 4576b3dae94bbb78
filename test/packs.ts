/** A small covers pack, and the pack service on the real desktop adapters and a loopback server. */
import fs from 'node:fs';
import path from 'node:path';
import { openDownloads } from '../desktop/downloads';
import { openEngine } from '../desktop/engine';
import { openFiles } from '../desktop/files';
import { servePacks } from '../dev/standIns/packServer';
import { writePack } from '../models/packs/writePack';
import { describeError } from '../src/i18n';
import { reopenPacks } from '../src/packs/packs';
import { filesUnder, newFolder } from './folders';

/** Five download pieces long. The period is prime, so no two pieces are equal. */
const MODEL = Buffer.alloc(1_200_000).map((_, index) => index % 251);
const MODEL_PATH = 'nested/model.bin';

const servers = [];
afterAll(() => servers.forEach(server => server.close().closeAllConnections()));

export async function buildTestPack(id = 'covers', fillDirectory = writeModel) {
  const contentDirectory = newFolder();
  await fillDirectory(contentDirectory);
  const packPath = path.join(newFolder(), `${id}.linnetpack`);
  return { packPath, listing: await writePack(id, contentDirectory, packPath) };
}

function writeModel(directory) {
  const modelPath = path.join(directory, MODEL_PATH);
  fs.mkdirSync(path.dirname(modelPath));
  fs.writeFileSync(modelPath, MODEL);
}

/** `rangeStarts` collects the first byte offset of each request. */
export async function startPackServer(packPath, mode = 'good') {
  const { location, server } = await servePacks(path.dirname(packPath), mode);
  const rangeStarts = [];
  server.on('request', ({ headers }) =>
    rangeStarts.push(Number(/\d+/.exec(headers.range))),
  );
  servers.push(server);
  return { location, rangeStarts };
}

/** `overrideAdapters` receives the real adapters and returns those that replace them. */
export async function openPackService(
  { packPath, listing },
  {
    mode = 'good',
    home = newFolder(),
    overrideAdapters = _adapters => ({}),
  } = {},
) {
  const { location, rangeStarts } = await startPackServer(packPath, mode);
  const adapters = {
    downloads: openDownloads(home, location, {
      covers: listing,
      quality: listing,
    }),
    engine: openEngine(home, path.join(home, 'packs')),
    files: openFiles(home),
  };
  const packs = await reopenPacks({
    ...adapters,
    ...overrideAdapters(adapters),
  });
  const getPack = (id = 'covers') => packs.store.getState()[id];
  return { home, packs, rangeStarts, getPack };
}

export function createPickedFile(home, bytes) {
  return {
    name: 'picked.bin',
    sizeBytes: bytes.length,
    keep: async destination =>
      fs.writeFileSync(path.join(home, destination), bytes),
  };
}

export function expectInstalled({ home, getPack }) {
  const installedPath = `packs/covers/${MODEL_PATH}`;
  expect(getPack()).toMatchObject({
    state: 'installed',
    sizeBytes: MODEL.length,
  });
  expect(filesUnder(home)).toEqual([installedPath]);
  expect(fs.readFileSync(path.join(home, installedPath)).equals(MODEL)).toBe(
    true,
  );
}

export function expectFailed({ home, getPack }, expectedMessage) {
  expect(getPack().state).toBe('failed');
  expect(describeError(getPack().error)).toMatch(expectedMessage);
  expect(fs.existsSync(path.join(home, 'packs/covers'))).toBe(false);
}
