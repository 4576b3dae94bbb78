/** Reads and measures sound files with FFmpeg, which shares no code with the engine. */
import { execFileSync, spawnSync } from 'node:child_process';
import type { Span } from '../src/music/score/time';

export const RATE_HZ = 44_100;

export function measureLoudness(
  file: string,
  span?: Span,
): { lufs: number; peakDb: number } {
  const cut = span ? ['-ss', `${span.startSec}`, '-t', `${span.durSec}`] : [];
  const meter = ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null'];
  const { stderr, error } = spawnSync(
    'ffmpeg',
    ['-nostats', ...cut, '-i', file, ...meter, '-'],
    { encoding: 'utf8' },
  );
  const summary = /Summary:.*?I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(
    stderr,
  );
  if (!summary) {
    throw error ?? new Error(`FFmpeg could not measure ${file}: ${stderr}`);
  }
  return { lufs: Number(summary[1]), peakDb: Number(summary[2]) };
}

/** In mono, after one of FFmpeg's filters. */
export function decode(file: string, filter = 'anull'): Float32Array {
  const format = ['-ac', '1', '-ar', `${RATE_HZ}`, '-f', 'f32le'];
  const bytes = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', file, '-af', filter, ...format, '-'],
    { maxBuffer: Infinity },
  );
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function rms(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.sqrt(energy / samples.length) || 0;
}
