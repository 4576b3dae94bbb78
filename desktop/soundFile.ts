/** Brings a user's sound file into a form that the engine reads. M4A needs the system's FFmpeg. */
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Problem } from '../src/problem';
import { makeScratchFolder } from './scratch';

async function isM4a(file: string): Promise<boolean> {
  if (!(await fs.stat(file)).isFile()) {
    throw new Problem('hum.unreadable');
  }
  const handle = await fs.open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(8), 0, 8)
    .finally(() => handle.close());
  return buffer.toString('latin1', 4) === 'ftyp';
}

async function decodeM4a(file: string, maxSec: number): Promise<string> {
  const wav = path.join(makeScratchFolder(os.tmpdir()), 'sound.wav');
  const input = ['-f', 'mov', '-i', `file:${file}`];
  const output = ['-vn', '-t', String(maxSec), wav];
  try {
    await promisify(execFile)('ffmpeg', ['-v', 'quiet', ...input, ...output]);
  } catch (error) {
    const missing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw new Problem(missing ? 'hum.noFfmpeg' : 'hum.unreadable');
  }
  return wav;
}

/** The absolute path of the file itself, or of a decoded copy of at most its first `maxSec`. */
export async function readableSound(
  file: string,
  maxSec: number,
): Promise<string> {
  const m4a = await isM4a(file).catch((error: NodeJS.ErrnoException) => {
    throw error.code
      ? new Problem('cli.unreadable', { file, cause: error.code })
      : error;
  });
  return m4a ? decodeM4a(file, maxSec) : path.resolve(file);
}
