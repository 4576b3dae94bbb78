/**
 * Renders excerpts one at a time, and keeps those heard lately. An update may change any style or
 * voice, so what an earlier run of the app left is cleared away.
 */
import { digest } from 'ohash';
import pLimit from 'p-limit';
import { render } from '../generation/render';
import { requireSpaceForSong } from '../generation/space';
import type { Platform } from '../platform/platform';
import { composeExcerpt, type Excerpt } from './excerpts';

const FOLDER = 'auditions';
const CHECKPOINT = `${FOLDER}/clips`;
/** Each is about one and a half megabytes. */
const MOST_KEPT = 20;

export type Recordings = {
  /** The excerpt's audio file. Work on it stops, with a rejection, once the signal is aborted. */
  pathOf(excerpt: Excerpt, signal: AbortSignal): Promise<string>;
};

export function openRecordings(
  studio: Pick<Platform, 'engine' | 'files'>,
  mostKept = MOST_KEPT,
): Recordings {
  const { files } = studio;
  const inTurn = pLimit(1);
  /** In the order that they were last asked for. */
  const kept = new Set<string>();

  async function makeRoom(): Promise<void> {
    const [oldest] = kept;
    if (kept.size === 0) {
      await files.remove(FOLDER);
    } else if (kept.size >= mostKept) {
      kept.delete(oldest);
      await files.remove(oldest);
    }
  }

  async function record(
    excerpt: Excerpt,
    audioPath: string,
    signal: AbortSignal,
  ): Promise<void> {
    function stopIfUnwanted(): void {
      if (signal.aborted) {
        throw new Error('The excerpt is no longer wanted');
      }
    }
    stopIfUnwanted();
    await makeRoom();
    const score = await composeExcerpt(excerpt);
    await requireSpaceForSong(files, score.durationSec);
    await render(
      studio,
      { score, quality: excerpt.quality, checkpoint: CHECKPOINT, audioPath },
      stopIfUnwanted,
    ).finally(() => files.remove(CHECKPOINT));
  }

  return {
    pathOf: (excerpt, signal) =>
      inTurn(async () => {
        const path = `${FOLDER}/${digest(JSON.stringify(excerpt))}.flac`;
        if (!kept.delete(path)) {
          await record(excerpt, path, signal);
        }
        kept.add(path);
        return path;
      }),
  };
}
