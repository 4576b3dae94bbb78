/** `Files` on a desktop folder. */
import fs from 'node:fs/promises';
import { existsSync, readdirSync, statSync } from 'node:fs';
import nodePath from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files } from '../src/platform/files';
import { ASSETS } from './folders';

/** The absolute form of a path in `home`. Throws for one that leads elsewhere. */
export function resolveInside(home: string, path: string): string {
  const resolved = nodePath.resolve(home, path);
  if (!resolved.startsWith(nodePath.resolve(home) + nodePath.sep)) {
    throw new Error(`${path} is outside the library's folder`);
  }
  return resolved;
}

export function openFiles(home: string): Files {
  const at = (path: string): string => resolveInside(home, path);

  function sizesAt(path: string): [string, number][] {
    const entry = statSync(at(path), { throwIfNoEntry: false });
    if (!entry?.isDirectory()) {
      return entry ? [[path, entry.size]] : [];
    }
    const names = readdirSync(at(path));
    return names.flatMap(name => sizesAt(`${path}/${name}`));
  }

  return {
    list: async folder =>
      existsSync(at(folder)) ? fs.readdir(at(folder)) : [],
    makeFolder: async folder => {
      await fs.mkdir(at(folder), { recursive: true });
    },
    readText: async path => fs.readFile(at(path), 'utf8'),
    writeText: async (path, text) => fs.writeFile(at(path), text),
    readBytes: async path => fs.readFile(at(path)),
    writeBytes: async (path, bytes) => fs.writeFile(at(path), bytes),
    readAsset: async path => fs.readFile(resolveInside(ASSETS, path)),
    copy: async (from, to) => fs.copyFile(at(from), at(to)),
    move: async (from, to) => fs.rename(at(from), at(to)),
    remove: async path => fs.rm(at(path), { recursive: true, force: true }),
    sizes: async folder =>
      Object.fromEntries(
        (folder ? [folder] : readdirSync(home)).flatMap(sizesAt),
      ),
    freeBytes: async () => {
      const { bavail, bsize } = await fs.statfs(home);
      return bavail * bsize;
    },
    uri: path => pathToFileURL(at(path)).href,
  };
}
