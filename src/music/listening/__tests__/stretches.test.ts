import fc from 'fast-check';
import { runAtOnce } from '../../composer/runAtOnce';
import { MAX_TUNE_SEC } from '../../score/tune';
import { joinTracks } from '../melodyTrack';
import { framesIn, spanOfFrames } from '../pitchTrack';
import { aloneIn, surveySong } from '../stretches';

const PITCHES = { voice: 60, instrument: 72, none: 0 };

const trackOf = parts =>
  joinTracks(
    parts.map(([lead, seconds]) => {
      const all = value => Array(framesIn(seconds)).fill(value);
      return {
        pitches: all(PITCHES[lead]),
        levelsDb: all(-20),
        vowelsDb: all(-25),
        singing: all(lead === 'voice' ? 0.9 : 0.02),
      };
    }),
  );
const surveyOf = parts => runAtOnce(surveySong(trackOf(parts)));
const lines = count =>
  Array(count)
    .fill([
      ['voice', 3],
      ['instrument', 2],
    ])
    .flat();

test('the best stretch skips the intro and a shout in it, and ends with a line', () => {
  const { best } = surveyOf([
    ['instrument', 5],
    ['voice', 1],
    ['instrument', 24],
    ...lines(30),
  ]);
  const { startSec, durSec } = spanOfFrames(best);
  expect(startSec).toBeCloseTo(30, 0);
  expect(startSec + durSec).toBeCloseTo(88, 0);
});

test('what is played between sung lines is left out, but the intro can be chosen', () => {
  const track = trackOf([['instrument', 20], ...lines(4)]);
  const { leads, best, stretches } = runAtOnce(surveySong(track));
  const sung = aloneIn(track, leads, best).pitches;
  expect([sung[framesIn(2)], sung[framesIn(4.2)]]).toEqual([PITCHES.voice, 0]);
  expect(aloneIn(track, leads, stretches[0]).pitches[0]).toBe(
    PITCHES.instrument,
  );
});

test('an instrumental starts with its melody', () => {
  const { best } = surveyOf([
    ['none', 17],
    ['instrument', 100],
  ]);
  expect(spanOfFrames(best).startSec).toBeCloseTo(17, 0);
});

test('stretches are in order, inside the song and within the limit, and any melody has a best one', () => {
  const part = fc.tuple(
    fc.constantFrom(...Object.keys(PITCHES)),
    fc.integer({ min: 1, max: 4000 }).map(frames => frames / 100),
  );
  fc.assert(
    fc.property(fc.array(part), parts => {
      const track = trackOf(parts);
      const { stretches, best } = runAtOnce(surveySong(track));
      stretches.forEach(({ from, to }, index) => {
        expect(from).toBeGreaterThan(stretches[index - 1]?.from ?? -1);
        expect(to).toBeGreaterThan(from);
        expect(to).toBeLessThanOrEqual(
          Math.min(track.pitches.length, from + framesIn(MAX_TUNE_SEC)),
        );
      });
      expect(stretches.includes(best)).toBe(track.pitches.some(Boolean));
    }),
    { seed: 1, numRuns: 100 },
  );
});
