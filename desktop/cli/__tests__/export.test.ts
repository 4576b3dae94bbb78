import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { newFolder } from '../../../test/folders';
import { MARKER, output, probe, soundHash } from '../../../test/inspect';
import { linnet } from '../../../test/linnet';

const TITLE = '100% \\ ../up';
const song = path.join(newFolder(), 'song');

beforeAll(() => {
  const words = ['--text', 'The kettle sings at seven', '--title', TITLE];
  const music = ['--seconds', '15', '--quality', 'light', '--seed', '1'];
  expect(
    linnet(['make', ...words, ...music, '--stems', '--out', song]).status,
  ).toBe(0);
});

function exported(...args) {
  const folder = newFolder();
  const out = path.join(folder, 'new', '%d: a file');
  expect(linnet(['export', song, ...args, '--out', out])).toMatchObject({
    status: 0,
    stdout: '',
  });
  expect(fs.readdirSync(folder)).toEqual(['new']);
  return out;
}

test.each([
  ['flac', 'flac'],
  ['WAV', 'pcm_s16le'],
  ['m4a', 'aac'],
])('--as %s has the title, the cover and the marker', (kind, codec) => {
  expect(probe(exported('--as', kind))).toMatchObject({
    codecs: [codec, 'mjpeg'],
    tags: { title: TITLE, comment: expect.stringContaining(MARKER) },
  });
});

test.each([
  ['abc', /^%abc/],
  ['midi', /^MThd/],
  ['lrc', /^\[ti:/],
])('--as %s has the marker', (kind, opening) => {
  const text = fs.readFileSync(exported('--as', kind), 'latin1');
  expect(text).toMatch(opening);
  expect(text).toContain(MARKER);
});

test('--as pdf has the marker, on either staff', () => {
  const files = [[], ['--tablature']].map(staff =>
    exported('--as', 'pdf', ...staff),
  );
  for (const file of files) {
    expect(output('pdfinfo', file)).toContain(MARKER);
  }
  const [notation, tablature] = files.map(file =>
    output('pdftotext', file, '-'),
  );
  expect(tablature).not.toBe(notation);
});

test('a stem is the one that the song was mixed from', () => {
  expect(soundHash(exported('--as', 'band'))).toBe(
    soundHash(path.join(song, 'band.flac')),
  );
});

test('bad input is refused in one line, and nothing is written or replaced', () => {
  const folder = newFolder();
  const [taken, out] = ['taken', 'out'].map(name => path.join(folder, name));
  fs.writeFileSync(taken, 'mine');
  for (const [args, cause, env] of [
    [[song, '--as', 'mp3', '--out', out], 'Choose from'],
    [[song, '--as', 'lrc', '--out', taken], 'already exists'],
    [[song, '--as', 'lrc', '--out', folder], 'not of a folder'],
    [[song, '--as', 'lrc', '--out', `${taken}/x`], 'Cannot write'],
    [[song, '--as', 'abc', '--tablature', '--out', out], 'only with --as pdf'],
    [[folder, '--as', 'lrc', '--out', out], 'song.json'],
    [[song, '--as', 'm4a', '--out', out], 'needs FFmpeg', { PATH: folder }],
  ]) {
    const { status, stderr } = linnet(['export', ...args], env);
    expect([status, ...stderr.trim().split('\n')]).toEqual([
      2,
      expect.stringContaining(cause),
    ]);
    expect(fs.readdirSync(folder)).toEqual(['taken']);
  }
  expect(fs.readFileSync(taken, 'utf8')).toBe('mine');
});

test('what a killed export left is cleared by the next', async () => {
  const folder = newFolder();
  const args = kind => [
    'export',
    song,
    '--as',
    kind,
    '--out',
    path.join(folder, kind),
  ];
  const child = spawn(process.execPath, [
    path.join(__dirname, '../../linnet.js'),
    ...args('vocals'),
  ]);
  const ended = once(child, 'exit');
  while (fs.readdirSync(folder).length === 0) {
    await wait(2);
  }
  child.kill('SIGKILL');
  await ended;
  expect(fs.readdirSync(folder)).toEqual([expect.stringMatching(/^\.linnet-/)]);
  linnet(args('lrc'));
  expect(fs.readdirSync(folder)).toEqual(['lrc']);
});
