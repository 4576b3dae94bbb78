/** A pack's size in words, and the free space that it needs. */
import type { Files } from '../platform/files';
import { Problem } from '../problem';

const SPARE_BYTES = 20e6;

/** 412,000 is "0.4 MB", 187,300,000 "187 MB" and 3,800,000,000 "3.8 GB". */
export function sizeInWords(bytes: number, round = Math.round): string {
  if (bytes >= 1e9) {
    return `${round(bytes / 1e8) / 10} GB`;
  }
  return `${bytes >= 1e7 ? round(bytes / 1e6) : round(bytes / 1e5) / 10} MB`;
}

export async function requireSpaceForPack(
  files: Files,
  bytes: number,
): Promise<void> {
  const needed = bytes + SPARE_BYTES;
  const free = await files.freeBytes();
  if (free < needed) {
    throw new Problem('packs.noSpace', {
      needed: sizeInWords(needed, Math.ceil),
      free: sizeInWords(free, Math.floor),
    });
  }
}
