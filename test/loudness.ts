/** A sound file's loudness and true peak, by FFmpeg's EBU R 128 meter. */
import { spawnSync } from 'node:child_process';

export function measureLoudness(file: string): {
  lufs: number;
  truePeakDb: number;
} {
  const { stderr, error } = spawnSync(
    'ffmpeg',
    [
      '-nostats',
      '-i',
      file,
      '-af',
      'ebur128=peak=true:framelog=verbose',
      '-f',
      'null',
      '-',
    ],
    { encoding: 'utf8' },
  );
  const summary = /Summary:.*?I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(
    stderr,
  );
  if (!summary) {
    throw error ?? new Error(`FFmpeg could not measure ${file}: ${stderr}`);
  }
  return { lufs: Number(summary[1]), truePeakDb: Number(summary[2]) };
}
