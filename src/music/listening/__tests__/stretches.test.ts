import fc from 'fast-check';
import { createMelodyTrack, LEAD_PITCHES } from '../../../../test/melodyTracks';
import { runAtOnce } from '../../composer/runAtOnce';
import { MAX_TUNE_SEC } from '../../score/tune';
import { FRAMES_PER_SEC, framesIn } from '../pitchTrack';
import { surveySong } from '../stretches';

const findBestStretch = segments =>
  runAtOnce(surveySong(createMelodyTrack(segments))).best;

/** A vocal line of 3 s starts every 5 s. */
const VERSES = Array(30)
  .fill([
    ['voice', 3],
    ['instrument', 2],
  ])
  .flat();

function assertForAnyTrack(assertion) {
  const segment = fc.tuple(
    fc.constantFrom(...Object.keys(LEAD_PITCHES)),
    fc
      .integer({ min: 1, max: 4000 })
      .map(frameCount => frameCount / FRAMES_PER_SEC),
  );
  fc.assert(
    fc.property(fc.array(segment), segments => {
      const track = createMelodyTrack(segments);
      assertion(runAtOnce(surveySong(track)), track);
    }),
    { seed: 1, numRuns: 100 },
  );
}

test('the best stretch skips an intro with a short vocal in it', () => {
  const { from } = findBestStretch([
    ['instrument', 5],
    ['voice', 1],
    ['instrument', 24],
    ...VERSES,
  ]);
  expect(from / FRAMES_PER_SEC).toBeCloseTo(30, 0);
});

test('the best stretch ends with the last whole line within the limit', () => {
  expect(findBestStretch(VERSES).to / FRAMES_PER_SEC).toBeCloseTo(58, 0);
});

test('the best stretch of an instrumental starts with its melody', () => {
  const { from } = findBestStretch([
    ['none', 17],
    ['instrument', 100],
  ]);
  expect(from / FRAMES_PER_SEC).toBeCloseTo(17, 0);
});

test('stretches have strictly increasing starts', () => {
  assertForAnyTrack(({ stretches }) =>
    stretches.forEach(({ from }, index) =>
      expect(from).toBeGreaterThan(stretches[index - 1]?.from ?? -1),
    ),
  );
});

test('a stretch ends after its start, inside the track and the duration limit', () => {
  assertForAnyTrack(({ stretches }, { pitches }) =>
    stretches.forEach(({ from, to }) => {
      expect(to).toBeGreaterThan(from);
      expect(to).toBeLessThanOrEqual(
        Math.min(pitches.length, from + framesIn(MAX_TUNE_SEC)),
      );
    }),
  );
});

test('a track has a best stretch if and only if it has a voiced frame', () => {
  assertForAnyTrack(({ stretches, best }, { pitches }) =>
    expect(stretches.includes(best)).toBe(pitches.some(Boolean)),
  );
});
