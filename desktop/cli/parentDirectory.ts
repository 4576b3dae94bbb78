/** Opens an existing song directory as the parent of a new version. */
import fs from 'node:fs';
import path from 'node:path';
import type { Makings } from '../../src/exports/songJson';
import type { Parent } from '../../src/generation/makeVersion';
import { Problem } from '../../src/problem';
import { getStemPaths } from './songDirectory';

/** The engine reads only inside its home, so the directory is linked there under this name. */
const LINK_NAME = 'parent';

function readOrReport<T>(file: string, read: (file: string) => T): T {
  try {
    return read(file);
  } catch (error) {
    const cause = (error as Error).message;
    throw new Problem('cli.unreadable', { file, cause });
  }
}

/** `directory` must contain song.json and `requiredFiles`. */
export async function openParent(
  directory: string,
  home: string,
  requiredFiles: string[] = ['song.flac', 'cover.jpg'],
): Promise<Parent & Makings> {
  const jsonPath = path.join(directory, 'song.json');
  const text = readOrReport(jsonPath, file => fs.readFileSync(file, 'utf8'));
  const { readSongJson } = await import('../../src/exports/readSongJson');
  const makings = readSongJson(text, jsonPath);
  for (const name of requiredFiles) {
    readOrReport(path.join(directory, name), file =>
      fs.accessSync(file, fs.constants.R_OK),
    );
  }
  fs.symlinkSync(path.resolve(directory), path.join(home, LINK_NAME));
  const hasStems = Object.values(getStemPaths(directory)).every(fs.existsSync);
  return {
    ...makings,
    audioPath: `${LINK_NAME}/song.flac`,
    audioCodec: 'flac',
    coverPath: `${LINK_NAME}/cover.jpg`,
    stems: hasStems ? getStemPaths(LINK_NAME) : undefined,
  };
}
