/** `Files` on react-native-fs. */
import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Files } from '../files';
import { runSystem } from './system';

/** Bytes cross as Base64, in pieces that the JavaScript thread converts in a few milliseconds. */
const PIECE_BYTES = 96_000;

export const HOME = fs.DocumentDirectoryPath;

export const absolute = (path: string): string => `${HOME}/${path}`;

async function readPieces(file: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((await fs.stat(file)).size);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    bytes.set(toByteArray(await fs.read(file, PIECE_BYTES, at, 'base64')), at);
  }
  return bytes;
}

async function writePieces(file: string, bytes: Uint8Array): Promise<void> {
  await fs.writeFile(file, '');
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    const piece = bytes.subarray(at, at + PIECE_BYTES);
    await fs.appendFile(file, fromByteArray(piece), 'base64');
  }
}

async function addSizes(
  prefix: string,
  sizes: Record<string, number>,
): Promise<void> {
  // A job may clear its folder during the count.
  for (const entry of await fs.readDir(absolute(prefix)).catch(() => [])) {
    if (entry.isDirectory()) {
      await addSizes(`${prefix}${entry.name}/`, sizes);
    } else {
      sizes[prefix + entry.name] = entry.size;
    }
  }
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(absolute(path))) {
    await fs.unlink(absolute(path));
  }
}

/** iOS neither copies nor moves onto an existing file. If `sourcePath` is missing, this rejects and keeps the target. */
async function clearTarget(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await fs.stat(absolute(sourcePath));
  await removePath(targetPath);
}

export const files: Files = {
  list: async folder =>
    (await fs.exists(absolute(folder))) ? fs.readdir(absolute(folder)) : [],
  // Only songs may go to a cloud backup: photos and recordings stay on the phone.
  makeFolder: folder =>
    fs.mkdir(absolute(folder), {
      NSURLIsExcludedFromBackupKey: !folder.startsWith('songs/'),
    }),
  readText: path => fs.readFile(absolute(path)),
  writeText: (path, text) => fs.writeFile(absolute(path), text),
  readBytes: path => readPieces(absolute(path)),
  writeBytes: (path, bytes) => writePieces(absolute(path), bytes),
  readAsset: async path =>
    readPieces(`${(await runSystem('findAssets', {})).path}/${path}`),
  async copy(sourcePath, targetPath) {
    await clearTarget(sourcePath, targetPath);
    await fs.copyFile(absolute(sourcePath), absolute(targetPath));
    // The app copies only photos, covers and recordings, and iOS may reset the attribute on a copy.
    await runSystem('keepOutOfBackups', { path: absolute(targetPath) });
  },
  async move(sourcePath, targetPath) {
    await clearTarget(sourcePath, targetPath);
    await fs.moveFile(absolute(sourcePath), absolute(targetPath));
  },
  remove: removePath,
  async sizes(folder) {
    const sizes = {};
    await addSizes(folder ? `${folder}/` : '', sizes);
    return sizes;
  },
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  uri: path => `file://${absolute(path)}`,
};
