// @ts-check
/**
 * Fuzzes the engine's parsers with libFuzzer, under the address and undefined-behaviour sanitizers.
 * Usage: npm run fuzz -- [SECONDS_PER_TARGET] [TARGET...]
 */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ROOT, run, runQuietly } from './shell.mjs';

const BUILD_DIRECTORY = path.join(ROOT, 'build/engine-fuzzer');
const FUZZER = path.join(BUILD_DIRECTORY, 'linnet_fuzzer');
const COMPILER_FLAGS =
  '-gline-tables-only -fsanitize=fuzzer-no-link,address,undefined -fno-sanitize-recover=all';

const [secondsPerTarget = '30', ...selectedTargets] = process.argv.slice(2);

runQuietly([
  ...['cmake', '-S', 'engine', '-B', BUILD_DIRECTORY, '-DLINNET_FUZZER=ON'],
  ...['-DCMAKE_C_COMPILER=clang-19', '-DCMAKE_CXX_COMPILER=clang++-19'],
  `-DCMAKE_C_FLAGS=${COMPILER_FLAGS}`,
  `-DCMAKE_CXX_FLAGS=${COMPILER_FLAGS}`,
  // Without NDEBUG. The engine keeps its own -O3.
  '-DCMAKE_CXX_FLAGS_RELEASE=-O1',
]);
runQuietly([
  ...['cmake', '--build', BUILD_DIRECTORY, '--target', 'linnet_fuzzer'],
  ...['--parallel', String(availableParallelism())],
]);

const targets =
  selectedTargets.length > 0
    ? selectedTargets
    : execFileSync(FUZZER, { encoding: 'utf8' }).trim().split('\n');

for (const target of targets) {
  // The corpus persists between runs, and libFuzzer saves a failing input beside it.
  const workingDirectory = path.join(ROOT, 'build/fuzz', target);
  const home = path.join(workingDirectory, 'home');
  fs.rmSync(home, { recursive: true, force: true });
  fs.mkdirSync(home, { recursive: true });
  fs.mkdirSync(path.join(workingDirectory, 'corpus'), { recursive: true });
  console.error(`Fuzzing ${target} in ${workingDirectory}`);
  run(
    [
      ...[FUZZER, 'corpus', `-max_total_time=${secondsPerTarget}`],
      ...[
        '-timeout=120',
        '-verbosity=0',
        '-print_funcs=0',
        '-print_final_stats=1',
      ],
    ],
    {
      cwd: workingDirectory,
      env: { ...process.env, LINNET_FUZZ_TARGET: target },
    },
  );
}
