/** The free-space check that precedes downloading or extracting a pack. */
import type { Files } from '../platform/files';
import { requireSpace } from '../storage/space';

const RESERVED_BYTES = 20e6;

/** An install holds the pack file and its extracted contents at once. `storedBytes` of the file are already on disk. */
export function requireSpaceForPack(
  files: Files,
  sizeBytes: number,
  storedBytes = 0,
): Promise<void> {
  const requiredBytes = 2 * sizeBytes - storedBytes + RESERVED_BYTES;
  return requireSpace(files, requiredBytes, 'packs.noSpace');
}
