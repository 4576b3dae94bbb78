/** A job's tune, copied for a draft, since cancelling the job deletes its own recording. */
import { newHumPath } from '../../hum/screens/draftHum';
import { exists, type Files } from '../../platform/files';
import type { SongOrder } from '../../storage/records';
import type { Draft } from '../draft';

export async function reclaimHum(
  files: Files,
  { proposal: { tune }, source, original }: SongOrder,
): Promise<Draft['hum']> {
  if (
    !tune ||
    source.kind === 'photo' ||
    !source.mediaPath ||
    !(await exists(files, source.mediaPath))
  ) {
    return tune && { tune, original };
  }
  const path = await newHumPath(files, 'wav');
  await files.copy(source.mediaPath, path);
  return { tune, path, original };
}
