/** Working folders that last as long as the process. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export function makeScratchFolder(parent: string): string {
  const folder = fs.mkdtempSync(path.join(parent, '.linnet-'));
  process.on('exit', () =>
    fs.rmSync(folder, { recursive: true, force: true, maxRetries: 3 }),
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => process.exit(128 + os.constants.signals[signal]));
  }
  return folder;
}
