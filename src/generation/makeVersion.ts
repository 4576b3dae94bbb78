/** From a song and a change to a new version's files. The app's jobs and the command line both go through here. */
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { withVoice } from '../music/score/instrumental';
import type { Score } from '../music/score/score';
import {
  applyChange,
  qualityAfter,
  windowOf,
  type Change,
} from '../music/versions/change';
import { runInSlices } from '../music/work';
import type { Gains, Master, Mix } from '../platform/engine';
import { exists } from '../platform/files';
import type { WholeSong } from '../storage/records';
import {
  drawCover,
  openDestination,
  type Destination,
  type Recording,
  type Studio,
} from './makeSong';
import type { Watcher } from './progress';
import { render, type Rendering } from './render';

/** The song that a version is made from. */
export type Parent = Pick<
  WholeSong,
  'score' | 'quality' | 'audioPath' | 'audioCodec' | 'coverPath'
> & { gains: Gains; stems?: Mix['stems'] };

type Descent = { parent: Parent; change: Change };

export async function rewriteScore(
  score: Score,
  change: Change,
): Promise<Score> {
  return runInSlices(
    applyChange(score, change, await loadPronouncer(score.language)),
  );
}

/** The engine's failures name the file at fault. */
function isAboutParent(error: unknown, { audioPath, stems }: Parent): boolean {
  return [audioPath, ...Object.values(stems ?? {})].some(path =>
    String(error).includes(path),
  );
}

/** What a version keeps is copied from its parent's audio. If that is compressed, missing or damaged, it is performed again. */
async function renderVersion(
  studio: Studio,
  { parent, change }: Descent,
  whole: Rendering,
  watcher: Watcher,
): Promise<Master> {
  const window = windowOf(whole.score, change);
  if (!window) {
    return render(studio, whole, watcher);
  }
  const { gains, audioPath: song, stems } = parent;
  if (parent.audioCodec === 'flac') {
    const patch = { ...window, song, stems };
    try {
      return await render(studio, { ...whole, gains, patch }, watcher);
    } catch (error) {
      if (!isAboutParent(error, parent)) {
        throw error;
      }
    }
  }
  return render(studio, { ...whole, gains }, watcher);
}

export async function recordVersion(
  studio: Studio,
  descent: Descent,
  score: Score,
  to: Destination,
  watcher: Watcher,
): Promise<Recording> {
  const { parent, change } = descent;
  const quality = qualityAfter(parent.quality, change);
  const { audioPath, coverPath } = await openDestination(studio, to);
  await studio.files.remove(coverPath);
  if (await exists(studio.files, parent.coverPath)) {
    await studio.files.copy(parent.coverPath, coverPath);
  } else {
    await drawCover(studio, withVoice(score), coverPath);
  }
  const whole = { ...to, score, quality, audioPath };
  const master = await renderVersion(studio, descent, whole, watcher);
  return { score, quality, master, audioPath, coverPath };
}
