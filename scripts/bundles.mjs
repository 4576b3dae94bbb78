// @ts-check
/**
 * Builds both phones' release bundles and compiles them with `hermesc`. Fails if a bundle contains
 * desktop-only code or uses an API that Hermes lacks.
 */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findMissingApis } from './hermes.mjs';
import { ROOT, runQuietly } from './shell.mjs';

/** @typedef {{ modulePath: string, code: string }} BundledModule */

const DESKTOP_ONLY_PATH = /^(bench|desktop|dev|e2e|models|scripts|test)\//;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const OUTPUT_DIRECTORY = path.join(ROOT, 'build/bundles');

/**
 * Writes the bundle, its source map and its bytecode, and returns the bundle's path.
 * @param {string} platform
 * @returns {string}
 */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runQuietly([
    'npx',
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runQuietly([
    HERMESC,
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  return bundlePath;
}

/**
 * Splits a bundle into modules. Its source map has one section for each.
 * @param {string} bundlePath
 * @returns {BundledModule[]}
 */
function readModules(bundlePath) {
  const lines = readFileSync(bundlePath, 'utf8').split('\n');
  /** @type {{ sections: { offset: { line: number }, map: { sources: string[] } }[] }} */
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections.map(({ offset, map }, index) => ({
    modulePath: path.relative(ROOT, map.sources[0] ?? ROOT),
    code: lines.slice(offset.line, sections[index + 1]?.offset.line).join('\n'),
  }));
}

/**
 * @param {BundledModule} module
 * @returns {string[]}
 */
function findErrors({ modulePath, code }) {
  if (DESKTOP_ONLY_PATH.test(modulePath)) {
    return [`${modulePath} is desktop-only`];
  }
  if (modulePath.endsWith('.json')) {
    return [];
  }
  return findMissingApis(modulePath, code).map(
    name => `${modulePath} uses ${name}, which Hermes lacks`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const modules = readModules(buildBundle(platform));
  const errors = modules.flatMap(findErrors);
  if (!modules.some(({ modulePath }) => modulePath === 'App.tsx')) {
    errors.push('App.tsx is missing from the source map');
  }
  if (errors.length > 0) {
    console.error(`Errors in the ${platform} bundle:\n${errors.join('\n')}`);
    process.exit(1);
  }
  console.log(`Checked ${modules.length} modules of the ${platform} bundle`);
}
