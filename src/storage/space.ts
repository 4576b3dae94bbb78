/** Sizes in words, and the check that comes before anything large is written. */
import type { Files } from '../platform/files';
import { Problem } from '../problem';

/** 412,000 is "0.4 MB", 187,300,000 "187 MB" and 3,800,000,000 "3.8 GB". */
export function sizeInWords(bytes: number, round = Math.round): string {
  if (bytes >= 1e9) {
    return `${round(bytes / 1e8) / 10} GB`;
  }
  return `${bytes >= 1e7 ? round(bytes / 1e6) : round(bytes / 1e5) / 10} MB`;
}

/** The wording of `refusal` is given the sizes `needed` and `free`. */
export async function requireSpace(
  files: Files,
  bytes: number,
  refusal: Problem['key'],
): Promise<void> {
  const free = await files.freeBytes();
  if (free < bytes) {
    throw new Problem(refusal, {
      needed: sizeInWords(bytes, Math.ceil),
      free: sizeInWords(free, Math.floor),
    });
  }
}
