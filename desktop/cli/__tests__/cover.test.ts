import fs from 'node:fs';
import path from 'node:path';
import { fillCoversPack } from '../../../models/covers/fill';
import { newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import {
  measureSimilarity,
  parseVocalNotes,
  renderMix,
} from '../../../test/mixes';

const directory = newFolder();
const envWithPack = { LINNET_HOME: newFolder() };
let mix;

beforeAll(async () => {
  await fillCoversPack(path.join(envWithPack.LINNET_HOME, 'packs/covers'));
  mix = renderMix(directory);
});

function expectOneLineError(args, message, env = envWithPack) {
  const { status, stdout, stderr } = linnet(args, env);
  expect([status, stdout]).toEqual([2, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
}

describe('read-tune --mixed', () => {
  test('names a missing file', () => {
    const missingPath = path.join(directory, 'missing.mp3');
    expectOneLineError(['read-tune', '--mixed', missingPath], missingPath);
  });

  test('rejects a directory', () => {
    expectOneLineError(['read-tune', '--mixed', directory], 'isn’t audio');
  });

  test('rejects a --from past the end of the song', () => {
    expectOneLineError(
      ['read-tune', '--mixed', mix.songPath, '--from', '90'],
      'lasts 20 s',
    );
  });
});

describe('read-tune --mixed --from 10', () => {
  let reading;

  beforeAll(() => {
    const args = ['read-tune', mix.songPath, '--mixed', '--from', '10'];
    reading = JSON.parse(linnet(args, envWithPack).stdout);
  });

  test('prints the whole song in `heard`', () => {
    const isDetected = ({ startSec, durSec, pitchMidi }) =>
      reading.heard.findLast(note => note.startSec <= startSec + durSec / 3)
        ?.pitchMidi === pitchMidi;
    expect(mix.notes.filter(isDetected).length).toBeGreaterThan(
      0.8 * mix.notes.length,
    );
  });

  test('prints only the later part in `sung`', () => {
    const { sung, stretch } = reading;
    const expected = mix.notes.filter(
      ({ startSec }) => startSec > stretch.startSec,
    );
    expect(stretch.startSec).toBeGreaterThan(5);
    expect(measureSimilarity(sung, expected)).toBeGreaterThan(0.7);
  });
});

describe('make --cover-of', () => {
  let stderr;
  let songJson;

  beforeAll(() => {
    const outputDirectory = path.join(directory, 'cover');
    const args = [
      ...['make', '--cover-of', mix.songPath, '--lyrics', mix.lyricsPath],
      ...'--style reggae --quality light --seconds 30 --seed 1'.split(' '),
      ...['--out', outputDirectory],
    ];
    stderr = linnet(args, envWithPack).stderr;
    songJson = fs.readFileSync(path.join(outputDirectory, 'song.json'), 'utf8');
  });

  test('sings the melody of the original', () => {
    expect(
      measureSimilarity(parseVocalNotes(songJson), mix.notes),
    ).toBeGreaterThan(0.8);
  });

  test('uses the requested style', () => {
    expect(JSON.parse(songJson).styleId).toBe('reggae');
  });

  test('reports the part that it used', () => {
    expect(stderr).toMatch(/Took the melody from \d+ s to \d+ s/);
  });
});

test('make --cover-of without the pack names the install command', () => {
  expectOneLineError(
    ['make', '--cover-of', mix.songPath, '--out', path.join(directory, 'none')],
    'linnet pack install covers',
    { LINNET_HOME: newFolder() },
  );
});

test('make --cover-of with an unreadable file creates no output directory', () => {
  const outputDirectory = path.join(directory, 'rejected');
  expectOneLineError(
    ['make', '--cover-of', mix.lyricsPath, '--out', outputDirectory],
    'isn’t audio',
  );
  expect(fs.existsSync(outputDirectory)).toBe(false);
});
