/** The free-space check that precedes generation. */
import type { Files } from '../platform/files';
import { requireSpace } from '../storage/space';

/** Covers the checkpoint's clips and the mixed audio. */
const BYTES_PER_SONG_SECOND = 1e6;
const RESERVE_BYTES = 20e6;

export function requireSpaceForSong(
  files: Files,
  durationSec: number,
): Promise<void> {
  const requiredBytes = durationSec * BYTES_PER_SONG_SECOND + RESERVE_BYTES;
  return requireSpace(files, requiredBytes, 'generation.noSpace');
}
