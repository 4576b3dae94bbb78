/** Clears what the last run of the app left half done. It comes before anything new is written. */
import { EXPORTS_FOLDER } from '../exports/exporter';
import { PARTIAL_FOLDER } from '../platform/audioFiles';
import type { Stores } from '../storage/trash';
import { settleInterrupted } from './compressSong';

/** Never throws: what won't go is tried again at the next start, and must not keep the app shut. */
export async function clearLeftovers(stores: Stores): Promise<void> {
  await Promise.allSettled([
    stores.files.remove(PARTIAL_FOLDER),
    stores.files.remove(EXPORTS_FOLDER),
    settleInterrupted(stores),
  ]);
}
