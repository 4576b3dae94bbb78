/** From a song and a change to a new version's files. The app's jobs and the command line both go through here. */
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { withVoice } from '../music/score/instrumental';
import type { Score } from '../music/score/score';
import {
  applyChange,
  getRenderWindow,
  getVersionQuality,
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
import { overallProgress, type Watcher } from './progress';
import { render, type Rendering } from './render';

/** The song that a version is made from. */
export type Parent = Pick<
  WholeSong,
  'score' | 'quality' | 'audioPath' | 'audioCodec' | 'coverPath'
> & { gains: Gains; stems?: Mix['stems'] };

type VersionRequest = { parent: Parent; change: Change };

export async function rewriteScore(
  score: Score,
  change: Change,
): Promise<Score> {
  return runInSlices(
    applyChange(score, change, await loadPronouncer(score.language)),
  );
}

/** Engine errors contain the path of the file that caused them. */
function isParentAudioError(
  error: unknown,
  { audioPath, stems }: Parent,
): boolean {
  const paths = [audioPath, ...Object.values(stems ?? {})];
  return paths.some(path => String(error).includes(path));
}

/** Renders the parent's Score into `checkpoint`, unless a paused job already has, and returns the audio's path. */
async function restoreParentAudio(
  studio: Studio,
  { score, quality, gains }: Parent,
  checkpoint: string,
  watcher: Watcher,
): Promise<string> {
  const audioPath = `${checkpoint}/parent.flac`;
  const clipDirectory = `${checkpoint}/parent`;
  if (!(await exists(studio.files, audioPath))) {
    await render(
      studio,
      { score, quality, gains, audioPath, checkpoint: clipDirectory },
      // The version's own render reports the later stages.
      (stage, fraction) =>
        watcher('composing', overallProgress(stage, fraction)),
    );
  }
  await studio.files.remove(clipDirectory);
  return audioPath;
}

/** Samples outside the change's window are copied from the parent's audio, which is restored first if it is lossy, missing or corrupt. */
async function renderVersion(
  studio: Studio,
  { parent, change }: VersionRequest,
  rendering: Rendering,
  watcher: Watcher,
): Promise<Master> {
  const window = getRenderWindow(rendering.score, change);
  if (!window) {
    return render(studio, rendering, watcher);
  }
  const renderPatch = (song: string, stems?: Mix['stems']): Promise<Master> =>
    render(
      studio,
      { ...rendering, gains: parent.gains, patch: { ...window, song, stems } },
      watcher,
    );
  if (parent.audioCodec === 'flac') {
    try {
      return await renderPatch(parent.audioPath, parent.stems);
    } catch (error) {
      if (!isParentAudioError(error, parent)) {
        throw error;
      }
    }
  }
  return renderPatch(
    await restoreParentAudio(studio, parent, rendering.checkpoint, watcher),
  );
}

export async function recordVersion(
  studio: Studio,
  request: VersionRequest,
  score: Score,
  destination: Destination,
  watcher: Watcher,
): Promise<Recording> {
  const { parent, change } = request;
  const quality = getVersionQuality(parent.quality, change);
  const { audioPath, coverPath } = await openDestination(studio, destination);
  // A resumed job has a cover already, and iOS does not copy onto an existing file.
  await studio.files.remove(coverPath);
  if (await exists(studio.files, parent.coverPath)) {
    await studio.files.copy(parent.coverPath, coverPath);
  } else {
    await drawCover(studio, withVoice(score), coverPath);
  }
  const rendering = { ...destination, score, quality, audioPath };
  const master = await renderVersion(studio, request, rendering, watcher);
  return { score, quality, master, audioPath, coverPath };
}
