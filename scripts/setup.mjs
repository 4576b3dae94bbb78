// @ts-check
/** `npm run setup`: installs and builds whatever is missing. `--for-tests` adds what `npm test` needs. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FOR_BUILDING, FOR_TESTING, installPrograms } from './programs.mjs';
import { ROOT, run } from './shell.mjs';

const forTests = process.argv.includes('--for-tests');
process.chdir(ROOT);

/**
 * Installs into `folder`, unless that was done already for this list of packages and this Node.
 * @param {string} folder
 * @param {string} list
 * @param {() => void} install
 * @returns {void}
 */
function installOnce(folder, list, install) {
  const hash = createHash('sha256')
    .update(readFileSync(list))
    .update(process.versions.modules);
  const stamp = `${folder}/.installed-${hash.digest('hex')}`;
  if (!existsSync(stamp)) {
    install();
    writeFileSync(stamp, '');
  }
}

/**
 * Points node-gyp at the running Node's headers, so that addons match its ABI whatever npm's `nodedir` is.
 * @returns {Record<string, string>}
 */
function getNodeHeaderEnvironment() {
  const nodeDirectory = path.resolve(process.execPath, '../..');
  const hasHeaders = existsSync(
    path.join(nodeDirectory, 'include/node/node.h'),
  );
  return hasHeaders ? { npm_config_nodedir: nodeDirectory } : {};
}

installPrograms({ ...FOR_BUILDING, ...(forTests ? FOR_TESTING : {}) });
installOnce('node_modules', 'package-lock.json', () =>
  run(['npm', 'ci', '--include=dev', '--loglevel=error'], {
    env: {
      ...process.env,
      ...getNodeHeaderEnvironment(),
      NODE_LLAMA_CPP_SKIP_DOWNLOAD: 'true',
      ONNXRUNTIME_NODE_INSTALL: 'skip',
    },
  }),
);
if (forTests) {
  installOnce('build/python', 'scripts/requirements.txt', () => {
    run(['python3', '-m', 'venv', '--clear', 'build/python']);
    run([
      'build/python/bin/pip',
      'install',
      '--quiet',
      '-r',
      'scripts/requirements.txt',
    ]);
  });
}
run([
  process.execPath,
  'scripts/compile.mjs',
  ...(forTests ? ['-DLINNET_TESTS=ON'] : []),
]);
if (process.env.LINNET_SKIP_MODELS) {
  console.error(
    'Skipped the language and photo models: LINNET_SKIP_MODELS is set',
  );
} else {
  run([
    'node_modules/.bin/tsx',
    'desktop/models/main.ts',
    ...process.argv.slice(2),
  ]);
}
