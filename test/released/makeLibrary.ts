/**
 * Makes the sample library of a release, which every later release must open.
 * Run once per release, and commit the result: npx tsx test/released/makeLibrary.ts VERSION
 */
import fs from 'node:fs';
import path from 'node:path';
import { createJSONStorage } from 'zustand/middleware';
import { emptyDraft } from '../../src/create/draft';
import { replaceDraft, useDraft } from '../../src/create/draftStore';
import { withText } from '../../src/create/lyrics/stanzas';
import { useFlags } from '../../src/settings/flags';
import { listCompressible } from '../../src/storage/losslessSongs';
import { createAsyncStorage } from '../asyncStorage';
import {
  completeJob,
  createLineEditOrder,
  createTextOrder,
  listVersionsByTitle,
} from '../faults/scenarios';
import { servicesAt } from '../services';

const outputDirectory = path.join(__dirname, process.argv[2]);
const home = path.join(outputDirectory, 'home');

/** The original is compressed, and its line edit stays lossless. */
async function addSongs(services) {
  const { compressor, platform } = services;
  await completeJob(services, createTextOrder('Kettle Song'));
  const [original] = await listVersionsByTitle(services, 'Kettle Song');
  await completeJob(services, createLineEditOrder(original));
  const losslessSongs = await listCompressible(platform.database);
  await compressor.compress(
    losslessSongs.filter(song => song.id === original.id),
    {},
  );
  return listVersionsByTitle(services, 'Kettle Song');
}

async function organizeSongs(services, [original, version]) {
  const { library, tags, playlists, signals, search } = services;
  const rules = { hearted: true, mostPlayed: false };
  await library.setHearted(version.id, true);
  await tags.add(original.groupId, 'Café');
  await playlists.save({ id: 'manual', name: 'Morning', smart: false, rules }, [
    version.id,
    original.id,
  ]);
  await playlists.save({ id: 'smart', name: 'Loved', smart: true, rules }, []);
  await signals.addListen({
    songId: version.id,
    at: Date.now(),
    secondsPlayed: 15,
  });
  await signals.setEnabled('format', false);
  await search.updateIndex();
}

async function addPausedJob({ jobs }) {
  await jobs.pause();
  await jobs.start(createTextOrder('Unfinished Song'));
}

/** Stores a draft and flags through the app's own stores, and saves what async-storage would hold. */
async function writeAsyncStorage() {
  const storage = createAsyncStorage();
  for (const store of [useDraft, useFlags]) {
    store.persist.setOptions({ storage: createJSONStorage(() => storage) });
  }
  replaceDraft({
    ...withText(emptyDraft(1), 'Rain on the window\nTea in the pot'),
    chosen: { styleId: 'folk' },
    typed: { title: 'Rainy Day', tempo: '96' },
  });
  useFlags.setState({ librarySort: 'title', compressAfterDays: 30 });
  const items = {
    draft: await storage.getItem('draft'),
    flags: await storage.getItem('flags'),
  };
  fs.writeFileSync(
    path.join(outputDirectory, 'asyncStorage.json'),
    `${JSON.stringify(items, null, 2)}\n`,
  );
}

async function main() {
  // Fails if the directory exists: a released library is never regenerated.
  fs.mkdirSync(outputDirectory);
  fs.mkdirSync(home);
  const services = await servicesAt(home);
  await organizeSongs(services, await addSongs(services));
  await addPausedJob(services);
  await writeAsyncStorage();
}

main();
