// @ts-check
/** Every check, quickest first. `node scripts/check.mjs lint types` runs only those. */
import path from 'node:path';
import { listSources, run } from './shell.mjs';

/** Each directory is its own import root, so mypy checks them separately. */
const PYTHON_DIRECTORIES = [
  ...new Set(listSources('*.py').map(file => path.dirname(file))),
];

/** @type {Record<string, string[][]>} */
const CHECKS = {
  lint: [
    ['npx', 'prettier', '--check', '.'],
    ['npx', 'eslint', '--max-warnings=0', '--ext=.js,.jsx,.mjs,.ts,.tsx', '.'],
    [
      'clang-format',
      '--dry-run',
      '--Werror',
      ...listSources('*.cpp', '*.h', '*.mm'),
    ],
    ['build/python/bin/ruff', 'check'],
    ['build/python/bin/ruff', 'format', '--check', ...listSources('*.py')],
  ],
  types: [
    ['npx', 'tsc'],
    ['npx', 'tsc', '--project', 'tsconfig.desktop.json'],
    ...PYTHON_DIRECTORIES.map(directory => [
      'build/python/bin/mypy',
      '--ignore-missing-imports',
      directory,
    ]),
  ],
  engine: [
    [
      'ctest',
      '--test-dir',
      'build/engine',
      '--output-on-failure',
      '--no-tests=error',
    ],
  ],
  unit: [['npx', 'jest']],
  bundles: [['node', 'scripts/bundles.mjs']],
  native: [['node', 'scripts/native.mjs']],
  sanitizers: [['node', 'scripts/engines.mjs', 'sanitizers']],
  arm64: [['node', 'scripts/engines.mjs', 'arm64']],
  browser: [['npx', 'playwright', 'test']],
};

for (const name of process.argv.length > 2
  ? process.argv.slice(2)
  : Object.keys(CHECKS)) {
  console.error(`\nChecking: ${name}`);
  CHECKS[name].forEach(command => run(command));
}
