import fs from 'node:fs';
import path from 'node:path';
import { filesUnder, newFolder } from '../../../test/folders';
import {
  exif,
  likenessDb,
  MARKER,
  output,
  probe,
  soundHash,
} from '../../../test/inspect';
import { seedLibrary } from '../../../test/seedLibrary';
import { desktopPlatform, servicesAt } from '../../../test/services';
import { decode, rms } from '../../../test/sound';
import { withoutVoice } from '../../music/score/instrumental';
import { openLibrary } from '../../storage/library';
import { openExporter } from '../exporter';
import { writeExport } from '../writeExport';

const TITLE = '../Été 100% \\ 歌';
const NAME = 'Été 100% - 歌 two';
const home = newFolder();
const platform = desktopPlatform(home);
const at = file => path.join(home, file);
const leftovers = () =>
  filesUnder(home).filter(file => !/^(songs|library)/.test(file));
let song, spare;

beforeAll(async () => {
  [song, spare] = await seedLibrary(home, [{ title: `${TITLE}\ntwo` }, {}]);
});
afterEach(() => platform.files.remove('exports'));

/** The files as the app chosen in the share sheet gets them. */
async function shared(format, { id = song.id, task = {}, adapters = {} } = {}) {
  const inbox = newFolder();
  const sharing = {
    share: async paths =>
      paths.forEach(file =>
        fs.copyFileSync(at(file), path.join(inbox, path.basename(file))),
      ),
  };
  const library = openLibrary(platform.database);
  await openExporter({ ...platform, sharing, ...adapters }, library, 0).share(
    id,
    format,
    task,
  );
  return filesUnder(inbox).map(name => path.join(inbox, name));
}

function expectLabelled(file, { lyricsTag, markerTag, coverTag }) {
  const { seconds, tags } = probe(file);
  expect(seconds).toBeCloseTo(song.durationSec, 2);
  expect(tags).toMatchObject({
    title: `${TITLE} two`,
    comment: expect.stringContaining(MARKER),
    [lyricsTag]: expect.stringContaining(
      'seven\nThe cat is on the chair\n\nCome in',
    ),
  });
  const found = exif(file);
  expect([found[markerTag], found['ExifTool:Warning']]).toEqual([
    MARKER,
    undefined,
  ]);
  expect(output('exiftool', '-b', `-${coverTag}`, file)).toBe(
    fs.readFileSync(at(song.coverPath), 'utf8'),
  );
}

test('FLAC is the same sound, with title, cover, lyrics and marker', async () => {
  const [file] = await shared('flac');
  expect(path.basename(file)).toBe(`${NAME}.flac`);
  expectLabelled(file, {
    lyricsTag: 'lyrics',
    markerTag: 'Vorbis:Digitalsourcetype',
    coverTag: 'Picture',
  });
  output('flac', '--test', '--warnings-as-errors', file);
  expect(soundHash(file)).toBe(soundHash(at(song.audioPath)));
});

test('so is WAV', async () => {
  const [file] = await shared('wav');
  expectLabelled(file, {
    lyricsTag: 'ilyc',
    markerTag: 'XMP:DigitalSourceType',
    coverTag: 'Picture',
  });
  expect(exif(file)['ID3:Lyrics-xxx']).toContain('The kettle sings');
  expect(soundHash(file)).toBe(soundHash(at(song.audioPath)));
});

test('M4A is labelled alike, and is AAC at 256 kbps in time with the song', async () => {
  const [file] = await shared('m4a');
  expectLabelled(file, {
    lyricsTag: 'lyrics',
    markerTag: 'XMP:DigitalSourceType',
    coverTag: 'CoverArt',
  });
  expect(probe(file).codecs).toEqual(['aac', 'mjpeg']);
  expect(probe(file).bitsPerSec / 256_000).toBeCloseTo(1, 1);
  expect(likenessDb(at(song.audioPath), file)).toBeGreaterThan(20);
});

