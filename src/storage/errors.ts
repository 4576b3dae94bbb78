/** Recognises storage failures, which SQLite, the engine and each platform's file API report differently. */
import { Problem } from '../problem';

/** iOS localises its messages, so its errors are matched by `code`: NSFileWriteOutOfSpaceError and POSIX ENOSPC. */
const DISK_FULL =
  /ENOSPC|EDQUOT|No space left on device|database or disk is full|NSCocoaErrorDomain:640\b|NSPOSIXErrorDomain:28\b/;
/** SQLite's message when a full disk prevents it from creating its -shm file, and for other failed system calls. */
const DATABASE_IO_ERROR = /disk I\/O error/;
const DATABASE_CORRUPT =
  /file is not a database|database disk image is malformed|malformed database schema/;

/** Returns the Problem for a full or failing disk or a corrupt database, and undefined for any other error. */
export function toStorageProblem(error: unknown): Problem | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  const description = `${code} ${error}`;
  if (DISK_FULL.test(description)) {
    return new Problem('generation.diskFull');
  }
  if (DATABASE_IO_ERROR.test(description)) {
    return new Problem('generation.storageFailed');
  }
  if (DATABASE_CORRUPT.test(description)) {
    return new Problem('generation.libraryDamaged');
  }
  return undefined;
}
