/** What the engine hears of the melody in a full mix. */
import type { Frames, PitchTrack } from './pitchTrack';

/** The levels are the melody's own, as far as they can be told from the mix. */
export type MelodyTrack = PitchTrack & {
  /** From 0 to 1: how sure it is that a voice, and not an instrument, has the melody. */
  singing: number[];
};

function build(part: (name: keyof MelodyTrack) => number[]): MelodyTrack {
  return {
    pitches: part('pitches'),
    levelsDb: part('levelsDb'),
    vowelsDb: part('vowelsDb'),
    singing: part('singing'),
  };
}

export function cutTrack(
  track: MelodyTrack,
  { from, to }: Frames,
): MelodyTrack {
  return build(name => track[name].slice(from, to));
}

export function joinTracks(tracks: MelodyTrack[]): MelodyTrack {
  return build(name =>
    ([] as number[]).concat(...tracks.map(track => track[name])),
  );
}