test.each([
  ['flac', 'lyrics'],
  ['wav', 'ilyc'],
  ['m4a', 'lyrics'],
])(
  'special characters in a lyric line stay text in %s tags',
  async (format, lyricsTag) => {
    const [line] = song.score.sections.flatMap(({ lines }) => lines);
    const sections = [{ lines: [{ ...line, text: '100% \\ ../up\nTITLE=x' }] }];
    const score = { ...song.score, sections };
    const [filePath] = await writeExport(
      platform,
      { ...song, score },
      format,
      'exports/tags',
    );
    expect(probe(at(filePath)).tags[lyricsTag]).toBe('100% \\ ../up TITLE=x');
  },
);

test('the stems are marked, add up to the song, and report their progress', async () => {
  const progress = [];
  const stems = await shared('stems', {
    task: { onProgress: done => progress.push(done) },
  });
  expect(stems.map(file => path.basename(file))).toEqual([
    `${NAME} (band).wav`,
    `${NAME} (vocals).wav`,
  ]);
  expect(likenessDb(at(song.audioPath), ...stems)).toBeGreaterThan(60);
  for (const stem of stems) {
    expect(rms(decode(stem))).toBeGreaterThan(0.02);
    expect(probe(stem).tags.comment).toContain(MARKER);
  }
  expect(stems.map(stem => 'ilyc' in probe(stem).tags)).toEqual([false, true]);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(new Set(progress).size).toBeGreaterThan(4);
});

test.each(['stems', 'm4a', 'pdf'])(
  'an aborted %s export shares nothing and leaves no files',
  async format => {
    const controller = new AbortController();
    const task = {
      signal: controller.signal,
      onProgress: progress => progress > 0 && controller.abort(),
    };
    const sharing = { share: jest.fn() };
    await expect(
      shared(format, { task, adapters: { sharing } }),
    ).rejects.toThrow(/Stopped|aborted/);
    expect(sharing.share).not.toHaveBeenCalled();
    expect(leftovers()).toEqual([]);
  },
);

test('shared files go after a while, or at the next start', async () => {
  const remove = jest.fn(platform.files.remove);
  await shared('lrc', { adapters: { files: { ...platform.files, remove } } });
  await new Promise(resolve => setTimeout(resolve, 5));
  await remove.mock.results.at(-1).value;
  expect(leftovers()).toEqual([]);

  for (const file of ['exports/old/Song.wav', 'partial/1-1.partial']) {
    await platform.files.makeFolder(path.dirname(file));
    await platform.files.writeText(file, 'left by a kill');
  }
  await servicesAt(home);
  expect(leftovers()).toEqual([]);
});

test('insufficient free space is refused with the required amount', async () => {
  const files = { ...platform.files, freeBytes: async () => 1e6 };
  await expect(shared('wav', { adapters: { files } })).rejects.toMatchObject({
    key: 'exporting.noSpace',
    values: { needed: '6.3 MB', free: '1 MB' },
  });
});

test('ENOSPC during a write is reported as a full disk and leaves no files', async () => {
  const writeBytes = () =>
    Promise.reject(new Error('ENOSPC: no space left on device'));
  const files = { ...platform.files, writeBytes };
  await expect(shared('midi', { adapters: { files } })).rejects.toThrow(
    'generation.diskFull',
  );
  expect(leftovers()).toEqual([]);
});

test('a song exports without its cover, but never with damaged audio', async () => {
  fs.rmSync(at(spare.coverPath));
  expect(probe((await shared('flac', spare))[0]).codecs).toEqual(['flac']);

  const whole = fs.readFileSync(at(spare.audioPath));
  const middle = Math.floor(whole.length / 2);
  for (const damaged of [
    whole.subarray(0, -100),
    Buffer.from(whole).fill(0, middle, middle + 8),
    '',
  ]) {
    fs.rmSync(at(spare.audioPath));
    fs.writeFileSync(at(spare.audioPath), damaged);
    for (const format of ['flac', 'wav', 'm4a']) {
      await expect(shared(format, spare)).rejects.toThrow('exporting.damaged');
    }
  }
});

test('an instrumental carries no lyrics, and has no LRC or stems', async () => {
  const instrumental = { ...song, score: withoutVoice(song.score) };
  const write = format =>
    writeExport(platform, instrumental, format, 'exports/one');
  expect(probe(at((await write('flac'))[0])).tags).not.toHaveProperty('lyrics');
  await expect(write('lrc')).rejects.toThrow('exporting.instrumental');
  await expect(write('stems')).rejects.toThrow('exporting.instrumental');
});
