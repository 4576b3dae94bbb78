/** The system's ffprobe, on absolute paths. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** For raw streams such as ADTS, ffprobe estimates the duration from the first frames' bit rate. */
const CONTAINERS_WITH_DURATION = 'aiff,asf,caf,matroska,mov,ogg,w64';

/** Returns 0 if `filePath` is unreadable or its container stores no duration. */
export function readDurationSec(filePath: string): Promise<number> {
  return promisify(execFile)('ffprobe', [
    ...['-v', 'error', '-format_whitelist', CONTAINERS_WITH_DURATION],
    ...['-show_entries', 'format=duration', '-of', 'csv=p=0'],
    `file:${filePath}`,
  ]).then(
    ({ stdout }) => Number(stdout) || 0,
    () => 0,
  );
}
