// @ts-check
/** Every check, quickest first. `node scripts/check.mjs lint types` runs only those. */
import { listSources, run } from './shell.mjs';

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
    [
      'build/python/bin/mypy',
      '--ignore-missing-imports',
      ...listSources('*.py'),
    ],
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
