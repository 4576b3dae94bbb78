/** Working folders that last as long as the process. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Problem } from '../src/problem';

/** A folder's name says which machine and process it belongs to. */
const PREFIX = `.linnet-${os.hostname()}-`;

function hasEnded(pid: number): boolean {
  try {
    return !process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** A process that is killed outright can't clear its folder, so the next one to work there does. */
async function clearAbandoned(parent: string): Promise<void> {
  for (const name of await fs.promises.readdir(parent)) {
    const owner = /^(\d+)-\w{6}$/.exec(name.slice(PREFIX.length));
    if (name.startsWith(PREFIX) && owner && hasEnded(Number(owner[1]))) {
      await fs.promises.rm(path.join(parent, name), {
        recursive: true,
        force: true,
      });
    }
  }
}

export function makeScratchFolder(parent: string): string {
  // Another user's folder is not ours to clear.
  clearAbandoned(parent).catch(() => {});
  const folder = fs.mkdtempSync(path.join(parent, `${PREFIX}${process.pid}-`));
  process.on('exit', () =>
    fs.rmSync(folder, { recursive: true, force: true, maxRetries: 3 }),
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => process.exit(128 + os.constants.signals[signal]));
  }
  return folder;
}

function nearestExisting(folder: string): string {
  return fs.existsSync(folder) ? folder : nearestExisting(path.dirname(folder));
}

/** On the same disk as `out`, so that finished work gets there by one rename. */
export function makeScratchFolderFor(out: string): string {
  try {
    return makeScratchFolder(nearestExisting(path.resolve(out)));
  } catch (error) {
    throw new Problem('cli.unwritable', {
      file: out,
      cause: (error as Error).message,
    });
  }
}
