import fs from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import { expectOnlyLineDiffers } from '../../../test/edits';
import { filesUnder, newFolder } from '../../../test/folders';
import {
  createSongDirectory,
  expectInputError,
  expectNoOutput,
  readLines,
  readSamples,
  readSongJson,
  runWithOutput,
  writeTextFile,
} from '../../../test/songDirectory';
import { rms } from '../../../test/sound';
import { addEdit } from '../edit';

// The mock applies only to the command that runs in this process.
jest.mock('../../languageModel/languageModel', () => ({
  openLanguageModel: () =>
    require('../../../dev/standIns/languageModel').scriptedLanguageModel(
      'good',
    ),
}));

const LYRICS =
  'The kettle sings at seven\nThe cat is on the chair\n\nCome in and close the door\nThere is plenty here to share\n';
const AUDIO_FILES = ['song.flac', 'vocals.flac', 'band.flac', 'lead.flac'];
const EDIT_LINE_2 = ['--line', '2', '--text', 'Siobhan is on the stair'];
let song;

function copySong() {
  const directory = newFolder();
  fs.cpSync(song, directory, { recursive: true });
  return directory;
}

function expectOnlyLineAudioDiffers(
  parent,
  version,
  lineIndex,
  fileName = 'song.flac',
) {
  expectOnlyLineDiffers(
    path.join(parent, fileName),
    path.join(version, fileName),
    readSongJson(version).score,
    lineIndex,
  );
}

beforeAll(() => {
  const options = '--seconds 30 --quality light --seed 4 --stems'.split(' ');
  song = createSongDirectory([
    'make',
    '--lyrics',
    writeTextFile(LYRICS),
    ...options,
  ]);
});

describe('--text', () => {
  let edited;
  beforeAll(() => {
    edited = createSongDirectory([
      'edit',
      song,
      ...EDIT_LINE_2,
      '--sounds-like',
      'siobhan=shiv awn',
      '--stems',
    ]);
  });

  test('changes only that line of song.json', () => {
    expect(readLines(edited)[1].text).toBe('Siobhan is on the stair');
    expect(readLines(edited).toSpliced(1, 1)).toEqual(
      readLines(song).toSpliced(1, 1),
    );
  });

  test('stores --sounds-like in the Score', () => {
    expect(JSON.stringify(readSongJson(edited).score)).toContain(
      '"soundsLike":"shiv awn"',
    );
  });

  test.each(AUDIO_FILES)('changes %s only around that line', fileName => {
    expectOnlyLineAudioDiffers(song, edited, 1, fileName);
  });
});

describe('--idea --stems, on an edited song that has no stems', () => {
  const messages = [];
  let parent;
  let edited;
  beforeAll(async () => {
    parent = createSongDirectory(['edit', song, ...EDIT_LINE_2]);
    edited = path.join(newFolder(), 'edited');
    const spy = jest
      .spyOn(console, 'error')
      .mockImplementation(message => messages.push(message));
    const program = new Command();
    addEdit(program);
    await program.parseAsync(
      ['edit', parent, '--line', '4', '--idea', '--stems', '--out', edited],
      { from: 'user' },
    );
    spy.mockRestore();
  });

  test('changes only that line of song.json', () => {
    expect(readLines(edited)[3].text).not.toBe(readLines(parent)[3].text);
    expect(readLines(edited).toSpliced(3, 1)).toEqual(
      readLines(parent).toSpliced(3, 1),
    );
  });

  test('prints the new line', () => {
    expect(messages.at(-1)).toBe(`Line 4 is now: ${readLines(edited)[3].text}`);
  });

  test('changes song.flac only around that line', () => {
    expectOnlyLineAudioDiffers(parent, edited, 3);
  });

  test('writes stems that sum to the mix', () => {
    const mix = readSamples(edited);
    const vocals = readSamples(edited, 'vocals.flac');
    const band = readSamples(edited, 'band.flac');
    const residual = mix.map(
      (sample, index) => sample - vocals[index] - band[index],
    );
    expect(rms(residual)).toBeLessThan(0.01 * rms(mix));
  });
});

test.each([
  ['no change', ['--line', '2'], /--text, --idea/],
  ['--text with --idea', [...EDIT_LINE_2, '--idea'], /cannot be used with/],
  ['line 0', ['--line', '0', '--text', 'Hello'], /no line 0/],
  [
    'a line with too many words',
    ['--line', '2', '--text', 'la '.repeat(60)],
    /words don.t fit; shorten the line/,
  ],
  [
    '--idea without a language model',
    ['--line', '2', '--idea'],
    /needs a language model/,
  ],
  [
    'a respelling of an absent word',
    [...EDIT_LINE_2, '--sounds-like', 'Niamh=neeve'],
    /Niamh/,
  ],
])('%s is rejected', (_, args, expectedMessage) => {
  const result = runWithOutput(['edit', song, ...args]);
  expectInputError(result, expectedMessage);
  expectNoOutput(result);
});

const deleteFile = file => fs.rmSync(file);
const truncateFile = file =>
  fs.truncateSync(file, Math.floor(fs.statSync(file).size / 2));
const corruptFourBytes = file =>
  fs.writeFileSync(file, fs.readFileSync(file).fill(7, 300_000, 300_004));
const deleteGains = file =>
  fs.writeFileSync(
    file,
    fs.readFileSync(file, 'utf8').replace('"gains"', '"x"'),
  );

test.each([
  ['is missing', deleteFile, /song\.json/],
  ['is truncated', truncateFile, /song\.json is damaged/],
  ['has no gains', deleteGains, /gains/],
])(
  'a parent whose song.json %s is rejected',
  (_, corruptFile, expectedMessage) => {
    const parent = copySong();
    corruptFile(path.join(parent, 'song.json'));

    const result = runWithOutput(['edit', parent, ...EDIT_LINE_2]);

    expectInputError(result, expectedMessage);
    expectNoOutput(result);
  },
);

test.each([
  ['missing', deleteFile],
  ['truncated', truncateFile],
  ['corrupt', corruptFourBytes],
])('a %s song.flac is restored from the Score', (_, corruptFile) => {
  const parent = copySong();
  corruptFile(path.join(parent, 'song.flac'));

  const edited = createSongDirectory(['edit', parent, ...EDIT_LINE_2]);

  expectOnlyLineAudioDiffers(song, edited, 1);
});

test('a missing cover.jpg is drawn again', () => {
  const parent = copySong();
  deleteFile(path.join(parent, 'cover.jpg'));

  const edited = createSongDirectory(['edit', parent, ...EDIT_LINE_2]);

  expect(filesUnder(edited)).toEqual(['cover.jpg', 'song.flac', 'song.json']);
});
