/** Words what can go wrong while a song's files are read and written. */
import { Problem } from '../problem';

/** The engine's failures name the file at fault, which may be one of `songFiles`. */
export function explained(error: unknown, songFiles: string[]): unknown {
  const message = String(error);
  if (/ENOSPC|disk is full/.test(message)) {
    return new Problem('exporting.diskFull');
  }
  return songFiles.some(path => message.includes(path))
    ? new Problem('exporting.damaged')
    : error;
}
