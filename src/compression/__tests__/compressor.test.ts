import fs from 'node:fs';
import path from 'node:path';
import { copySongs } from '../../../dev/copySongs';
import { filesUnder, newFolder } from '../../../test/folders';
import { likenessDb, probe, soundHash } from '../../../test/inspect';
import { seedLibrary } from '../../../test/seedLibrary';
import { desktopPlatform, jobEnded, servicesAt } from '../../../test/services';
import { sum } from '../../arithmetic';
import { writeExport } from '../../exports/writeExport';
import { openLibrary } from '../../storage/library';
import { listCompressible } from '../../storage/losslessSongs';
import { sweep } from '../../storage/trash';
import { openCompressor } from '../compressor';
import { planCompression, readDays, surveyStorage } from '../survey';

const DAY_MS = 86_400_000;
const source = newFolder();
let lossless;

beforeAll(async () => {
  const [song] = await seedLibrary(source, [{}]);
  lossless = path.join(source, song.audioPath);
});

async function libraryOf(copies) {
  const home = newFolder();
  const songs = await copySongs(source, home, copies);
  const platform = desktopPlatform(home);
  const library = openLibrary(platform.database);
  const compress = async (adapters = {}, task = {}) =>
    openCompressor({ ...platform, ...adapters }, library).compress(
      await listCompressible(platform.database),
      task,
    );
  const audioFiles = () =>
    filesUnder(home).filter(file => !/^library|cover\.jpg$/.test(file));
  const at = file => path.join(home, file);
  return { home, songs, platform, library, compress, audioFiles, at };
}

const editOf = ({ id, title, styleId }) => ({
  parentId: id,
  title,
  styleId,
  change: {
    kind: 'lineEdit',
    line: 1,
    text: 'The dog is on the mat',
    soundsLike: [],
  },
});

test('the survey counts every file, and the plan only the songs that are old enough', async () => {
  const now = Date.now();
  const ages = [91, 89].map(days => ({
    id: `${days}`,
    createdAt: now - days * DAY_MS,
  }));
  const { home, platform, at } = await libraryOf(ages);
  const survey = await surveyStorage(platform);
  const bytesUnder = folder =>
    sum(
      filesUnder(folder).map(file => fs.statSync(path.join(folder, file)).size),
    );
  expect(survey.usedBytes.songs).toBe(bytesUnder(at('songs')));
  expect(sum(Object.values(survey.usedBytes))).toBe(bytesUnder(home));
  const planned = days =>
    planCompression(survey, days, now).songs.map(({ id }) => id);
  expect([0, 90, 92].map(planned)).toEqual([['91', '89'], ['91'], []]);
});

test('days are read as people type them', () => {
  expect(['0', ' 90 ', '０９０', '3650'].map(readDays)).toEqual([
    0, 90, 90, 3650,
  ]);
  for (const text of ['', ' ', '-1', '1.5', '1e2', '0x10', '3651', 'soon']) {
    expect(readDays(text)).toBeUndefined();
  }
});

test('a compressed song is in time, exports, and is a parent of versions', async () => {
  const { home, platform, library, compress, audioFiles, at } = await libraryOf(
    [{ id: 'a' }],
  );
  const plan = planCompression(await surveyStorage(platform), 0, Date.now());
  const outcome = await compress();
  const song = await library.getSong('a');
  const m4a = at(song.audioPath);
  expect([song.audioCodec, audioFiles()]).toEqual([
    'aac',
    ['songs/a/song.m4a'],
  ]);
  const freedBytes = fs.statSync(lossless).size - fs.statSync(m4a).size;
  expect(outcome).toEqual({ compressed: 1, freedBytes, failures: [] });
  expect(plan.freedBytes / freedBytes).toBeCloseTo(1, 1);
  expect(probe(m4a).seconds).toBeCloseTo(song.durationSec, 2);
  expect(likenessDb(lossless, m4a)).toBeGreaterThan(20);
  expect(await listCompressible(platform.database)).toEqual([]);

  const exported = async format =>
    at(
      (
        await writeExport(
          platform,
          { ...song, ...song.master },
          format,
          `exports/${format}`,
        )
      )[0],
    );
  expect(soundHash(await exported('flac'))).toBe(soundHash(lossless));
  expect(soundHash(await exported('m4a'), 'copy')).toBe(soundHash(m4a, 'copy'));

  const { jobs } = await servicesAt(home);
  const job = await jobs.start(editOf(song));
  expect(await jobEnded(jobs, job.id)).toMatchObject({
    state: 'done',
    error: null,
  });
});

test('a damaged song is left as it is, and the rest go on', async () => {
  const { compress, audioFiles, at } = await libraryOf([
    { id: 'a', title: 'Torn' },
    { id: 'b' },
  ]);
  fs.rmSync(at('songs/a/song.flac'));
  fs.writeFileSync(
    at('songs/a/song.flac'),
    fs.readFileSync(lossless).subarray(0, 500_000),
  );
  expect(await compress()).toMatchObject({
    compressed: 1,
    failures: [{ title: 'Torn', error: { key: 'exporting.damaged' } }],
  });
  expect(audioFiles()).toEqual(['songs/a/song.flac', 'songs/b/song.m4a']);
});

