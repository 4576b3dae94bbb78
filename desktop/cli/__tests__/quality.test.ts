import fs from 'node:fs';
import path from 'node:path';
import { newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import { fillSmallQualityPack } from '../../../test/qualityPack';
import { decode, measureLoudness, rms } from '../../../test/sound';

const LYRICS =
  '[Chorus]\nCome in and close the door\nThere’s plenty here to share\n';
const SIDE_CHANNEL_FILTER = 'pan=mono|c0=c0-c1';

function createHomeWithPack() {
  const homeDirectory = newFolder();
  fillSmallQualityPack(path.join(homeDirectory, 'packs', 'quality'));
  return homeDirectory;
}

function makeSong(quality, homeDirectory) {
  const lyricsPath = path.join(newFolder(), 'lyrics.txt');
  const outputDirectory = path.join(newFolder(), 'song');
  fs.writeFileSync(lyricsPath, LYRICS);
  const options = `--seconds 15 --style pop --voice wren --seed 3 --stems --quality ${quality}`;
  const result = linnet(
    [
      'make',
      '--lyrics',
      lyricsPath,
      '--out',
      outputDirectory,
      ...options.split(' '),
    ],
    { LINNET_HOME: homeDirectory },
  );
  return { ...result, getPath: name => path.join(outputDirectory, name) };
}

describe('compared with Standard, a Quality song', () => {
  let standard;
  let quality;
  beforeAll(() => {
    const homeDirectory = createHomeWithPack();
    standard = makeSong('standard', homeDirectory);
    quality = makeSong('quality', homeDirectory);
  });

  test('has the same Score', () => {
    const readScore = song =>
      JSON.parse(fs.readFileSync(song.getPath('song.json'), 'utf8')).score;
    expect(readScore(quality)).toEqual(readScore(standard));
  });

  test('has wider vocals', () => {
    const measureWidth = song =>
      rms(decode(song.getPath('vocals.flac'), SIDE_CHANNEL_FILTER));
    expect(measureWidth(quality)).toBeGreaterThan(measureWidth(standard));
  });

  test('has the same loudness', () => {
    const measureLufs = song => measureLoudness(song.getPath('song.flac')).lufs;
    expect(measureLufs(quality)).toBeCloseTo(measureLufs(standard), 0);
  });
});

test('a corrupt sample bank in the Quality pack is reported', () => {
  const homeDirectory = createHomeWithPack();
  fs.writeFileSync(
    path.join(homeDirectory, 'packs/quality/instruments/recordings.bin'),
    Buffer.alloc(64),
  );

  const { status, stderr } = makeSong('quality', homeDirectory);

  expect(status).not.toBe(0);
  expect(stderr).toMatch(/Quality.*damaged/);
});
