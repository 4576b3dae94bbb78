/** What the library's files take up, and what compressing its older songs would free. */
import { sum } from '../arithmetic';
import { AAC_BYTES_PER_SEC } from '../exports/aac';
import { PACKS_FOLDER } from '../packs/folders';
import { getSongDirectory, getSourceDirectory } from '../storage/directories';
import { listCompressible, type LosslessSong } from '../storage/losslessSongs';
import type { Stores } from '../storage/trash';

export const MOST_DAYS = 3650;
const DAY_MS = 86_400_000;

export const USES = ['songs', 'sources', 'packs', 'other'] as const;
export type Use = (typeof USES)[number];

const PREFIXES: Record<Use, string> = {
  songs: getSongDirectory(''),
  sources: getSourceDirectory(''),
  packs: `${PACKS_FOLDER}/`,
  other: '',
};

export type Survey = {
  usedBytes: Record<Use, number>;
  freeBytes: number;
  lossless: (LosslessSong & { bytes: number })[];
};

export type Plan = { songs: LosslessSong[]; freedBytes: number };

export async function surveyStorage({
  database,
  files,
}: Stores): Promise<Survey> {
  const [sizes, freeBytes, songs] = await Promise.all([
    files.sizes(),
    files.freeBytes(),
    listCompressible(database),
  ]);
  const usedBytes = { songs: 0, sources: 0, packs: 0, other: 0 };
  for (const [path, bytes] of Object.entries(sizes)) {
    usedBytes[USES.find(use => path.startsWith(PREFIXES[use]))!] += bytes;
  }
  const lossless = songs.map(song => ({
    ...song,
    bytes: sizes[song.audioPath] ?? 0,
  }));
  return { usedBytes, freeBytes, lossless };
}

/** Reads a number of days as it is typed, on any keyboard. */
export function readDays(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) && Number(digits) <= MOST_DAYS
    ? Number(digits)
    : undefined;
}

export function planCompression(
  { lossless }: Survey,
  days: number,
  now: number,
): Plan {
  const songs = lossless.filter(song => song.createdAt < now - days * DAY_MS);
  const savings = songs.map(({ bytes, durationSec }) =>
    Math.max(0, bytes - durationSec * AAC_BYTES_PER_SEC),
  );
  return { songs, freedBytes: sum(savings) };
}
