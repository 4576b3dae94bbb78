/** Opens an existing song folder as the parent of a new version. */
import fs from 'node:fs';
import path from 'node:path';
import type { Makings } from '../../src/exports/songJson';
import type { Parent } from '../../src/generation/makeVersion';
import { Problem } from '../../src/problem';
import { getStemPaths } from './songDirectory';

/** The engine reads only inside its home, so the folder is linked there under this name. */
const LINK = 'parent';

function reading<T>(file: string, read: (file: string) => T): T {
  try {
    return read(file);
  } catch (error) {
    const cause = (error as Error).message;
    throw new Problem('cli.unreadable', { file, cause });
  }
}

/** Besides song.json, the folder must hold the `needed` files. A version can do without them all. */
export async function openParent(
  folder: string,
  home: string,
  needed: string[] = ['song.flac', 'cover.jpg'],
): Promise<Parent & Makings> {
  const json = path.join(folder, 'song.json');
  const text = reading(json, file => fs.readFileSync(file, 'utf8'));
  const { readSongJson } = await import('../../src/exports/readSongJson');
  const makings = readSongJson(text, json);
  for (const name of needed) {
    reading(path.join(folder, name), file =>
      fs.accessSync(file, fs.constants.R_OK),
    );
  }
  fs.symlinkSync(path.resolve(folder), path.join(home, LINK));
  const hasStems = Object.values(getStemPaths(folder)).every(fs.existsSync);
  return {
    ...makings,
    audioPath: `${LINK}/song.flac`,
    audioCodec: 'flac',
    coverPath: `${LINK}/cover.jpg`,
    stems: hasStems ? getStemPaths(LINK) : undefined,
  };
}
