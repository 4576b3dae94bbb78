import { createMelodyTrack, LEAD_PITCHES } from '../../../../test/melodyTracks';
import { runAtOnce } from '../../composer/runAtOnce';
import { isolateMelody } from '../isolateMelody';
import { framesIn } from '../pitchTrack';
import { surveySong } from '../stretches';

function isolateFirstStretch(segments) {
  const track = createMelodyTrack(segments);
  const { leads, stretches } = runAtOnce(surveySong(track));
  return isolateMelody(track, leads, stretches[0]).pitches;
}

test.each([0.3, 2, 20])(
  'an instrumental fill of %d s between vocal lines is removed',
  fillSec => {
    const pitches = isolateFirstStretch([
      ['voice', 3],
      ['instrument', fillSec],
      ['voice', 3],
    ]);
    expect(pitches.filter(Boolean)).toEqual(
      Array(framesIn(6)).fill(LEAD_PITCHES.voice),
    );
  },
);

test('a stretch that starts in the intro keeps the instrument', () => {
  const pitches = isolateFirstStretch([
    ['instrument', 20],
    ['voice', 20],
  ]);
  expect(pitches[0]).toBe(LEAD_PITCHES.instrument);
});
