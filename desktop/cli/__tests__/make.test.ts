import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { filesUnder, newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';

const LYRICS =
  'The kettle sings at seven\nThe cat is on the chair\n\nCome in and close the door\nThere’s plenty here to share\n';
const QUICK = ['--seconds', '24', '--quality', 'light', '--seed', '3'];

function lyricsFile(content) {
  const file = path.join(newFolder(), 'lyrics.txt');
  fs.writeFileSync(file, content);
  return file;
}

function make(args, out = path.join(newFolder(), 'new', 'song')) {
  const read = name => fs.readFileSync(path.join(out, name));
  return {
    ...linnet(['make', ...args, '--out', out]),
    out,
    read,
    song: () => JSON.parse(read('song.json')),
  };
}

const linesOf = song => song.sections.flatMap(section => section.lines);

test('lyrics become a folder whose audio files are as long as the song and whose every word is timed', () => {
  const { status, stdout, out, song } = make([
    '--lyrics',
    lyricsFile(LYRICS),
    ...QUICK,
    '--stems',
    '--key',
    'f#m',
  ]);

  expect([status, stdout]).toEqual([0, '']);
  expect(filesUnder(out)).toEqual([
    'band.flac',
    'cover.jpg',
    'lead.flac',
    'song.flac',
    'song.json',
    'vocals.flac',
  ]);
  for (const name of ['song', 'vocals', 'band', 'lead']) {
    const samples = execFileSync('metaflac', [
      '--show-total-samples',
      path.join(out, `${name}.flac`),
    ]);
    expect(Number(samples)).toBe(24 * 44100);
  }
  expect(song()).toMatchObject({
    key: 'F# minor',
    durationSec: 24,
    quality: 'light',
    seed: 3,
    language: 'en',
  });
  expect([...new Set(linesOf(song()).map(line => line.text))]).toEqual(
    LYRICS.split('\n').filter(Boolean),
  );
  for (const line of linesOf(song())) {
    expect(line.words.map(word => word.text)).toEqual(line.text.split(' '));
    expect(
      line.words.every(word => word.startSec < word.endSec && word.endSec < 24),
    ).toBe(true);
  }
});

test('lyrics as Windows saves them give the same audio as clean ones', () => {
  const untidy = `\ufeff${LYRICS.replaceAll('\n', ' \r\n').replace(' cat', '\u00a0cat')}\r\n\r\n`;

  const [clean, saved] = [LYRICS, untidy].map(text =>
    make(['--lyrics', lyricsFile(text), ...QUICK]),
  );

  const samplesHash = ({ out }) =>
    String(
      execFileSync('ffmpeg', [
        '-v',
        'error',
        '-i',
        path.join(out, 'song.flac'),
        '-f',
        'md5',
        '-',
      ]),
    );
  expect(samplesHash(saved)).toBe(samplesHash(clean));
});

test('with no language model, the sentence itself is sung', () => {
  const { stderr, song } = make([
    '--text',
    'We painted the whole kitchen yellow',
    ...QUICK,
  ]);

  const sung = linesOf(song()).flatMap(line =>
    line.words.map(word => word.text),
  );
  expect(sung.join(' ')).toContain('We painted the whole kitchen yellow');
  expect(stderr).toContain('No language model');
});

test('an existing song is never overwritten', () => {
  const out = newFolder();
  const first = make(['--lyrics', lyricsFile(LYRICS), ...QUICK], out);
  const before = first.read('song.flac');

  const second = make(['--text', 'Something else'], out);

  expect([first.status, second.status]).toEqual([0, 2]);
  expect(second.read('song.flac').equals(before)).toBe(true);
});

test.each([
  ['no source', () => [], /nothing to sing/],
  ['a missing file', () => ['--lyrics', 'no-such-file.txt'], /no-such-file/],
  ['empty lyrics', () => ['--lyrics', lyricsFile(' \n\n')], /words|line/],
  [
    'a file that is not UTF-8',
    () => ['--lyrics', lyricsFile(Buffer.from('café noir', 'latin1'))],
    /UTF-8/,
  ],
  [
    'a huge file',
    () => ['--lyrics', lyricsFile('la '.repeat(1e6))],
    /too long/,
  ],
  [
    'too many words',
    () => ['--lyrics', lyricsFile(LYRICS.repeat(8)), '--seconds', '15'],
    /seconds/,
  ],
  [
    'a tempo out of range',
    () => ['--text', 'Hello', '--tempo', '300'],
    /40.*220/,
  ],
  ['a tempo of nothing', () => ['--text', 'Hello', '--tempo', '0'], /40.*220/],
  [
    'a length out of range',
    () => ['--text', 'Hello', '--seconds', '361'],
    /15.*360/,
  ],
  ['an unknown style', () => ['--text', 'Hello', '--style', 'zzz'], /zzz.*pop/],
  ['an unknown key', () => ['--text', 'Hello', '--key', 'Q'], /key/i],
])('%s exits with 2 and one line, and leaves nothing', (_, args, cause) => {
  const parent = newFolder();

  const { status, stderr } = make(args(), path.join(parent, 'song'));

  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(cause)]);
  expect(status).toBe(2);
  expect(fs.readdirSync(parent)).toEqual([]);
});

test('styles prints ids and names', () => {
  expect(JSON.parse(linnet(['styles']).stdout)).toContainEqual({
    id: 'pop',
    name: 'Pop',
  });
});
