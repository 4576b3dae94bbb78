/** Synthetic output of the melody network. */
import { joinTracks } from '../src/music/listening/melodyTrack';
import { framesIn } from '../src/music/listening/pitchTrack';
import type { Lead } from '../src/music/listening/stretches';

export const LEAD_PITCHES = { voice: 60, instrument: 72, none: 0 };

export function createMelodyTrack(
  segments: [lead: Lead, durationSec: number][],
) {
  return joinTracks(
    segments.map(([lead, durationSec]) => {
      const fillFrames = (value: number) =>
        Array(framesIn(durationSec)).fill(value);
      return {
        pitches: fillFrames(LEAD_PITCHES[lead]),
        levelsDb: fillFrames(-20),
        vowelsDb: fillFrames(-25),
        singing: fillFrames(lead === 'voice' ? 0.9 : 0.02),
      };
    }),
  );
}
