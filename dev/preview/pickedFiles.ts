/** Saves a file that was picked in the page, whose pieces arrive in order. */
import fs from 'node:fs/promises';
import { resolveInside } from '../../desktop/files';

export function openPickedFiles(home: string): object {
  return {
    receive: async (path: string, offset: number, piece: Uint8Array) =>
      fs.writeFile(resolveInside(home, path), piece, {
        flag: offset === 0 ? 'w' : 'a',
      }),
  };
}
