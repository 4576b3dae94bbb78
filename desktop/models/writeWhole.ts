/** Writes a large file so that it appears complete or not at all. */
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** A partial file that has not grown for this long was left by an interrupted run. */
const ABANDONED_AFTER_MS = 120_000;

async function removeAbandonedParts(file: string): Promise<void> {
  const folder = path.dirname(file);
  for (const name of await readdir(folder)) {
    if (name.startsWith(`${path.basename(file)}.`) && name.endsWith('.part')) {
      const part = path.join(folder, name);
      if (Date.now() - (await stat(part)).mtimeMs > ABANDONED_AFTER_MS) {
        await rm(part, { force: true });
      }
    }
  }
}

export async function writeWhole(
  file: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await removeAbandonedParts(file);
  const part = `${file}.${process.pid}.part`;
  try {
    await pipeline(chunks, createWriteStream(part));
    await rename(part, file);
  } finally {
    await rm(part, { force: true });
  }
}
