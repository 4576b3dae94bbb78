import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { fillCoversPack } from '../../../models/covers/fill';
import { newFolder } from '../../../test/folders';
import {
  concatenateAudio,
  measureSimilarity,
  MIX_SEC,
  renderMix,
  runFfmpeg,
} from '../../../test/mixes';
import { desktopPlatform } from '../../../test/services';
import { framesIn, spanOfFrames } from '../../music/listening/pitchTrack';
import { Problem } from '../../problem';
import { importSong, splitName } from '../importSong';
import { readFirstTune, trackSongMelody } from '../readMelody';

const SONG_PATH = 'draft/song.wav';
const home = newFolder();
const fixtureDirectory = newFolder();
const platform = desktopPlatform(home);
let mix;

beforeAll(async () => {
  await fillCoversPack(path.join(home, 'packs/covers'));
  await platform.files.makeFolder('draft');
  mix = renderMix(fixtureDirectory);
});
afterEach(() => jest.restoreAllMocks());

const getFixturePath = name => path.join(fixtureDirectory, name);

function generateAudio(name, source, durationSec) {
  const input = ['-f', 'lavfi', '-i', source, '-t', `${durationSec}`];
  return runFfmpeg(...input, getFixturePath(name));
}

const generateSilence = (name, durationSec) =>
  generateAudio(name, 'anullsrc=r=8000:cl=mono', durationSec);

const encodeMix = (name, options) =>
  runFfmpeg(
    '-i',
    mix.songPath,
    '-vn',
    ...options.split(' '),
    getFixturePath(name),
  );

function importFile(filePath, overrides = {}) {
  const pickedFile = {
    name: path.basename(filePath),
    sizeBytes: fs.statSync(filePath).size,
    keep: async to => fs.copyFileSync(filePath, path.join(home, to)),
    ...overrides,
  };
  return importSong(platform, pickedFile, SONG_PATH);
}

const trackFile = async filePath =>
  trackSongMelody(platform.engine, SONG_PATH, await importFile(filePath));
const readTune = async filePath => readFirstTune(await trackFile(filePath));

test.each([
  ['song.mp3', '-b:a 96k'],
  ['song.m4a', '-ar 48000'],
  ['misnamed.wav', '-f ogg'],
  ['quiet.wav', '-af volume=-30dB -ar 96000 -c:a pcm_s24le'],
  ['streamed.flac', '-seekable 0'],
])('the melody of %s is read', async (name, options) => {
  const { sung } = await readTune(encodeMix(name, options));
  expect(measureSimilarity(sung, mix.notes)).toBeGreaterThan(0.8);
});

describe('a song of several chunks with an instrumental intro', () => {
  let melody;

  beforeAll(async () => {
    const parts = [mix.bandPath, mix.songPath, mix.songPath, mix.songPath];
    melody = await trackFile(
      concatenateAudio(parts, getFixturePath('long.wav')),
    );
  });

  test('is tracked to its end', () => {
    expect(melody.track.pitches).toHaveLength(framesIn(4 * MIX_SEC));
  });

  test('gives a tune that starts with the vocal', async () => {
    const { stretch } = await readFirstTune(melody);
    expect(spanOfFrames(stretch).startSec).toBeCloseTo(
      MIX_SEC + mix.notes[0].startSec,
      0,
    );
  });

  test('keeps its notes across chunk boundaries', async () => {
    const { sung } = await readFirstTune(melody);
    const expected = [...mix.notes, ...mix.notes];
    expect(measureSimilarity(sung, expected)).toBeGreaterThan(0.8);
  });
});

test('a recording that ends just after a chunk boundary is tracked to its end', async () => {
  const frameCount = await importFile(generateSilence('capture.wav', 38.5));
  const { track } = await trackSongMelody(
    platform.engine,
    SONG_PATH,
    framesIn(60),
  );
  expect(track.pitches).toHaveLength(frameCount);
});

test.each([
  ['silence', 'covers.silent', () => generateSilence('silent.wav', 30)],
  [
    'noise',
    'covers.noMelody',
    () => generateAudio('noise.wav', 'anoisesrc=c=pink:seed=1', 10),
  ],
  [
    'an hour of audio',
    'covers.tooLong',
    () => generateSilence('hour.flac', 3600),
  ],
  [
    'a WAV with no samples',
    'hum.unreadable',
    () => generateSilence('empty.wav', 0),
  ],
  ['a text file', 'hum.unreadable', () => mix.lyricsPath],
])('%s is rejected with %s', async (_, key, createFile) => {
  await expect(readTune(createFile())).rejects.toMatchObject({ key });
});

test('a file of exactly the maximum duration is imported', async () => {
  expect(await importFile(generateSilence('limit.flac', 600))).toBe(
    framesIn(600),
  );
});

test('an oversized file is rejected before it is copied', async () => {
  const keep = jest.fn();
  await expect(
    importFile(mix.songPath, { sizeBytes: 2e9, keep }),
  ).rejects.toMatchObject({ key: 'covers.tooLong' });
  expect(keep).not.toHaveBeenCalled();
});

test('an over-long M4A is rejected before it is decoded', async () => {
  const decode = jest.spyOn(platform.transcoder, 'decode');
  await expect(
    importFile(generateSilence('podcast.m4a', 620)),
  ).rejects.toMatchObject({ key: 'covers.tooLong' });
  expect(decode).not.toHaveBeenCalled();
});

test('an import is rejected when free space is low', async () => {
  jest.spyOn(platform.files, 'freeBytes').mockResolvedValue(1_000_000);
  await expect(importFile(mix.songPath)).rejects.toMatchObject({
    key: 'covers.noSpace',
  });
});

test('an import through the system decoder leaves no temporary file', async () => {
  await importFile(encodeMix('short.m4a', '-t 1'));
  expect(await platform.files.list('draft')).toEqual(['song.wav']);
});

test('an unreadable file leaves no temporary file', async () => {
  await platform.files.remove(SONG_PATH);
  await expect(importFile(mix.lyricsPath)).rejects.toThrow(Problem);
  expect(await platform.files.list('draft')).toEqual([]);
});

test('a truncated or corrupt file is tracked or rejected with a Problem', async () => {
  const validFiles = ['wav', 'flac', 'mp3'].map(extension =>
    fs.readFileSync(encodeMix(`short.${extension}`, '-t 0.5')),
  );
  const corruptPath = getFixturePath('corrupt');
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...validFiles),
      fc.nat(20_000),
      fc.array(fc.tuple(fc.nat(100), fc.nat(255)), { maxLength: 3 }),
      async (validFile, byteCount, mutations) => {
        const bytes = Buffer.from(validFile.subarray(0, byteCount));
        mutations.forEach(([index, value]) => (bytes[index] = value));
        fs.writeFileSync(corruptPath, bytes);
        const result = await trackFile(corruptPath).catch(error => error);
        expect(result instanceof Problem || 'track' in result).toBe(true);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  ['01 Fado.MP3', '01 Fado', '.MP3'],
  ['Mr. Blue', 'Mr. Blue', ''],
  ['a./../b', 'a./../b', ''],
])('the file name %j splits into %j and %j', (name, title, extension) => {
  expect(splitName(name)).toEqual([title, extension]);
});
