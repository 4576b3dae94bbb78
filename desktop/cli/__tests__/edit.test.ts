import fs from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import { expectOnlyLineDiffers } from '../../../test/edits';
import { filesUnder, newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import { decode, rms } from '../../../test/sound';
import { addEdit } from '../edit';

// This reaches only the command that runs in this process.
jest.mock('../../languageModel/languageModel', () => ({
  openLanguageModel: () =>
    require('../../../dev/standIns/languageModel').scriptedLanguageModel(
      'good',
    ),
}));

const LYRICS =
  'The kettle sings at seven\nThe cat is on the chair\n\nCome in and close the door\nThere is plenty here to share\n';
const STEMS = ['vocals.flac', 'band.flac', 'lead.flac'];
const LINE_2 = ['--line', '2', '--text', 'Siobhan is on the stair'];
const song = path.join(newFolder(), 'song');

const jsonOf = folder =>
  JSON.parse(fs.readFileSync(path.join(folder, 'song.json'), 'utf8'));
const linesIn = folder => jsonOf(folder).sections.flatMap(({ lines }) => lines);

function edit(from, args, env) {
  const out = path.join(newFolder(), 'edited');
  return { out, ...linnet(['edit', from, ...args, '--out', out], env) };
}

function copyWith(change) {
  const folder = newFolder();
  fs.cpSync(song, folder, { recursive: true });
  change(name => path.join(folder, name));
  return folder;
}

function expectRefusal({ out, status, stderr }, cause) {
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(cause)]);
  expect(status).toBe(2);
  expect(fs.readdirSync(path.dirname(out))).toEqual([]);
}

beforeAll(() => {
  const lyrics = path.join(newFolder(), 'lyrics.txt');
  fs.writeFileSync(lyrics, LYRICS);
  const options = '--seconds 30 --quality light --seed 4 --stems'.split(' ');
  linnet(['make', '--lyrics', lyrics, ...options, '--out', song]);
});

test('one line changes, in the text, the song and every stem', () => {
  const { out, status } = edit(song, [
    ...LINE_2,
    '--sounds-like',
    'siobhan=shiv awn',
    '--stems',
  ]);

  expect(status).toBe(0);
  expect(filesUnder(out)).toEqual(filesUnder(song));
  expect(linesIn(out)[1].text).toBe('Siobhan is on the stair');
  expect(linesIn(out).toSpliced(1, 1)).toEqual(linesIn(song).toSpliced(1, 1));
  const { score } = jsonOf(out);
  expect(JSON.stringify(score)).toContain('"soundsLike":"shiv awn"');
  for (const name of ['song.flac', ...STEMS]) {
    expectOnlyLineDiffers(
      path.join(song, name),
      path.join(out, name),
      score,
      1,
    );
  }
});

test('an edit can be edited with an idea, and gets the stems that its parent lacks', async () => {
  const first = edit(song, LINE_2).out;
  const out = path.join(newFolder(), 'edited');
  const printed = jest.spyOn(console, 'error').mockImplementation();
  const program = new Command();
  addEdit(program);
  await program.parseAsync(
    ['edit', first, '--line', '4', '--idea', '--stems', '--out', out],
    { from: 'user' },
  );

  expect(printed).toHaveBeenLastCalledWith(
    `Line 4 is now: ${linesIn(out)[3].text}`,
  );
  expect(linesIn(out)[3].text).not.toBe(linesIn(first)[3].text);
  expect(linesIn(out).toSpliced(3, 1)).toEqual(linesIn(first).toSpliced(3, 1));
  expectOnlyLineDiffers(
    path.join(first, 'song.flac'),
    path.join(out, 'song.flac'),
    jsonOf(out).score,
    3,
  );
  const [mix, vocals, band] = ['song.flac', ...STEMS].map(name =>
    decode(path.join(out, name)),
  );
  const rest = mix.map((sample, at) => sample - vocals[at] - band[at]);
  expect(rms(rest)).toBeLessThan(0.01 * rms(mix));
});

test.each([
  [['--line', '2'], /--text, --idea/],
  [[...LINE_2, '--idea'], /cannot be used with/],
  [['--line', '0', '--text', 'Hello'], /no line 0/],
  [
    ['--line', '2', '--text', 'la '.repeat(60)],
    /words don.t fit; shorten the line/,
  ],
  [['--line', '2', '--idea'], /needs a language model/],
  [[...LINE_2, '--sounds-like', 'Niamh=neeve'], /Niamh/],
])('%j is refused', (args, cause) => {
  expectRefusal(edit(song, args), cause);
});

const rewrite = (name, change) => at =>
  fs.writeFileSync(at(name), change(fs.readFileSync(at(name))));

test.each([
  ['no song.json', at => fs.rmSync(at('song.json')), /song\.json/],
  ['no song.flac', at => fs.rmSync(at('song.flac')), /song\.flac/],
  [
    'half a song.json',
    at => fs.truncateSync(at('song.json'), 900),
    /song\.json is damaged/,
  ],
  [
    'no gains',
    rewrite('song.json', json => `${json}`.replace('"gains"', '"x"')),
    /gains/,
  ],
  [
    'half a song.flac',
    rewrite('song.flac', bytes => bytes.subarray(0, bytes.length / 2)),
    /damaged/,
  ],
  [
    'a scratched song.flac',
    rewrite('song.flac', bytes => bytes.fill(7, 300_000, 300_004)),
    /damaged/,
  ],
])('a folder with %s is refused', (_, damage, cause) => {
  expectRefusal(edit(copyWith(damage), LINE_2), cause);
});
