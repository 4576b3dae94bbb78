/** `Transcoder` on the system's FFmpeg. */
import type { Transcoder } from '../src/platform/transcoder';
import { decodeToWav, encodeAac } from './ffmpeg';
import { readDurationSec } from './ffprobe';
import { resolveInside } from './files';

export function openTranscoder(home: string): Transcoder {
  const resolvePath = (path: string): string => resolveInside(home, path);
  return {
    encode: async (wav, m4a, signal) =>
      encodeAac(resolvePath(wav), resolvePath(m4a), signal),
    decode: async (from, wav, maxSec, signal) =>
      decodeToWav(resolvePath(from), resolvePath(wav), maxSec, signal),
    readDurationSec: async path => readDurationSec(resolvePath(path)),
  };
}