test('too little space ends the run at once, with the amount', async () => {
  const { platform, compress } = await libraryOf([{}, {}]);
  const files = { ...platform.files, freeBytes: async () => 1e6 };
  expect((await compress({ files })).failures).toMatchObject([
    { error: { key: 'storage.noSpace', values: { needed: '5.8 MB' } } },
  ]);
});

describe('when it is disturbed', () => {
  const recorded = new Map();

  /** FFmpeg's real output, made once. */
  function replaying({ platform: { transcoder }, at }) {
    const replay =
      convert =>
      async (from, to, ...rest) => {
        const key = path.basename(from);
        if (!recorded.has(key)) {
          await convert(from, to, ...rest);
          recorded.set(key, fs.readFileSync(at(to)));
        }
        fs.writeFileSync(at(to), recorded.get(key));
        return true;
      };
    return {
      encode: replay(transcoder.encode),
      decode: replay(transcoder.decode),
    };
  }

  /** The adapters, with `before` run ahead of each call that changes the disk. */
  function watched(setting, before) {
    const adapters = { ...setting.platform, transcoder: replaying(setting) };
    const guard = ([name, method]) => [
      name,
      async (...args) => {
        if (/^(write|make|move|remove|encode|decode)/.test(name)) {
          await before(name);
        }
        return method(...args);
      },
    ];
    return Object.fromEntries(
      ['database', 'engine', 'files', 'transcoder'].map(adapter => [
        adapter,
        Object.fromEntries(Object.entries(adapters[adapter]).map(guard)),
      ]),
    );
  }

  /** Gives the codec of the song, which is whole and the only file there. */
  async function expectIntact({ library, audioFiles, at }) {
    const { audioPath, audioCodec } = await library.getSong('a');
    expect(audioFiles()).toEqual([audioPath]);
    const bytes = fs.readFileSync(at(audioPath));
    if (!recorded.has(audioCodec)) {
      expect(likenessDb(lossless, at(audioPath))).toBeGreaterThan(20);
      recorded.set(audioCodec, bytes);
    }
    expect(bytes.equals(recorded.get(audioCodec))).toBe(true);
    return audioCodec;
  }

  test.each(['a kill', 'a full disk'])(
    '%s at any step leaves the song whole, and no orphan',
    async fault => {
      const codecs = [];
      for (let step = 0, struck = true; struck; step++) {
        const setting = await libraryOf([{ id: 'a' }]);
        let calls = 0;
        const outcome = await new Promise((resolve, reject) => {
          const adapters = watched(setting, async name => {
            if (calls++ >= step && fault === 'a kill') {
              await new Promise(() => resolve(undefined));
            } else if (calls > step && name !== 'remove') {
              throw new Error('ENOSPC: no space left on device');
            }
          });
          setting.compress(adapters).then(resolve, reject);
        });
        struck = calls > step;
        // Only a kill may need a restart to tidy up.
        if (outcome) {
          const keys = outcome.failures.map(({ error }) => error.key);
          expect(keys).toEqual(
            outcome.compressed ? [] : ['generation.diskFull'],
          );
        } else {
          await servicesAt(setting.home);
        }
        codecs.push(await expectIntact(setting));
      }
      expect(codecs.join(' ')).toMatch(/^(flac ){10,}(aac ?){3,}$/);
    },
  );

  test('the trash may be emptied between any two steps', async () => {
    const setting = await libraryOf([{ id: 'a' }]);
    await setting.compress(watched(setting, () => sweep(setting.platform)));
    expect(await expectIntact(setting)).toBe('aac');
  });

  test('a song that becomes a job’s parent during compression stays lossless', async () => {
    const fixture = await libraryOf([{ id: 'a' }]);
    const { jobs } = await servicesAt(fixture.home);
    await jobs.pause();
    const outcome = await fixture.compress(
      watched(
        fixture,
        method => method === 'writeM4a' && jobs.start(editOf(fixture.songs[0])),
      ),
    );
    expect(outcome).toEqual({ compressed: 0, freedBytes: 0, failures: [] });
    expect(await expectIntact(fixture)).toBe('flac');
    expect(await listCompressible(fixture.platform.database)).toEqual([]);
  });

  test('stopping keeps what is done, and leaves the rest', async () => {
    const setting = await libraryOf([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
    const stop = new AbortController();
    const outcome = await setting.compress(
      { transcoder: replaying(setting) },
      { signal: stop.signal, onProgress: done => done > 0.5 && stop.abort() },
    );
    expect(outcome).toMatchObject({ compressed: 1, failures: [] });
    expect(setting.audioFiles()).toEqual([
      'songs/a/song.m4a',
      'songs/b/song.flac',
      'songs/c/song.flac',
    ]);
  });
});
