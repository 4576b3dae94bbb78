import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { openEngine } from '../../../desktop/engine';
import { openFiles } from '../../../desktop/files';
import { filesUnder, newFolder } from '../../../test/folders';
import {
  intervalsOf,
  ODE_TO_JOY,
  pitchesOf,
  writeHum,
} from '../../../test/hums';
import { TEMPO } from '../../music/score/limits';
import { readRecording, readTune } from '../readTune';
import { renderNotes } from '../renderNotes';

const home = newFolder();
const engine = openEngine(home);
const ODE = pitchesOf(ODE_TO_JOY);
const pitches = notes => notes.map(note => note.pitchMidi);
const evenly = (...each) => each.map(pitch => [pitch, 1]);

function read(melody, manner) {
  writeHum(path.join(home, 'hum.wav'), melody, manner);
  return readTune(engine, 'hum.wav');
}

test('a steady hum gives its notes, key, tempo, long notes and rest', async () => {
  const { tune, heard, sung } = await read(ODE_TO_JOY);
  expect(tune.key).toEqual({ tonic: 'C', mode: 'major' });
  expect(tune.tempo).toBe(140);
  expect(tune.notes.map(({ pitchMidi, beats }) => [pitchMidi, beats])).toEqual(
    ODE_TO_JOY.filter(([pitch]) => pitch),
  );
  expect(tune.notes[8].beat).toBe(12);
  expect(pitches(heard)).toEqual(ODE);
  expect(heard[0].startSec).toBeCloseTo(0.3, 1);
  expect(sung[8].startSec).toBeCloseTo((12 * 60) / 140);
});

test.each([
  ['a deep voice', { transpose: -22 }],
  [
    'a voice with no fundamental',
    { transpose: -12, overtones: [0, 1, 0.8, 0.5] },
  ],
  ['a whistle', { transpose: 24, overtones: [1], noise: 0.02 }],
  ['a whistle at 4 kHz', { transpose: 40, overtones: [1], rateHz: 44_100 }],
  ['a voice between two keys', { transpose: 0.5, stray: 0.15 }],
  ['a sinking key', { drift: -1.3, stray: 0.15 }],
  ['scoops', { scoop: 2.5 }],
  ['vibrato', { vibrato: 0.7 }],
  ['repeated notes with no gap', { legato: 0.4 }],
  ['a noisy room', { noise: 0.2 }],
  ['a faint voice', { level: 0.004, noise: 0.0002 }],
  ['a clipped recording', { level: 2 }],
])('the tune survives %s', async (_, manner) => {
  const { sung } = await read(ODE_TO_JOY, manner);
  expect(intervalsOf(pitches(sung))).toEqual(intervalsOf(ODE));
  expect(
    Math.abs(sung[0].pitchMidi - ODE[0] - (manner.transpose ?? 0)),
  ).toBeLessThanOrEqual(1);
});

test('the rhythm survives a loose and slowing tempo', async () => {
  const loose = await read(ODE_TO_JOY, { looseness: 0.08, slowing: 0.25 });
  expect(loose.tune.notes).toEqual((await read(ODE_TO_JOY)).tune.notes);
});

test('a minor tune, a note from outside the key and a leap of an octave are kept', async () => {
  const minor = await read(evenly(57, 59, 60, 62, 64, 60, 64, 62, 59, 57));
  expect(minor.tune.key).toEqual({ tonic: 'A', mode: 'minor' });
  const wide = [60, 72, 71, 67, 69, 67, 66, 67, 65, 64, 62, 60];
  expect(pitches((await read(evenly(...wide))).sung)).toEqual(wide);
});

test('a note that slipped an octave is brought back', async () => {
  const { sung } = await read(evenly(60, 62, 64, 79, 65, 64, 62, 60));
  expect(pitches(sung)).toEqual([60, 62, 64, 67, 65, 64, 62, 60]);
});

test('a dotted pair too quick to sing is evened out, and the tune keeps its pace', async () => {
  const bar = [[60, 1.5], [62, 0.5], ...evenly(64, 65, 67, 64), [60, 2]];
  const { tune } = await read([...bar, ...bar], { tempo: 160 });
  expect(tune.tempo).toBe(160);
  expect(tune.notes.slice(0, 8).map(({ beat }) => beat)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 8,
  ]);
});

test('any tune comes back in whole beats, with no two notes on one', async () => {
  const note = fc.tuple(
    fc.integer({ min: 50, max: 66 }),
    fc.double({ min: 0.5, max: 4, noNaN: true }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(note, { minLength: 4, maxLength: 12 }),
      async melody => {
        const { tempo, notes } = (await read(melody)).tune;
        expect(notes).toHaveLength(melody.length);
        expect(tempo).toBeGreaterThanOrEqual(TEMPO.min);
        expect(tempo).toBeLessThanOrEqual(TEMPO.max);
        expect(notes[0].beat).toBe(0);
        notes.forEach(({ beat, beats, pitchMidi }, index) => {
          expect([beat, beats, pitchMidi].every(Number.isInteger)).toBe(true);
          expect(beats).toBeGreaterThan(0);
          expect(beat + beats).toBeLessThanOrEqual(
            notes[index + 1]?.beat ?? Infinity,
          );
        });
      },
    ),
    { seed: 5, numRuns: 12, endOnFailure: true },
  );
});

test.each([
  ['silence', [[null, 6]], { noise: 0 }, 'hum.silent'],
  ['a quiet room', [[null, 6]], {}, 'hum.silent'],
  ['noise', [[null, 6]], { noise: 0.4 }, 'hum.noise'],
  ['one long note', [[60, 8]], {}, 'hum.tooFewNotes'],
  ['three notes', evenly(60, 62, 64), {}, 'hum.tooFewNotes'],
])('%s is refused', async (_, melody, manner, key) => {
  await expect(read(melody, manner)).rejects.toMatchObject({ key });
});

test('a file past the limit is refused, and a recording that overran is cut', async () => {
  await expect(
    read([...ODE_TO_JOY, [null, 120]], { rateHz: 8000 }),
  ).rejects.toMatchObject({ key: 'hum.tooLong' });
  expect(pitches((await readRecording(engine, 'hum.wav')).sung)).toEqual(ODE);
});

test.each(['', 'no sound at all'])(
  'a file holding "%s" is unreadable',
  async text => {
    fs.writeFileSync(path.join(home, 'text.wav'), text);
    await expect(readTune(engine, 'text.wav')).rejects.toMatchObject({
      key: 'hum.unreadable',
    });
  },
);

test('the notes that are played back are the tune, in a clear octave', async () => {
  const played = [60, 62, 64, 67, 65, 62, 60];
  const { tune } = await read(evenly(...played), { transpose: -12 });
  const folder = newFolder();
  const platform = { engine: openEngine(folder), files: openFiles(folder) };
  await renderNotes(platform, tune, 'notes.flac');
  expect(filesUnder(folder)).toEqual(['notes.flac']);
  expect(pitches((await readTune(platform.engine, 'notes.flac')).sung)).toEqual(
    played,
  );
});
