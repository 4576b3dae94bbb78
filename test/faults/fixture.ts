/** The initial library and the pack server that the fault tests share. */
import fs from 'node:fs';
import path from 'node:path';
import { servePacks } from '../../dev/standIns/packServer';
import { writePack } from '../../models/packs/writePack';
import { MANIFEST, packFileName } from '../../src/packs/manifest';
import { newFolder } from '../folders';
import { readLibraryState } from './libraryState';
import {
  completeJob,
  createLineEditOrder,
  createPhotoOrder,
  createTextOrder,
  listVersionsByTitle,
  openServices,
  PHOTO_PATH,
  PHOTO_SIDE,
  SCENARIOS,
  TITLES,
} from './scenarios';

/** Two files of this size make a download of twelve pieces. */
const PACK_FILE_BYTES = 1_500_000;

async function startPackServer() {
  const [contents, served] = [newFolder(), newFolder()];
  for (const name of ['first.bin', 'second.bin']) {
    fs.writeFileSync(
      path.join(contents, name),
      Buffer.alloc(PACK_FILE_BYTES, name),
    );
  }
  const packFile = path.join(served, packFileName('covers'));
  const covers = await writePack('covers', contents, packFile);
  const { location, server } = await servePacks(served, 'good');
  return {
    server,
    packSource: { location, manifest: { ...MANIFEST, covers } },
  };
}

async function addInitialSongs(services) {
  await services.platform.images.draw(
    {
      side: PHOTO_SIDE,
      background: '#336699',
      shapes: [{ path: 'M0 0L512 256L0 512Z', colour: '#ffcc00' }],
    },
    PHOTO_PATH,
  );
  await completeJob(services, createTextOrder(TITLES.text));
  await completeJob(services, createPhotoOrder(TITLES.photo));
  const [parent] = await listVersionsByTitle(services, TITLES.photo);
  await completeJob(services, createLineEditOrder(parent));
}

export async function createFixture() {
  const { server, packSource } = await startPackServer();
  const template = newFolder();
  const services = await openServices(template, packSource);
  await addInitialSongs(services);
  await services.platform.database.select('PRAGMA wal_checkpoint(TRUNCATE)');

  function copyLibrary() {
    const home = newFolder();
    fs.cpSync(template, home, { recursive: true });
    return home;
  }

  /** Runs the scenario without a fault. */
  async function recordReferenceRun(scenario: string) {
    const home = copyLibrary();
    const operationNames: string[] = [];
    const recorded = await openServices(home, packSource, operation => {
      operationNames.push(operation.name);
      return operation.execute();
    });
    const startupCount = operationNames.length;
    await SCENARIOS[scenario](recorded);
    return {
      operations: operationNames
        .map((name, index) => ({ name, index }))
        .slice(startupCount),
      finalState: await readLibraryState(home, recorded),
    };
  }

  return {
    packSource,
    initialState: await readLibraryState(template, services),
    copyLibrary,
    recordReferenceRun,
    close: () => server.close(),
  };
}
