/** Writes a dictionary in the form that src/music/lyrics/sortedLines.ts searches. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ASSETS } from '../../desktop/folders';
import type { Language } from '../../src/music/score/proposal';

export function sortedLines(entries: Iterable<[string, string]>): string {
  return [...entries]
    .map(([key, value]) => `${key} ${value}\n`)
    .sort()
    .join('');
}

export function writeDictionary(
  language: Language,
  contents: object,
): Promise<void> {
  return writeFile(
    join(ASSETS, 'dictionaries', `${language}.json`),
    `${JSON.stringify(contents)}\n`,
  );
}
