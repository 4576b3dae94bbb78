/** Maps I/O errors during an export or a compression to user-facing Problems. */
import { Problem } from '../problem';
import { toStorageProblem } from '../storage/errors';

/** An engine error that names one of `songPaths` means that file is missing or corrupt. Unknown errors are returned unchanged. */
export function toExportError(error: unknown, songPaths: string[]): unknown {
  const storageProblem = toStorageProblem(error);
  if (storageProblem) {
    return storageProblem;
  }
  return songPaths.some(path => String(error).includes(path))
    ? new Problem('exporting.damaged')
    : error;
}
