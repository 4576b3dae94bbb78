/** Opens the library that each release made. Fix a failure with a migration, never by regenerating the library. */
import fs from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ROOT } from '../../desktop/folders';
import { readLibraryState } from '../../test/faults/libraryState';
import {
  createLineEditOrder,
  listVersionsByTitle,
} from '../../test/faults/scenarios';
import { newFolder } from '../../test/folders';
import { jobEnded, servicesAt } from '../../test/services';
import { decode, RATE_HZ } from '../../test/sound';
import { loadDraft, useDraft } from '../create/draftStore';
import { proposalOf } from '../create/order';
import { useFlags } from '../settings/flags';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../test/asyncStorage').createAsyncStorage(),
);

const RELEASES_DIRECTORY = path.join(ROOT, 'test/released');
const RELEASES = fs
  .readdirSync(RELEASES_DIRECTORY)
  .filter(name => /^\d/.test(name));

describe.each(RELEASES)('the library of release %s', release => {
  const directory = path.join(RELEASES_DIRECTORY, release);
  let home, services, original, version;

  beforeEach(async () => {
    home = newFolder();
    fs.cpSync(path.join(directory, 'home'), home, { recursive: true });
    const items = require(path.join(directory, 'asyncStorage.json'));
    for (const [key, value] of Object.entries(items)) {
      await AsyncStorage.setItem(key, value);
    }
    services = await servicesAt(home);
    [original, version] = await listVersionsByTitle(services, 'Kettle Song');
  });

  test('migrates to the schema of a new library', async () => {
    const readSchema = ({ platform }) =>
      platform.database.select('SELECT sql FROM sqlite_schema ORDER BY name');

    expect(await readSchema(services)).toEqual(
      await readSchema(await servicesAt(newFolder())),
    );
  });

  test('is consistent with its files', async () => {
    expect(await readLibraryState(home, services)).toMatchObject({
      databaseErrors: [],
      orphanFiles: [],
    });
  });

  test('keeps its versions', () => {
    expect([original, version]).toMatchObject([
      { versionKind: 'original', audioCodec: 'aac', hearted: false },
      { versionKind: 'lineEdit', audioCodec: 'flac', hearted: true },
    ]);
  });

  test('has audio of the right length', () => {
    for (const { audioPath } of [original, version]) {
      const samples = decode(path.join(home, audioPath));
      expect(samples.length / RATE_HZ).toBeCloseTo(15, 1);
    }
  });

  test('keeps its tags', async () => {
    expect(await services.tags.namesOn(version.id)).toEqual(['Café']);
  });

  test('keeps its playlists', async () => {
    expect(await services.playlists.list()).toMatchObject([
      { name: 'Morning', smart: false },
      { name: 'Loved', smart: true, rules: { hearted: true } },
    ]);
  });

  test('keeps the order of a playlist', async () => {
    expect(await services.playlists.chosenSongs('manual')).toMatchObject([
      { id: version.id },
      { id: original.id },
    ]);
  });

  test('keeps its listens', async () => {
    expect(await services.signals.countListens()).toBe(1);
  });

  test('keeps a disabled signal disabled', async () => {
    expect((await services.signals.read()).off).toEqual(['format']);
  });

  test('is searchable by a lyric word', async () => {
    const { byWords } = await services.search.find('awake');

    expect(byWords).toContain(version.id);
  });

  test('finishes its paused job', async () => {
    const { jobs } = services;
    const [id] = Object.keys(jobs.store.getState().jobs);

    await jobs.resume();
    await jobEnded(jobs, id);

    expect(await listVersionsByTitle(services, 'Unfinished Song')).toHaveLength(
      1,
    );
  });

  test('makes a new version from a stored score', async () => {
    const { jobs } = services;

    const { id } = await jobs.start(createLineEditOrder(original));

    expect(await jobEnded(jobs, id)).toMatchObject({ state: 'done' });
  });

  test('keeps its draft', async () => {
    await loadDraft();

    expect(await proposalOf(useDraft.getState(), 'paste')).toMatchObject({
      title: 'Rainy Day',
      tempo: 96,
      styleId: 'folk',
      passages: [{ lines: ['Rain on the window', 'Tea in the pot'] }],
    });
  });

  test('keeps its flags', async () => {
    await useFlags.persist.rehydrate();

    expect(useFlags.getState()).toMatchObject({
      librarySort: 'title',
      compressAfterDays: 30,
    });
  });
});
