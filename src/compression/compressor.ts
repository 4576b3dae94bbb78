/** Compresses songs one after another. A song that fails is left as it was, and the rest go on. */
import pLimit from 'p-limit';
import type { Codecs } from '../exports/aac';
import { toExportError } from '../exports/failures';
import type { Task } from '../exports/task';
import { Problem } from '../problem';
import type { Library } from '../storage/library';
import { audioPathOf, type LosslessSong } from '../storage/losslessSongs';
import type { Stores } from '../storage/trash';
import { compressSong, settleInterrupted } from './compressSong';

/** Every further song would fail in the same way. */
const FATAL_PROBLEMS: Problem['key'][] = [
  'storage.noSpace',
  'generation.diskFull',
  'exporting.noFfmpeg',
];

export type Outcome = {
  compressed: number;
  freedBytes: number;
  failures: { title: string; error: unknown }[];
};

export type Compressor = {
  /** Stopping the task ends the run early, with what it has done. */
  compress(
    songs: LosslessSong[],
    task: Task & { afterSong?(): void },
  ): Promise<Outcome>;
};

export function openCompressor(
  platform: Codecs & Stores,
  library: Library,
): Compressor {
  const inTurn = pLimit(1);

  const run: Compressor['compress'] = async (
    songs,
    { signal, onProgress, afterSong },
  ) => {
    const outcome: Outcome = { compressed: 0, freedBytes: 0, failures: [] };
    await settleInterrupted(platform);
    for (const [index, song] of songs.entries()) {
      try {
        // The list may be older than a deletion, or than another run.
        if (
          (await audioPathOf(platform.database, song.id)) !== song.audioPath
        ) {
          continue;
        }
        const { score } = await library.getSong(song.id);
        const freed = await compressSong(
          platform,
          { ...song, score },
          {
            signal,
            onProgress: done => onProgress?.((index + done) / songs.length),
          },
        );
        if (freed !== undefined) {
          outcome.compressed++;
          outcome.freedBytes += freed;
        }
      } catch (cause) {
        if (signal?.aborted) {
          break;
        }
        const error = toExportError(cause, [song.audioPath]);
        outcome.failures.push({ title: song.title, error });
        if (error instanceof Problem && FATAL_PROBLEMS.includes(error.key)) {
          break;
        }
      } finally {
        afterSong?.();
      }
    }
    return outcome;
  };

  return { compress: (songs, task) => inTurn(run, songs, task) };
}
