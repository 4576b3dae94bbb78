/** The system's FFmpeg, on absolute paths. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { AAC_BITS_PER_SEC } from '../src/platform/transcoder';
import { Problem } from '../src/problem';

/** No playlist format is among them, since those make FFmpeg open further files and addresses. */
const CONTAINERS = 'aac,aiff,amr,asf,caf,flac,matroska,mov,mp3,ogg,w64,wav';

/** Gives FFmpeg's complaint if it failed. However it ends, FFmpeg has stopped writing by then. */
async function convert(
  from: string,
  to: string,
  settings: string[],
  signal?: AbortSignal,
): Promise<string | undefined> {
  signal?.throwIfAborted();
  const input = ['-format_whitelist', CONTAINERS, '-i', `file:${from}`];
  const output = ['-map', '0:a:0', '-map_metadata', '-1', '-bitexact', '-y'];
  const child = spawn(
    'ffmpeg',
    ['-v', 'error', ...input, ...output, ...settings, `file:${to}`],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const kill = (): boolean => child.kill('SIGKILL');
  signal?.addEventListener('abort', kill);
  process.prependListener('exit', kill);
  const [[status], complaint] = await Promise.all([
    once(child, 'close'),
    text(child.stderr),
  ])
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new Problem('exporting.noFfmpeg') : error;
    })
    .finally(() => {
      signal?.removeEventListener('abort', kill);
      process.off('exit', kill);
    });
  signal?.throwIfAborted();
  // FFmpeg can exit with 0 after a write has failed.
  if (complaint.includes('No space left on device')) {
    throw new Error(`ENOSPC: cannot write ${to}`);
  }
  return status === 0 ? undefined : complaint.trim();
}

export async function encodeAac(
  wav: string,
  m4a: string,
  signal?: AbortSignal,
): Promise<void> {
  const aac = ['-c:a', 'aac', '-b:a', `${AAC_BITS_PER_SEC}`, '-f', 'ipod'];
  const complaint = await convert(wav, m4a, aac, signal);
  if (complaint !== undefined) {
    throw new Error(`FFmpeg failed: ${complaint}`);
  }
}

/** False for a file with no sound that FFmpeg reads. */
export async function decodeToWav(
  from: string,
  wav: string,
  maxSec: number,
  signal?: AbortSignal,
): Promise<boolean> {
  const pcm = ['-t', `${maxSec}`, '-c:a', 'pcm_s16le', '-f', 'wav'];
  return (await convert(from, wav, pcm, signal)) === undefined;
}
