/** `Transcoder` on the system's FFmpeg. */
import type { Transcoder } from '../src/platform/transcoder';
import { decodeToWav, encodeAac } from './ffmpeg';
import { resolveInside } from './files';

export function openTranscoder(home: string): Transcoder {
  const at = (path: string): string => resolveInside(home, path);
  return {
    encode: async (wav, m4a, signal) => encodeAac(at(wav), at(m4a), signal),
    decode: async (from, wav, maxSec, signal) =>
      decodeToWav(at(from), at(wav), maxSec, signal),
  };
}
