import fs from 'node:fs';
import path from 'node:path';
import { filesUnder, newFolder } from '../../../test/folders';
import { anOrder, jobEnded, jobWhen, servicesAt } from '../../../test/services';

const songFiles = home =>
  filesUnder(home).filter(name => !name.startsWith('library.sqlite'));

async function audioOf(home, { library }, songId) {
  return fs.readFileSync(
    path.join(home, (await library.getSong(songId)).audioPath),
  );
}

/** Adapts the platform so that `calls` lists the file of each clip that the engine makes. */
function recording(calls) {
  return platform => {
    const noting = write => (clip, file) =>
      calls.push(file) && write(clip, file);
    const { engine } = platform;
    return {
      ...platform,
      engine: {
        ...engine,
        sing: noting(engine.sing),
        play: noting(engine.play),
      },
    };
  };
}

let uninterrupted;

beforeAll(async () => {
  const home = newFolder();
  const services = await servicesAt(home);
  const job = await services.jobs.start(anOrder());
  await jobEnded(services.jobs, job.id);
  uninterrupted = await audioOf(home, services, job.songId);
});

test('a job goes through its stages, never backwards, and leaves only its song', async () => {
  const home = newFolder();
  const { jobs, library } = await servicesAt(home);
  const title = `Rob'); DROP TABLE songs; -- 100% "../x"`;
  const job = await jobs.start(anOrder({ title }));
  const seen = [];
  jobs.store.subscribe(state => seen.push(state.jobs[job.id]));

  expect(await jobEnded(jobs, job.id)).toMatchObject({
    state: 'done',
    progress: 1,
  });

  const progress = seen.map(status => status.progress);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect([...new Set(seen.map(status => status.stage))]).toEqual([
    'composing',
    'singing',
    'playing',
    'mixing',
  ]);
  expect(await library.listSongs()).toMatchObject([
    { id: job.songId, title, durationSec: 24, hearted: false },
  ]);
  expect(songFiles(home)).toEqual([
    `songs/${job.songId}/cover.jpg`,
    `songs/${job.songId}/song.flac`,
  ]);
});

test('a paused job resumes without making any clip twice, and sounds the same', async () => {
  const home = newFolder();
  const calls = [];
  const services = await servicesAt(home, recording(calls));
  const { jobs } = services;
  const job = await jobs.start(anOrder());
  await jobWhen(jobs, job.id, ({ stage }) => stage === 'playing');

  await jobs.pause();
  expect(jobs.store.getState().jobs[job.id].state).toBe('paused');
  await jobs.wake();
  await jobEnded(jobs, job.id);

  expect(new Set(calls).size).toBe(calls.length);
  expect(
    (await audioOf(home, services, job.songId)).equals(uninterrupted),
  ).toBe(true);
});

test('a job that was running when the app died reopens paused and finishes from its checkpoint', async () => {
  const home = newFolder();
  const dying = await servicesAt(home, platform => ({
    ...platform,
    engine: { ...platform.engine, mix: () => new Promise(() => {}) },
  }));
  const job = await dying.jobs.start(anOrder());
  await jobWhen(dying.jobs, job.id, ({ stage }) => stage === 'mixing');

  const calls = [];
  const reopened = await servicesAt(home, recording(calls));
  await reopened.jobs.wake();
  expect(reopened.jobs.store.getState().jobs[job.id]).toMatchObject({
    state: 'paused',
    stage: 'mixing',
  });
  await reopened.jobs.resume();
  await jobEnded(reopened.jobs, job.id);

  expect(calls).toEqual([]);
  expect(
    (await audioOf(home, reopened, job.songId)).equals(uninterrupted),
  ).toBe(true);
});

test.each(['playing', 'mixing'])(
  'cancelling while %s leaves no song, job or file',
  async stage => {
    const home = newFolder();
    const { jobs } = await servicesAt(home);
    const job = await jobs.start(anOrder());
    await jobWhen(jobs, job.id, status => status.stage === stage);

    await jobs.cancel(job.id);

    const reopened = await servicesAt(home);
    expect(reopened.jobs.store.getState().jobs).toEqual({});
    expect(await reopened.library.listSongs()).toEqual([]);
    expect(songFiles(home)).toEqual([]);
  },
);

test('a failed job keeps its order and its reason, and can be tried again', async () => {
  const home = newFolder();
  const failing = await servicesAt(home, platform => ({
    ...platform,
    engine: {
      ...platform.engine,
      play: () => Promise.reject(new Error('the disk is full')),
    },
  }));
  const job = await failing.jobs.start(anOrder());
  await jobEnded(failing.jobs, job.id);

  const { jobs } = await servicesAt(home);
  expect(jobs.store.getState().jobs[job.id]).toMatchObject({
    state: 'failed',
    order: anOrder(),
    error: expect.stringContaining('the disk is full'),
  });
  await jobs.retry(job.id);
  expect(await jobEnded(jobs, job.id)).toMatchObject({ state: 'done' });
});

test('a job that is cancelled just after a retry stays cancelled', async () => {
  const home = newFolder();
  const { jobs } = await servicesAt(home, platform => ({
    ...platform,
    engine: { ...platform.engine, sing: () => Promise.reject(new Error()) },
  }));
  const { id } = await jobs.start(anOrder());
  await jobEnded(jobs, id);

  await Promise.all([jobs.retry(id), jobs.retry(id), jobs.cancel(id)]);

  expect(jobs.store.getState().jobs[id].state).toBe('cancelled');
  expect(songFiles(home)).toEqual([]);
});

test('too little space is refused with the amount needed, before anything is stored', async () => {
  const { jobs } = await servicesAt(newFolder(), platform => ({
    ...platform,
    files: { ...platform.files, freeBytes: async () => 5_000_000 },
  }));

  await expect(jobs.start(anOrder())).rejects.toMatchObject({
    key: 'generation.noSpace',
    values: { needed: '44 MB', free: '5 MB' },
  });
  expect(jobs.store.getState().jobs).toEqual({});
});
