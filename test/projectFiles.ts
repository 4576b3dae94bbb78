/** Reads the repository's own files, by paths relative to its root. */
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../desktop/folders';

export const ANDROID_MAIN = 'android/app/src/main';

export const readFile = file => fs.readFileSync(path.join(ROOT, file), 'utf8');

export const hasFile = file => fs.existsSync(path.join(ROOT, file));

export const sortUnique = values => [...new Set(values)].sort();

/** Returns the distinct values of the pattern's first group, sorted. Throws on no match, which would pass any comparison. */
export function findCaptures(text, pattern) {
  const matches = [...text.matchAll(pattern)];
  if (matches.length === 0) {
    throw new Error(`No match for pattern ${pattern}`);
  }
  return sortUnique(matches.map(match => match[1]));
}

/** Lists the files under `directory`, recursively. */
export const listFiles = (directory, suffix = '') =>
  fs
    .readdirSync(path.join(ROOT, directory), { recursive: true })
    .map(name => `${directory}/${name}`)
    .filter(file => file.endsWith(suffix))
    .filter(file => fs.statSync(path.join(ROOT, file)).isFile())
    .sort();

/** Concatenates the files under `directory`, less its tests. */
export const readSources = (directory, suffix = '') =>
  listFiles(directory, suffix)
    .filter(file => !file.includes('__tests__'))
    .map(readFile)
    .join('\n');
