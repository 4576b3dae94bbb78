import fs from 'node:fs';
import path from 'node:path';
import {
  expectOnlyLineDiffers,
  findFirstDifferenceSec,
} from '../../../test/edits';
import { filesUnder, newFolder } from '../../../test/folders';
import { anOrder, jobEnded, servicesAt } from '../../../test/services';
import { decode, rms } from '../../../test/sound';
import { linesOf } from '../../music/versions/lineEdit';
import { deleteSongs } from '../../storage/deletion';
import { render } from '../render';

const LINE_EDIT = {
  kind: 'lineEdit',
  line: 1,
  text: 'The little dog is on the stair',
  soundsLike: [],
};
const REDO = { kind: 'redoFrom', fromSec: 20, seed: 1 };

const templateHome = newFolder();
let parent;
let parentAudioPath;

beforeAll(async () => {
  const { jobs, library } = await servicesAt(templateHome);
  const job = await jobs.start(anOrder({ durationSec: 60 }));
  await jobEnded(jobs, job.id);
  await library.setHearted(job.songId, true);
  parent = await library.getSong(job.songId);
  parentAudioPath = path.join(templateHome, parent.audioPath);
});

/** Opens a copy of the library that holds only `parent`. */
async function openLibraryCopy(wrapPlatform) {
  const home = newFolder();
  fs.cpSync(templateHome, home, { recursive: true });
  const resolvePath = file => path.join(home, file);
  return { home, resolvePath, ...(await servicesAt(home, wrapPlatform)) };
}

function createOrder(change, { id, title, styleId } = parent) {
  return { parentId: id, title, styleId, change };
}

async function makeVersion({ jobs, library }, change, source = parent) {
  const { id, songId } = await jobs.start(createOrder(change, source));
  expect(await jobEnded(jobs, id)).toMatchObject({
    state: 'done',
    error: null,
  });
  return library.getSong(songId);
}

describe('a line edit', () => {
  let services;
  let version;
  beforeAll(async () => {
    services = await openLibraryCopy();
    version = await makeVersion(services, LINE_EDIT);
  });

  test('has the new text', () => {
    expect(linesOf(version.score)[1].text).toBe(LINE_EDIT.text);
  });

  test('records its parent and the edited line', () => {
    expect(version).toMatchObject({
      parentId: parent.id,
      versionKind: 'lineEdit',
      editedLine: 1,
    });
  });

  test("inherits the parent's source, heart and gains", () => {
    expect(version).toMatchObject({
      sourceId: parent.sourceId,
      hearted: true,
      master: { gains: parent.master.gains },
    });
  });

  test("has a copy of the parent's cover", () => {
    const readCover = song =>
      fs.readFileSync(services.resolvePath(song.coverPath));
    expect(readCover(version).equals(readCover(parent))).toBe(true);
  });

  test('leaves the parent unchanged', async () => {
    expect(await services.library.getSong(parent.id)).toEqual(parent);
  });

  test('follows the parent in its group', async () => {
    expect(await services.library.listVersions(parent.groupId)).toMatchObject([
      { id: parent.id },
      { id: version.id },
    ]);
  });

  test('represents the group in the song list', async () => {
    expect(await services.library.listSongs()).toMatchObject([
      { id: version.id, versionCount: 2 },
    ]);
  });

  test('changes the audio only around the line', () => {
    expectOnlyLineDiffers(
      parentAudioPath,
      services.resolvePath(version.audioPath),
      version.score,
      1,
    );
  });

  test('is within -60 dB of a full render of its Score', async () => {
    const { score, quality, master } = version;
    await render(
      services.platform,
      {
        score,
        quality,
        gains: master.gains,
        checkpoint: 'clips',
        audioPath: 'full.flac',
      },
      () => {},
    );

    const patched = decode(services.resolvePath(version.audioPath));
    const difference = decode(services.resolvePath('full.flac')).map(
      (sample, index) => sample - patched[index],
    );
    expect(rms(difference)).toBeLessThan(0.001 * rms(patched));
  });
});

