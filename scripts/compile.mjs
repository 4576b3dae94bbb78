// @ts-check
/** Builds the engine's Node addon and bundles the `linnet` command. Both are quick when little has changed. */
import { availableParallelism } from 'node:os';
import { build } from 'esbuild';
import { ROOT, runQuietly } from './shell.mjs';

console.error('Building the engine and the command line');
runQuietly([
  'cmake',
  '-S',
  'engine',
  '-B',
  'build/engine',
  ...process.argv.slice(2),
]);
runQuietly([
  'cmake',
  '--build',
  'build/engine',
  '--parallel',
  String(availableParallelism()),
]);

await build({
  absWorkingDir: ROOT,
  entryPoints: ['desktop/cli/main.ts'],
  outfile: 'dist/linnet.js',
  bundle: true,
  packages: 'external',
  // The dictionaries are 12 MB of JSON, so each command loads only those that it uses.
  external: ['./assets/*'],
  platform: 'node',
  target: 'node20',
});
