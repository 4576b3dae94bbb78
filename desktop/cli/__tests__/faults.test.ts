/** `linnet` on a full disk, and on a damaged song directory. */
import fs from 'node:fs';
import path from 'node:path';
import { DAMAGES } from '../../../test/faults/damages';
import { newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';

const PRELOAD = require.resolve('../../../test/faults/fullDiskPreload.js');
const MAKE = ['make', '--text=Good morning', '--seconds=15', '--quality=light'];

function runIntoEmptyDirectory(args, env?) {
  const directory = newFolder();
  const { status, stderr } = linnet(
    [...args, `--out=${directory}/output`],
    env,
  );
  return {
    status,
    lastLine: stderr.trim().split('\n').at(-1),
    remainingFiles: fs.readdirSync(directory),
  };
}

test.each([
  ['the cover', 'song/cover.jpg'],
  ['an engine file', 'partial/PID-0.partial'],
  ['song.json', 'song/song.json'],
])('a full disk while writing %s fails cleanly', (_, file) => {
  const env = { NODE_OPTIONS: `--require "${PRELOAD}"`, FULL_FILE: file };

  expect(runIntoEmptyDirectory(MAKE, env)).toEqual({
    status: 1,
    lastLine: 'error: The device ran out of space. Free some and try again.',
    remainingFiles: [],
  });
});

describe('exporting', () => {
  const original = path.join(newFolder(), 'song');

  beforeAll(() => {
    linnet([...MAKE, '--seed=1', `--out=${original}`]);
  });

  test.each([
    ['missing', 'song.flac', /song\.flac|missing or damaged/],
    ['truncated', 'song.flac', /missing or damaged/],
    ['corrupted', 'song.flac', /missing or damaged/],
    ['missing', 'song.json', /Cannot read .*song\.json/],
    ['truncated', 'song.json', /song\.json is damaged/],
  ])('a %s %s fails cleanly', (damage, file, expectedMessage) => {
    const song = newFolder();
    fs.cpSync(original, song, { recursive: true });
    DAMAGES[damage](path.join(song, file));

    expect(runIntoEmptyDirectory(['export', song, '--as=wav'])).toEqual({
      status: 2,
      lastLine: expect.stringMatching(expectedMessage),
      remainingFiles: [],
    });
  });
});
