/** Brings a user's sound file into a form that the engine reads. All but WAV, FLAC and MP3 need the system's FFmpeg. */
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Problem } from '../src/problem';
import { decodeToWav } from './ffmpeg';
import { makeScratchFolder } from './scratch';

/** How those three start. An MP3 file opens with a tag or with its first frame. */
const SIGNATURES = /^(RIFF|fLaC|ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/;

async function engineReads(file: string): Promise<boolean> {
  if (!(await fs.stat(file)).isFile()) {
    throw new Problem('hum.unreadable');
  }
  const handle = await fs.open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(4), 0, 4)
    .finally(() => handle.close());
  return SIGNATURES.test(buffer.toString('latin1'));
}

/** The absolute path of the file itself, or of a decoded copy of at most its first `maxSec`. */
export async function readableSound(
  file: string,
  maxSec: number,
): Promise<string> {
  const asItIs = await engineReads(file).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code
        ? new Problem('cli.unreadable', { file, cause: error.code })
        : error;
    },
  );
  if (asItIs) {
    return path.resolve(file);
  }
  const wav = path.join(makeScratchFolder(os.tmpdir()), 'sound.wav');
  if (!(await decodeToWav(path.resolve(file), wav, maxSec))) {
    throw new Problem('hum.unreadable');
  }
  return wav;
}
