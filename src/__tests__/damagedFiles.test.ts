/** Deletes or corrupts each kind of file in a real library. */
import fs from 'node:fs';
import path from 'node:path';
import { createFixture } from '../../test/faults/fixture';
import { readLibraryState } from '../../test/faults/libraryState';
import {
  completeJob,
  createPhotoOrder,
  createTextOrder,
  listVersionsByTitle,
  openServices,
  SCENARIOS,
  TITLES,
} from '../../test/faults/scenarios';
import { DAMAGES } from '../../test/faults/damages';
import { filesUnder } from '../../test/folders';
import { fillSmallQualityPack } from '../../test/qualityPack';
import { jobWhen } from '../../test/services';
import { describeError } from '../i18n';

let fixture;

beforeAll(async () => {
  fixture = await createFixture();
});

afterAll(() => fixture.close());

const openLibrary = (home, interceptor?) =>
  openServices(home, fixture.packSource, interceptor);

describe.each(Object.entries(DAMAGES))('a %s song file', (_, damageFile) => {
  let home, services, song;

  beforeEach(async () => {
    home = fixture.copyLibrary();
    [song] = await listVersionsByTitle(await openLibrary(home), TITLES.text);
    damageFile(path.join(home, song.audioPath));
    services = await openLibrary(home);
  });

  test('is reported by compression', async () => {
    const message = await SCENARIOS.compressing(services).catch(describeError);

    expect(message).toBe('One of the song’s files is missing or damaged.');
  });

  test('is not replaced by a compressed copy', async () => {
    const filesBefore = filesUnder(home);

    await SCENARIOS.compressing(services).catch(() => {});

    expect(filesUnder(home)).toEqual(filesBefore);
  });

  test('does not prevent a new version, which is rendered from the score', async () => {
    await SCENARIOS.editing(services);

    expect(await listVersionsByTitle(services, TITLES.text)).toHaveLength(2);
  });
});

describe('a checkpoint', () => {
  let expectedState;

  beforeAll(async () => {
    expectedState = (await fixture.recordReferenceRun('generating')).finalState;
  });

  /** Reopens a library whose job stopped just before mixing, after damaging its clips. */
  async function openWithDamagedClips(damageFile) {
    const home = fixture.copyLibrary();
    const { jobs } = await openLibrary(home, ({ name, execute }) =>
      name === 'engine.mix' ? new Promise(() => {}) : execute(),
    );
    const { id } = await jobs.start(createPhotoOrder('New Song'));
    await jobWhen(jobs, id, job => job.stage === 'mixing');
    const checkpoint = path.join(home, 'checkpoints', id);
    for (const clip of filesUnder(checkpoint)) {
      damageFile(path.join(checkpoint, clip));
    }
    return { home, services: await openLibrary(home) };
  }

  test('that is missing is rendered again', async () => {
    const { home, services } = await openWithDamagedClips(DAMAGES.missing);

    await SCENARIOS.generating(services);

    expect(await readLibraryState(home, services)).toEqual(expectedState);
  });

  test.each(['truncated', 'corrupted'])(
    'that is %s is reported',
    async name => {
      const { services } = await openWithDamagedClips(DAMAGES[name]);

      await expect(SCENARIOS.generating(services)).rejects.toThrow(
        /^The saved progress of this song is damaged/,
      );
    },
  );

  test('that is corrupted does not affect a retry', async () => {
    const { home, services } = await openWithDamagedClips(DAMAGES.corrupted);
    await SCENARIOS.generating(services).catch(() => {});

    await SCENARIOS.generating(services);

    expect(await readLibraryState(home, services)).toEqual(expectedState);
  });
});

test.each(Object.keys(DAMAGES))(
  'an installed pack whose files are %s is reported',
  async name => {
    const home = fixture.copyLibrary();
    const packDirectory = path.join(home, 'packs/quality');
    fillSmallQualityPack(packDirectory);
    for (const file of filesUnder(packDirectory)) {
      DAMAGES[name](path.join(packDirectory, file));
    }
    const order = { ...createTextOrder('New Song'), quality: 'quality' };

    await expect(completeJob(await openLibrary(home), order)).rejects.toThrow(
      /^The Quality pack is damaged/,
    );
  },
);

describe.each([
  ['missing', DAMAGES.missing, /^The list of your songs is missing/],
  ['truncated', DAMAGES.truncated, /^The list of your songs is damaged/],
  [
    'overwritten',
    file => fs.writeFileSync(file, 'x'.repeat(8192)),
    /^The list of your songs is damaged/,
  ],
])('a database that is %s', (_, damageFile, expectedMessage) => {
  let home;

  beforeEach(() => {
    home = fixture.copyLibrary();
    damageFile(path.join(home, 'library.sqlite'));
  });

  test('is reported at every launch', async () => {
    expect(await openLibrary(home).catch(describeError)).toMatch(
      expectedMessage,
    );
    expect(await openLibrary(home).catch(describeError)).toMatch(
      expectedMessage,
    );
  });

  test('costs no song or source file', async () => {
    const listMediaFiles = () =>
      filesUnder(home).filter(file => !file.startsWith('library.sqlite'));
    const filesBefore = listMediaFiles();

    await openLibrary(home).catch(() => {});

    expect(listMediaFiles()).toEqual(filesBefore);
  });
});

test('a job with corrupt parameters does not prevent the library from opening', async () => {
  const home = fixture.copyLibrary();
  const { jobs, platform } = await openLibrary(home);
  await jobs.pause();
  const { id } = await jobs.start(createPhotoOrder('New Song'));
  await platform.database.write([
    ['UPDATE jobs SET params = substr(params, 1, 40) WHERE id = ?', [id]],
  ]);

  const reopened = await openLibrary(home);

  expect(await readLibraryState(home, reopened)).toEqual(fixture.initialState);
});
