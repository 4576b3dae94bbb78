/** The free-space check that comes before generation. */
import type { Files } from '../platform/files';
import { Problem } from '../problem';

const MEGABYTE = 1_000_000;
/** Clips and the finished audio together. */
const BYTES_PER_SONG_SECOND = MEGABYTE;
const SPARE_BYTES = 20 * MEGABYTE;

export async function requireSpaceForSong(
  files: Files,
  durationSec: number,
): Promise<void> {
  const needed = durationSec * BYTES_PER_SONG_SECOND + SPARE_BYTES;
  const free = await files.freeBytes();
  if (free < needed) {
    throw new Problem('generation.noSpace', {
      needed: Math.ceil(needed / MEGABYTE),
      free: Math.floor(free / MEGABYTE),
    });
  }
}