describe('a line edit by an engine whose output has changed', () => {
  let vocalClipCount = 0;
  let services;
  let version;
  beforeAll(async () => {
    services = await openLibraryCopy(platform => {
      const { engine } = platform;
      const sing = (clip, file) => {
        vocalClipCount++;
        return engine.sing(
          { ...clip, lead: { ...clip.lead, gainDb: -3 } },
          file,
        );
      };
      const play = (clip, file) => engine.play({ ...clip, roomSec: 0.5 }, file);
      return { ...platform, engine: { ...engine, sing, play } };
    });
    version = await makeVersion(services, LINE_EDIT);
  });

  test('renders only the adjacent vocal clips', () => {
    expect(linesOf(version.score).length).toBeGreaterThan(3);
    expect(vocalClipCount).toBeLessThanOrEqual(3);
  });

  test('changes the audio only around the line', () => {
    expectOnlyLineDiffers(
      parentAudioPath,
      services.resolvePath(version.audioPath),
      version.score,
      1,
    );
  });
});

test('a paused version job completes after a restart', async () => {
  const { home, jobs } = await openLibraryCopy();
  await jobs.pause();
  const { id } = await jobs.start(createOrder(LINE_EDIT));

  const restarted = await servicesAt(home);
  await restarted.jobs.resume();
  await jobEnded(restarted.jobs, id);

  expect(await restarted.library.listSongs()).toMatchObject([
    { versionCount: 2 },
  ]);
});

test('a change that does not fit is rejected before a job is created', async () => {
  const { jobs } = await openLibraryCopy();
  const order = createOrder({ ...LINE_EDIT, text: 'la '.repeat(90) });

  await expect(jobs.start(order)).rejects.toMatchObject({
    key: 'music.excessWords',
  });
  expect(jobs.store.getState().jobs).toEqual({});
});

test("a cancelled version job leaves only the parent's files", async () => {
  const { jobs, library, resolvePath } = await openLibraryCopy();
  const { id } = await jobs.start(createOrder(LINE_EDIT));
  await jobs.cancel(id);

  expect(await library.listSongs()).toMatchObject([
    { id: parent.id, versionCount: 1 },
  ]);
  expect(filesUnder(resolvePath('songs'))).toEqual([
    `${parent.id}/cover.jpg`,
    `${parent.id}/song.flac`,
  ]);
});

test('a version of a renamed song has the new title', async () => {
  const services = await openLibraryCopy();
  await services.library.rename(parent.groupId, 'Renamed');

  expect(await makeVersion(services, LINE_EDIT)).toMatchObject({
    title: 'Renamed',
    score: { title: 'Renamed' },
  });
});

describe('a redo is sample-identical to the lossless original before fromSec', () => {
  function expectIdenticalBeforeRedo({ resolvePath }, { audioPath }) {
    const differenceSec = findFirstDifferenceSec(
      parentAudioPath,
      resolvePath(audioPath),
    );
    expect(differenceSec).toBeGreaterThanOrEqual(REDO.fromSec);
    expect(differenceSec).toBeLessThan(parent.durationSec);
  }

  test('if the original is lossless', async () => {
    const services = await openLibraryCopy();
    expectIdenticalBeforeRedo(services, await makeVersion(services, REDO));
  });

  test('if the original has been compressed to AAC', async () => {
    const services = await openLibraryCopy();
    await services.compressor.compress([parent], {});
    expect(fs.existsSync(services.resolvePath(parent.audioPath))).toBe(false);

    expectIdenticalBeforeRedo(services, await makeVersion(services, REDO));
  });

  test('if it is made from an earlier redo and the original has been deleted', async () => {
    const services = await openLibraryCopy();
    const firstRedo = await makeVersion(services, { ...REDO, fromSec: 30 });
    await deleteSongs(services.platform, [parent.id]);

    expectIdenticalBeforeRedo(
      services,
      await makeVersion(services, REDO, firstRedo),
    );
  });
});
