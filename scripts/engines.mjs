// @ts-check
/**
 * Builds the engine's tests with Clang, which both phones use, and runs them.
 * Usage: `node scripts/engines.mjs sanitizers|arm64 [CTest options]`.
 */
import { availableParallelism } from 'node:os';
import { run, runQuietly } from './shell.mjs';

/** The stack size of a secondary thread on iOS. glibc applies the process's limit to each thread. */
const IOS_STACK_BYTES = 512 * 1024;

const ARM64_EMULATOR = [
  'prlimit',
  `--stack=${IOS_STACK_BYTES}`,
  'qemu-aarch64',
  '-cpu',
  'cortex-a76',
  '-L',
  '/usr/aarch64-linux-gnu',
];

/** @type {Record<string, { flags: string, cxxFlags: string, cmakeOptions: string[] }>} */
const CONFIGURATIONS = {
  sanitizers: {
    flags:
      '-gline-tables-only -fsanitize=address,undefined -fno-sanitize-recover=all',
    cxxFlags:
      '-stdlib=libc++ -D_LIBCPP_HARDENING_MODE=_LIBCPP_HARDENING_MODE_FAST',
    cmakeOptions: [],
  },
  arm64: {
    flags: '--target=aarch64-linux-gnu',
    // Clang warns about a deprecated call inside libstdc++'s own std::stable_sort.
    cxxFlags: '-Wno-deprecated-declarations',
    cmakeOptions: [
      '-DCMAKE_SYSTEM_NAME=Linux',
      '-DCMAKE_SYSTEM_PROCESSOR=aarch64',
      `-DCMAKE_CROSSCOMPILING_EMULATOR=${ARM64_EMULATOR.join(';')}`,
    ],
  },
};

const [configurationName, ...testOptions] = process.argv.slice(2);
const { flags, cxxFlags, cmakeOptions } = CONFIGURATIONS[configurationName];
const buildDirectory = `build/engine-${configurationName}`;

runQuietly([
  'cmake',
  '-Sengine',
  `-B${buildDirectory}`,
  '-DLINNET_TESTS=ON',
  '-DLINNET_GOOGLETEST_SOURCE=/usr/src/googletest',
  '-DCMAKE_C_COMPILER=clang-19',
  '-DCMAKE_CXX_COMPILER=clang++-19',
  `-DCMAKE_C_FLAGS=${flags}`,
  `-DCMAKE_CXX_FLAGS=${flags} ${cxxFlags}`,
  // This applies to the tests only: the engine's target sets -O3 itself.
  '-DCMAKE_CXX_FLAGS_RELEASE=-O1',
  ...cmakeOptions,
]);
runQuietly([
  'cmake',
  '--build',
  buildDirectory,
  '--target=linnet_tests',
  `--parallel=${availableParallelism()}`,
]);
run([
  'ctest',
  '--test-dir',
  buildDirectory,
  `-j${availableParallelism()}`,
  '--output-on-failure',
  '--no-tests=error',
  ...testOptions,
]);
