import fc from 'fast-check';
import { runAtOnce } from '../../composer/runAtOnce';
import { transcribeTune } from '../listen';
import { FRAMES_PER_SEC } from '../pitchTrack';
import { removeVibrato } from '../vibrato';

/** The level oscillates with the pitch, by 2 dB a semitone. */
function createTrack(
  notePitches,
  framesPerNote,
  rateHz = 0,
  depthSemitones = 0,
) {
  const centres = notePitches.flatMap(pitch =>
    Array(framesPerNote).fill(pitch),
  );
  const offsets = centres.map(
    (_, frame) =>
      depthSemitones *
      Math.sin((2 * Math.PI * rateHz * frame) / FRAMES_PER_SEC),
  );
  const levelsDb = offsets.map(offset => 2 * offset - 20);
  return {
    pitches: centres.map((pitch, frame) => pitch + offsets[frame]),
    levelsDb,
    vowelsDb: levelsDb,
  };
}

test('a note with a wide vibrato is read as one note', () => {
  const expected = [67, 69, 71, 74, 71, 67];
  fc.assert(
    fc.property(
      fc.integer({ min: 50, max: 75 }).map(tenths => tenths / 10),
      fc.integer({ min: 5, max: 15 }).map(tenths => tenths / 10),
      (rateHz, depthSemitones) => {
        const track = createTrack(expected, 100, rateHz, depthSemitones);
        const { sung } = runAtOnce(transcribeTune(removeVibrato(track)));
        expect(sung.map(({ pitchMidi }) => pitchMidi)).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a fast scale is unchanged', () => {
  const track = createTrack([60, 62, 64, 65, 67, 65, 64, 62, 60], 8);
  expect(removeVibrato(track)).toEqual(track);
});

test('an alternation of notes slower than vibrato is unchanged', () => {
  const track = createTrack([60, 62, 60, 62, 60, 62, 60], 15);
  expect(removeVibrato(track)).toEqual(track);
});
