import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { fillCoversPack } from '../../../models/covers/fill';
import { newFolder } from '../../../test/folders';
import {
  ffmpeg,
  joinSounds,
  likeness,
  makeMix,
  MIX_SEC,
} from '../../../test/mixes';
import { desktopPlatform } from '../../../test/services';
import { framesIn, spanOfFrames } from '../../music/listening/pitchTrack';
import { Problem } from '../../problem';
import { importSong, splitName } from '../importSong';
import { followMelody, readFirstTune } from '../readMelody';

const [home, folder] = [newFolder(), newFolder()];
const platform = desktopPlatform(home);
const at = name => path.join(folder, name);
const generated = (name, source, seconds) =>
  ffmpeg('-f', 'lavfi', '-i', source, '-t', `${seconds}`, at(name));
let mix;

beforeAll(async () => {
  await fillCoversPack(path.join(home, 'packs/covers'));
  await platform.files.makeFolder('draft');
  mix = makeMix(folder);
});

function bring(file, changes = {}) {
  const picked = {
    name: path.basename(file),
    sizeBytes: fs.statSync(file).size,
    keep: async to => fs.copyFileSync(file, path.join(home, to)),
    ...changes,
  };
  return importSong(platform, picked, 'draft/song.wav').finally(() =>
    expect(
      fs
        .readdirSync(path.join(home, 'draft'))
        .filter(name => name !== 'song.wav'),
    ).toEqual([]),
  );
}

const follow = async file =>
  followMelody(platform.engine, 'draft/song.wav', await bring(file));
const read = async file => readFirstTune(await follow(file));

test.each([
  ['song.mp3', '-b:a 96k'],
  ['song.m4a', '-ar 48000'],
  ['misnamed.wav', '-f ogg'],
  ['quiet.wav', '-af volume=-30dB -ar 96000 -c:a pcm_s24le'],
  ['streamed.flac', '-seekable 0'],
])('the melody of %s is read', async (name, encoding) => {
  const { sung } = await read(
    ffmpeg('-i', mix.song, '-vn', ...encoding.split(' '), at(name)),
  );
  expect(likeness(sung, mix.notes)).toBeGreaterThan(0.8);
});

test('a long song is followed to its end, and its tune starts with the singing', async () => {
  const melody = await follow(
    joinSounds([mix.band, mix.song, mix.song, mix.song], at('long.wav')),
  );
  expect(melody.track.pitches).toHaveLength(framesIn(4 * MIX_SEC));
  const { sung, stretch } = await readFirstTune(melody);
  expect(spanOfFrames(stretch).startSec).toBeCloseTo(
    MIX_SEC + mix.notes[0].startSec,
    0,
  );
  expect(likeness(sung, [...mix.notes, ...mix.notes])).toBeGreaterThan(0.8);
});

test.each([
  ['covers.silent', () => generated('silent.wav', 'anullsrc', 30)],
  [
    'covers.noMelody',
    () => generated('noise.wav', 'anoisesrc=c=pink:seed=1', 10),
  ],
  [
    'covers.tooLong',
    () => generated('hour.flac', 'anullsrc=r=8000:cl=mono', 3600),
  ],
  ['hum.unreadable', () => generated('empty.wav', 'anullsrc', 0)],
  ['hum.unreadable', () => at('lyrics.txt')],
])('a file is refused as %s', async (key, make) => {
  await expect(read(make())).rejects.toMatchObject({ key });
});

test('a file too large to be a song is refused before it is copied', async () => {
  const keep = jest.fn();
  await expect(bring(mix.song, { sizeBytes: 2e9, keep })).rejects.toMatchObject(
    { key: 'covers.tooLong' },
  );
  expect(keep).not.toHaveBeenCalled();
});

test('a cut or garbled file is read as far as it goes, or refused with a reason', async () => {
  const sounds = ['wav', 'flac', 'mp3'].map(type =>
    fs.readFileSync(
      ffmpeg('-i', mix.song, '-vn', '-t', '0.5', at(`short.${type}`)),
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...sounds),
      fc.nat(20_000),
      fc.array(fc.tuple(fc.nat(100), fc.nat(255)), { maxLength: 3 }),
      async (sound, length, changes) => {
        const bytes = Buffer.from(sound.subarray(0, length));
        changes.forEach(([place, value]) => (bytes[place] = value));
        fs.writeFileSync(at('garbled'), bytes);
        const outcome = await follow(at('garbled')).catch(error => error);
        expect(outcome instanceof Problem || 'track' in outcome).toBe(true);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('only a plain extension of a file’s name reaches a path', () => {
  expect(['01 Fado.MP3', 'Mr. Blue', 'a./../b'].map(splitName)).toEqual([
    ['01 Fado', '.MP3'],
    ['Mr. Blue', ''],
    ['a./../b', ''],
  ]);
});
