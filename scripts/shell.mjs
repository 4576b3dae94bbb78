// @ts-check
/** Running programs. The set-up scripts use only Node itself, since they come before any package. */
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a program in the package's root, and ends this process if it fails.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {void}
 */
export function run([program, ...args], options = {}) {
  const { status, error, stdout } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    console.error(
      `${stdout ?? ''}Failed: ${program} ${args.join(' ')} ${error?.message ?? ''}`,
    );
    process.exit(1);
  }
}

/**
 * As `run`, showing the program's standard output only if it fails.
 * @param {string[]} command
 * @returns {void}
 */
export function runQuietly(command) {
  run(command, { stdio: ['inherit', 'pipe', 'inherit'], maxBuffer: Infinity });
}

/**
 * @param {string[]} command
 * @returns {boolean}
 */
export function succeeds([program, ...args]) {
  return spawnSync(program, args, { cwd: ROOT, stdio: 'ignore' }).status === 0;
}

/**
 * Lists the tracked and untracked files that match any of the Git `pathspecs`, less ignored ones.
 * @param {string[]} pathspecs
 * @returns {string[]}
 */
export function listSources(...pathspecs) {
  const args = [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    ...pathspecs,
  ];
  return execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' })
    .trim()
    .split('\n')
    .filter(file => existsSync(path.join(ROOT, file)));
}
