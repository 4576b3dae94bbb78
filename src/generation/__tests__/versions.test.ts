import fs from 'node:fs';
import path from 'node:path';
import { expectOnlyLineDiffers } from '../../../test/edits';
import { newFolder } from '../../../test/folders';
import { anOrder, jobEnded, servicesAt } from '../../../test/services';
import { decode, rms } from '../../../test/sound';
import { linesOf } from '../../music/versions/lineEdit';
import { render } from '../render';

const TEXT = 'The little dog is on the stair';
const made = newFolder();
let parent;

beforeAll(async () => {
  const { jobs, library } = await servicesAt(made);
  const job = await jobs.start(anOrder({ durationSec: 60 }));
  await jobEnded(jobs, job.id);
  await library.setHearted(job.songId, true);
  parent = await library.getSong(job.songId);
});

/** A library of its own that holds the parent. */
async function openCopy(adapt) {
  const home = newFolder();
  fs.cpSync(made, home, { recursive: true });
  return { home, ...(await servicesAt(home, adapt)) };
}

const edit = (text = TEXT) => ({
  parentId: parent.id,
  title: parent.title,
  styleId: parent.styleId,
  change: { kind: 'lineEdit', line: 1, text, soundsLike: [] },
});

async function saved({ jobs, library }) {
  const { id, songId } = await jobs.start(edit());
  expect(await jobEnded(jobs, id)).toMatchObject({
    state: 'done',
    error: null,
  });
  return library.getSong(songId);
}

test('a saved line is a new version in the group, and sounds as the whole song would', async () => {
  const { home, ...services } = await openCopy();
  const at = file => path.join(home, file);
  const version = await saved(services);
  const { library, platform } = services;

  expect(version).toMatchObject({
    groupId: parent.groupId,
    parentId: parent.id,
    sourceId: parent.sourceId,
    versionKind: 'lineEdit',
    editedLine: 1,
    hearted: true,
    master: { gains: parent.master.gains },
  });
  expect(linesOf(version.score)[1].text).toBe(TEXT);
  expect(await library.getSong(parent.id)).toEqual(parent);
  expect(await library.listSongs()).toMatchObject([
    { id: version.id, versionCount: 2 },
  ]);
  expect(await library.listVersions(parent.groupId)).toMatchObject([
    { id: parent.id },
    { id: version.id },
  ]);
  expect(
    fs
      .readFileSync(at(version.coverPath))
      .equals(fs.readFileSync(at(parent.coverPath))),
  ).toBe(true);
  expectOnlyLineDiffers(
    at(parent.audioPath),
    at(version.audioPath),
    version.score,
    1,
  );

  const { score, quality, master } = version;
  await render(
    platform,
    {
      score,
      quality,
      gains: master.gains,
      checkpoint: 'clips',
      audioPath: 'whole.flac',
    },
    () => {},
  );
  const patched = decode(at(version.audioPath));
  const gaps = decode(at('whole.flac')).map((sample, i) => sample - patched[i]);
  expect(rms(gaps)).toBeLessThan(0.001 * rms(patched));
});

test('with a changed singer and band, only nearby clips are made and the rest stays identical', async () => {
  let sung = 0;
  const { home, ...services } = await openCopy(platform => {
    const { engine } = platform;
    const sing = (clip, file) => {
      sung++;
      return engine.sing({ ...clip, lead: { ...clip.lead, gainDb: -3 } }, file);
    };
    const play = (clip, file) => engine.play({ ...clip, roomSec: 0.5 }, file);
    return { ...platform, engine: { ...engine, sing, play } };
  });
  const { audioPath, score } = await saved(services);

  expect(sung).toBeLessThanOrEqual(3);
  expect(linesOf(score).length).toBeGreaterThan(3);
  expectOnlyLineDiffers(
    path.join(home, parent.audioPath),
    path.join(home, audioPath),
    score,
    1,
  );
});

test('an edit that was paused when the app died is finished after it reopens', async () => {
  const { home, jobs } = await openCopy();
  await jobs.pause();
  const { id } = await jobs.start(edit());

  const reopened = await servicesAt(home);
  await reopened.jobs.resume();
  await jobEnded(reopened.jobs, id);
  expect(await reopened.library.listSongs()).toMatchObject([
    { versionCount: 2 },
  ]);
});

test('a refused or cancelled edit leaves the parent whole', async () => {
  const { home, jobs, library } = await openCopy();
  await expect(jobs.start(edit('la '.repeat(90)))).rejects.toMatchObject({
    key: 'music.excessWords',
  });
  await jobs.cancel((await jobs.start(edit())).id);

  expect(await library.listSongs()).toMatchObject([
    { id: parent.id, versionCount: 1 },
  ]);
  expect(fs.readdirSync(path.join(home, 'songs'))).toEqual([parent.id]);
  expect(fs.readdirSync(path.join(home, 'songs', parent.id))).toEqual([
    'cover.jpg',
    'song.flac',
  ]);
});
