/** The child process of the kill test. It runs one scenario, and dies at the requested operation. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import type { Operation } from './operations';
import { openServices, SCENARIOS } from './scenarios';

const { home, packSource, scenario, killPoint } = JSON.parse(process.argv[2]);

/** Makes the kernel terminate this process, with no cleanup, inside the write that takes a file past `maxBytes`. */
function limitFileSize(maxBytes: number) {
  // Node ignores SIGXFSZ. Removing its last listener restores the default action.
  process.on('SIGXFSZ', () => {}).removeAllListeners('SIGXFSZ');
  execFileSync('prlimit', [
    `--pid=${process.pid}`,
    `--fsize=${maxBytes}`,
    '--core=0',
  ]);
}

async function killAtPoint({ index, name, execute }: Operation) {
  if (index !== killPoint.index) {
    return execute();
  }
  if (killPoint.partialBytes) {
    // A transaction is appended to the write-ahead log.
    const startOffset =
      name === 'database.write'
        ? fs.statSync(`${home}/library.sqlite-wal`).size
        : 0;
    limitFileSize(startOffset + killPoint.partialBytes);
    // This returns only if the writer was FFmpeg, which has inherited the limit.
    await execute().catch(() => {});
  }
  process.kill(process.pid, 'SIGKILL');
}

openServices(home, packSource, killAtPoint).then(SCENARIOS[scenario]);
