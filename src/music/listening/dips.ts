/** Finds where a voice that never stops starts a new syllable: its level falls and rises again. */
import { framesIn, type PitchTrack } from './pitchTrack';

const REACH = framesIn(0.13);
const NEAREST_DIPS = framesIn(0.07);
const DEPTH_DB = 3.2;
/** How far the overtones count, against the whole sound. */
const VOWEL_SHARE = 0.4;

export function findDips({ levelsDb, vowelsDb }: PitchTrack): boolean[] {
  const levels = levelsDb.map(
    (level, frame) => level + VOWEL_SHARE * (vowelsDb[frame] - level),
  );
  const between = (from: number, to: number): number[] =>
    levels.slice(Math.max(0, from), to + 1);
  return levels.map(
    (level, frame) =>
      level < levels[frame - 1] &&
      level <= levels[frame + 1] &&
      level <=
        Math.min(...between(frame - NEAREST_DIPS, frame + NEAREST_DIPS)) &&
      level + DEPTH_DB <= Math.max(...between(frame - REACH, frame)) &&
      level + DEPTH_DB <= Math.max(...between(frame, frame + REACH)),
  );
}
