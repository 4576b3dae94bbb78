/** Finds where a voice that never stops may start a new syllable: its level falls and rises again. */
import type { Work } from '../work';
import { framesIn, type PitchTrack } from './pitchTrack';

const REACH_SEC = 0.13;
const APART_SEC = 0.07;
const SHALLOWEST_DB = 1.3;
/** How far the overtones count, against the whole sound. */
const VOWEL_SHARE = 0.5;

/** The depth of the dip at each frame, in decibels; 0 where there is none. */
export function* findDips({ levelsDb, vowelsDb }: PitchTrack): Work<number[]> {
  const levels = levelsDb.map(
    (level, frame) => level + VOWEL_SHARE * (vowelsDb[frame] - level),
  );
  const around = (
    frame: number,
    beforeSec: number,
    afterSec: number,
  ): number[] =>
    levels.slice(
      Math.max(0, frame - framesIn(beforeSec)),
      frame + framesIn(afterSec) + 1,
    );
  const depths = levels.map(() => 0);
  for (const [frame, level] of levels.entries()) {
    if (
      level < levels[frame - 1] &&
      level <= Math.min(...around(frame, APART_SEC, APART_SEC))
    ) {
      const rim = Math.min(
        Math.max(...around(frame, REACH_SEC, 0)),
        Math.max(...around(frame, 0, REACH_SEC)),
      );
      depths[frame] = rim - level >= SHALLOWEST_DB ? rim - level : 0;
      yield;
    }
  }
  return depths;
}
