import fs from 'node:fs';
import path from 'node:path';
import { fillCoversPack } from '../../../models/covers/fill';
import { newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import { likeness, makeMix, notesIn } from '../../../test/mixes';

const folder = newFolder();
const out = path.join(folder, 'cover');
const withPack = { LINNET_HOME: newFolder() };
let mix;

beforeAll(async () => {
  await fillCoversPack(path.join(withPack.LINNET_HOME, 'packs/covers'));
  mix = makeMix(folder);
});

function expectRefusal(args, cause, env = withPack) {
  const { status, stdout, stderr } = linnet(args, env);
  expect([status, stdout]).toEqual([2, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
}

test('bad input, and a missing pack, are refused in one line', () => {
  const read = ['read-tune', '--mixed'];
  expectRefusal([...read, path.join(folder, 'missing.mp3')], 'ENOENT');
  expectRefusal([...read, folder], 'isn’t audio');
  expectRefusal([...read, mix.song, '--from', '90'], 'lasts 20 s');
  expectRefusal(
    ['make', '--cover-of', mix.song, '--out', out],
    'linnet pack install covers',
    { LINNET_HOME: newFolder() },
  );
  expect(fs.existsSync(out)).toBe(false);
});

test('read-tune --mixed hears the whole song, and takes its tune from where it is told', () => {
  const { heard, sung, stretch } = JSON.parse(
    linnet(['read-tune', mix.song, '--mixed', '--from', '10'], withPack).stdout,
  );
  const isHeard = ({ startSec, durSec, pitchMidi }) =>
    heard.findLast(note => note.startSec <= startSec + durSec / 3)
      ?.pitchMidi === pitchMidi;
  expect(mix.notes.filter(isHeard).length).toBeGreaterThan(
    0.8 * mix.notes.length,
  );
  expect(stretch.startSec).toBeGreaterThan(5);
  const later = mix.notes.filter(({ startSec }) => startSec > stretch.startSec);
  expect(likeness(sung, later)).toBeGreaterThan(0.7);
});

test('make --cover-of sings the same melody in another style', () => {
  const lyrics = path.join(folder, 'lyrics.txt');
  const choices = '--style reggae --quality light --seconds 30 --seed 1'.split(
    ' ',
  );
  const { status, stderr } = linnet(
    [
      'make',
      '--cover-of',
      mix.song,
      '--lyrics',
      lyrics,
      ...choices,
      '--out',
      out,
    ],
    withPack,
  );
  expect([status, stderr]).toEqual([
    0,
    expect.stringContaining('Took the melody from'),
  ]);
  const { styleId, sections } = JSON.parse(
    fs.readFileSync(path.join(out, 'song.json'), 'utf8'),
  );
  expect(styleId).toBe('reggae');
  expect(likeness(notesIn(sections), mix.notes)).toBeGreaterThan(0.8);
});
