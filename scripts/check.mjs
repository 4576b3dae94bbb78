// @ts-check
/** Every check, quickest first. `node scripts/check.mjs lint types` runs only those. */
import { execFileSync } from 'node:child_process';
import { ROOT, run } from './shell.mjs';

/**
 * @param {string[]} patterns
 * @returns {string[]}
 */
function sources(...patterns) {
  const args = [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    ...patterns,
  ];
  return execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' })
    .trim()
    .split('\n');
}

/** @type {Record<string, string[][]>} */
const CHECKS = {
  lint: [
    ['npx', 'prettier', '--check', '.'],
    ['npx', 'eslint', '--max-warnings=0', '--ext=.js,.jsx,.mjs,.ts,.tsx', '.'],
    ['clang-format', '--dry-run', '--Werror', ...sources('*.cpp', '*.h')],
    ['build/python/bin/ruff', 'check'],
    ['build/python/bin/ruff', 'format', '--check', ...sources('*.py')],
  ],
  types: [
    ['npx', 'tsc'],
    ['npx', 'tsc', '--project', 'tsconfig.desktop.json'],
    ['build/python/bin/mypy', '--ignore-missing-imports', ...sources('*.py')],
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
  browser: [['npx', 'playwright', 'test']],
};

for (const name of process.argv.length > 2
  ? process.argv.slice(2)
  : Object.keys(CHECKS)) {
  console.error(`\nChecking: ${name}`);
  CHECKS[name].forEach(command => run(command));
}
