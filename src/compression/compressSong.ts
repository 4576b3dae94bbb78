/**
 * Replaces one song's FLAC with AAC. Its working folder is named after it and goes last, so after a
 * kill those folders name the songs that may hold a copy which the library never adopted.
 */
import {
  encodeSong,
  ENCODING_BYTES_PER_SEC,
  type Codecs,
} from '../exports/aac';
import { labelOf } from '../exports/label';
import type { Task } from '../exports/task';
import type { Score } from '../music/score/score';
import { getSongDirectory } from '../storage/directories';
import {
  adoptCopy,
  audioPathOf,
  type LosslessSong,
} from '../storage/losslessSongs';
import { requireSpace } from '../storage/space';
import { sweep, type Stores } from '../storage/trash';

export const COMPRESSING_FOLDER = 'compressing';

const scratchOf = (id: string): string => `${COMPRESSING_FOLDER}/${id}`;
const copyOf = (id: string): string => `${getSongDirectory(id)}/song.m4a`;

async function settle({ database, files }: Stores, id: string): Promise<void> {
  if ((await audioPathOf(database, id)) !== copyOf(id)) {
    await files.remove(copyOf(id));
  }
  await files.remove(scratchOf(id));
}

/** For the start of the app, and of each run. */
export async function settleInterrupted(stores: Stores): Promise<void> {
  for (const id of await stores.files.list(COMPRESSING_FOLDER)) {
    await settle(stores, id);
  }
}

/** Returns the number of bytes freed, or undefined if the song was deleted or became a job's parent meanwhile. */
export async function compressSong(
  platform: Codecs & Stores,
  song: LosslessSong & { score: Score },
  task: Task,
): Promise<number | undefined> {
  const { database, files } = platform;
  const { id, audioPath: flac, durationSec, score } = song;
  const scratch = scratchOf(id);
  const m4a = copyOf(id);
  await requireSpace(
    files,
    durationSec * ENCODING_BYTES_PER_SEC,
    'storage.noSpace',
  );
  try {
    await files.makeFolder(scratch);
    const label = labelOf(score, undefined);
    // The engine writes `m4a` atomically and syncs it, so it is durable before the FLAC is deleted.
    await encodeSong(
      platform,
      { flac, durationSec, label, scratch, m4a },
      task,
    );
    const sizes = await files.sizes(getSongDirectory(id));
    await adoptCopy(database, song, m4a);
    await sweep(platform);
    const isReplaced = (await audioPathOf(database, id)) === m4a;
    return isReplaced ? sizes[flac] - sizes[m4a] : undefined;
  } finally {
    await settle(platform, id);
  }
}
