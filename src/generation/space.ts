/** The free-space check that precedes generation. */
import type { Files } from '../platform/files';
import { requireSpace } from '../storage/space';

/** The checkpoint's clips and the output audio together. */
const BYTES_PER_SONG_SECOND = 1e6;
const RESERVED_BYTES = 20e6;

export function requireSpaceForSong(
  files: Files,
  durationSec: number,
): Promise<void> {
  const requiredBytes = durationSec * BYTES_PER_SONG_SECOND + RESERVED_BYTES;
  return requireSpace(files, requiredBytes, 'generation.noSpace');
}
