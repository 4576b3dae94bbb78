/** From a song and a change to a new version's files. The app's jobs and the command line both go through here. */
import { loadPronouncer } from '../music/lyrics/pronouncer';
import type { Score } from '../music/score/score';
import { applyChange, windowOf, type Change } from '../music/versions/change';
import type { Gains, Mix } from '../platform/engine';
import { Problem } from '../problem';
import type { WholeSong } from '../storage/records';
import {
  openDestination,
  type Destination,
  type Recording,
  type Studio,
} from './makeSong';
import type { Watcher } from './progress';
import { render } from './render';

/** The song that a version is made from. */
export type Parent = Pick<
  WholeSong,
  'score' | 'quality' | 'audioPath' | 'coverPath'
> & { gains: Gains; stems?: Mix['stems'] };

export async function rewriteScore(
  score: Score,
  change: Change,
): Promise<Score> {
  return applyChange(score, change, await loadPronouncer(score.language));
}

/** The engine's failures name the file at fault. */
function isAboutParent(error: unknown, { audioPath, stems }: Parent): boolean {
  return [audioPath, ...Object.values(stems ?? {})].some(path =>
    String(error).includes(path),
  );
}

export async function recordVersion(
  studio: Studio,
  { parent, change }: { parent: Parent; change: Change },
  score: Score,
  to: Destination,
  watcher: Watcher,
): Promise<Recording> {
  const { audioPath, coverPath } = await openDestination(studio, to);
  await studio.files.remove(coverPath);
  await studio.files.copy(parent.coverPath, coverPath);
  const { quality, gains, stems } = parent;
  const patch = { ...windowOf(score, change), song: parent.audioPath, stems };
  try {
    const master = await render(
      studio,
      { ...to, score, quality, audioPath, gains, patch },
      watcher,
    );
    return { score, master, audioPath, coverPath };
  } catch (error) {
    throw isAboutParent(error, parent)
      ? new Problem('generation.parentDamaged')
      : error;
  }
}
