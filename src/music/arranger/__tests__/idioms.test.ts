import { Chord, Note } from 'tonal';
import { partsIn, play, within } from '../../../../test/arrangements';
import { sketchScore } from '../../../../test/sketches';
import { spanOf } from '../../score/time';
import { DRUM_KEYS } from '../../styles/band';
import { findStyle } from '../../styles/catalogue';

/** `heard` gives what the first player of a role plays in some beats, timed in twelfths of a beat from their start. */
async function listenTo(id) {
  const score = sketchScore(findStyle(id));
  const band = await play(score, 'light');
  const heard = (role, beat, beats) =>
    within(
      partsIn(score, band, role)[0].notes,
      spanOf(score, { beat, beats }),
    ).map(({ startSec, pitchMidi }) => ({
      pitchMidi,
      twelfth: Math.abs(
        Math.round(12 * ((startSec * score.tempo) / 60 - beat)),
      ),
    }));
  const chorus = score.sections.find(({ kind }) => kind === 'chorus').beat;
  return { score, heard, chorus };
}

const pitches = notes => notes.map(note => note.pitchMidi);
const times = notes => [...new Set(notes.map(note => note.twelfth))];
const rootAt = ({ chords }, beat) =>
  Note.chroma(
    Chord.get(chords.findLast(chord => chord.beat <= beat).symbol).tonic,
  );

test('the drummer fills into a chorus and lands on a crash', async () => {
  const { heard, chorus } = await listenTo('rock');
  expect(pitches(heard('drums', chorus - 8, 4))).not.toContain(
    DRUM_KEYS.floorTom,
  );
  expect(pitches(heard('drums', chorus - 4, 4))).toContain(DRUM_KEYS.floorTom);
  expect(pitches(heard('drums', chorus, 0.25))).toContain(DRUM_KEYS.crash);
});

test("salsa keeps the clave, and its bass takes each bar's root early", async () => {
  const { score, heard, chorus } = await listenTo('salsa');
  const bar = chorus + 4;
  const claves = heard('drums', bar, 4).filter(
    note => note.pitchMidi === DRUM_KEYS.claves,
  );
  const bass = heard('bass', bar, 4);
  expect(times(claves)).toEqual([6, 12, 24, 33, 42]);
  expect(times(bass)).toEqual([9, 18, 33, 42]);
  expect(bass[3].pitchMidi % 12).toBe(rootAt(score, bar + 4));
});

test('a walking bass moves on every beat, and steps into the next root', async () => {
  const { score, heard, chorus } = await listenTo('swing');
  const walk = heard('bass', chorus, 5);
  const [approach, root] = pitches(walk).slice(-2);
  expect(times(walk)).toEqual([0, 12, 24, 36, 48]);
  expect(root % 12).toBe(rootAt(score, chorus + 4));
  expect(Math.abs(root - approach)).toBe(1);
});

test('a boogie climbs through the third, fifth and sixth', async () => {
  const { heard, chorus } = await listenTo('rock-and-roll');
  const line = pitches(heard('bass', chorus, 4));
  expect(line.map(pitch => pitch - line[0])).toEqual([0, 4, 7, 9]);
});

test('triplets stay even in a swung style', async () => {
  const { heard, chorus } = await listenTo('doo-wop');
  expect(times(heard('keys', chorus, 2))).toEqual([0, 4, 8, 12, 16, 20]);
});

test('the openers start alone, and everyone strikes the closing figure', async () => {
  const { score, heard } = await listenTo('soul');
  expect(heard('bass', 0, 8)).not.toEqual([]);
  expect(heard('keys', 0, 8)).toEqual([]);
  expect(heard('keys', 8, 8)).not.toEqual([]);
  for (const role of ['drums', 'bass', 'keys']) {
    expect(times(heard(role, score.chords.at(-1).beat - 4, 4))).toEqual([
      0, 18, 36,
    ]);
  }
});
