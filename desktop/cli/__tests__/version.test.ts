import path from 'node:path';
import { newFolder } from '../../../test/folders';
import { fillSmallQualityPack } from '../../../test/qualityPack';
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
import { findFirstDifferenceSec } from '../../../test/edits';
import { measureLoudness, RATE_HZ, rms } from '../../../test/sound';

const withoutPacks = { LINNET_HOME: newFolder() };
let song;

const readTexts = directory =>
  new Set(readLines(directory).map(({ text }) => text));
const readPitches = directory =>
  readLines(directory).flatMap(({ notes }) =>
    notes.map(note => note.pitchMidi),
  );

const getVersionArgs = (parent, options) => [
  'version',
  parent,
  '--kind',
  ...options.split(' '),
];
const createVersion = (parent, options, env = withoutPacks) =>
  createSongDirectory(getVersionArgs(parent, options), env);
const runVersion = (parent, options, env = withoutPacks) =>
  runWithOutput(getVersionArgs(parent, options), env);

beforeAll(() => {
  const lyrics = writeTextFile(
    'The kettle sings at seven\nThe cat is on the chair\n',
  );
  const options =
    '--seconds 20 --style pop --tempo 110 --voice robin --quality light --seed 4';
  song = createSongDirectory([
    'make',
    '--lyrics',
    lyrics,
    ...options.split(' '),
  ]);
});

describe.each(['take', 'variation', 'longer'])('--kind %s', kind => {
  let version;
  beforeAll(() => {
    version = createVersion(song, `${kind} --seed 4`);
  });

  test('keeps the words', () => {
    expect(readTexts(version)).toEqual(readTexts(song));
  });

  test('keeps the singer', () => {
    expect(readSongJson(version).voiceId).toBe('robin');
  });

  test('changes the notes', () => {
    expect(readPitches(version)).not.toEqual(readPitches(song));
  });

  test('writes audio of the duration in song.json', () => {
    expect(readSamples(version).length).toBe(
      readSongJson(version).durationSec * RATE_HZ,
    );
  });
});

describe('--kind redoFrom', () => {
  let version;
  beforeAll(() => {
    version = createVersion(song, 'redo-from --from 0:05.5 --seed 1');
  });

  test('is sample-identical before --from', () => {
    expect(
      findFirstDifferenceSec(
        path.join(song, 'song.flac'),
        path.join(version, 'song.flac'),
      ),
    ).toBeGreaterThanOrEqual(5.5);
  });

  test('has new audio after --from', () => {
    const parentSamples = readSamples(song);
    const difference = readSamples(version).map(
      (sample, index) => sample - parentSamples[index],
    );
    expect(rms(difference)).toBeGreaterThan(0.3 * rms(parentSamples));
  });
});

describe('--kind workshop --instrumental', () => {
  let instrumental;
  beforeAll(() => {
    instrumental = createVersion(
      song,
      'workshop --style waltz --tempo 150 --instrumental --stems',
    );
  });

  test('applies --style and --tempo too', () => {
    expect(readSongJson(instrumental)).toMatchObject({
      styleId: 'waltz',
      tempo: 150,
      beatsPerBar: 3,
    });
  });

  test.each(['vocals.flac', 'lead.flac'])('has a silent %s', stem => {
    const samples = readSamples(instrumental, stem);
    expect(new Set(samples)).toEqual(new Set([0]));
  });

  test('has a mix that is sample-identical to the band stem', () => {
    expect(
      findFirstDifferenceSec(
        path.join(instrumental, 'song.flac'),
        path.join(instrumental, 'band.flac'),
      ),
    ).toBe(Infinity);
  });

  test('is mastered to -14 LUFS', () => {
    const { lufs } = measureLoudness(path.join(instrumental, 'song.flac'));
    expect(Math.abs(lufs + 14)).toBeLessThan(1);
  });

  test('gets the original melody back with --sung', () => {
    expect(readPitches(createVersion(instrumental, 'workshop --sung'))).toEqual(
      readPitches(song),
    );
  });

  test('is sung with new words by --lyrics', () => {
    const lines = ['The rain is on the window', 'The bread is nearly done'];
    const sung = createVersion(
      instrumental,
      `workshop --lyrics ${writeTextFile(lines.join('\n'))}`,
    );
    expect(readTexts(sung)).toEqual(new Set(lines));
  });
});

describe('--kind hq', () => {
  const withPack = { LINNET_HOME: newFolder() };
  let standard;
  let quality;
  beforeAll(() => {
    fillSmallQualityPack(path.join(withPack.LINNET_HOME, 'packs/quality'));
    standard = createVersion(song, 'hq');
    quality = createVersion(standard, 'hq', withPack);
  });

  test('raises Light to Standard', () => {
    expect(readSongJson(standard).quality).toBe('standard');
  });

  test('raises Standard to Quality', () => {
    expect(readSongJson(quality).quality).toBe('quality');
  });

  test('keeps the Score', () => {
    expect(readSongJson(quality).score).toEqual(readSongJson(song).score);
  });

  test('says how to install the Quality pack if it is absent', () => {
    expectInputError(runVersion(standard, 'hq'), /linnet pack install quality/);
  });

  test('rejects a song that is already in Quality', () => {
    expectInputError(
      runVersion(quality, 'hq', withPack),
      /already at the highest/,
    );
  });
});

test.each([
  ['an unknown kind', 'remix', /Choose from take/],
  ['redoFrom without --from', 'redoFrom', /Give --from/],
  ['a --from that is not a time', 'redoFrom --from soon', /Give seconds/],
  ['a --from past the end', 'redoFrom --from 99', /Choose a moment from 0 to/],
  [
    'an option of another kind',
    'take --style rock',
    /--style goes only with --kind workshop/,
  ],
  ['workshop without a change', 'workshop', /Give --style/],
  ['a tempo out of range', 'workshop --tempo 0', /from 40 to 220/],
  [
    'a line with too many words',
    `workshop --lyrics ${writeTextFile('la '.repeat(60))}`,
    /words don.t fit; shorten the line/,
  ],
])('%s is rejected', (_, options, expectedMessage) => {
  const result = runVersion(song, options);
  expectInputError(result, expectedMessage);
  expectNoOutput(result);
});
