// @ts-check
/** Builds both phones' release bundles, compiles them for Hermes, and fails if they hold anything of the desktop's. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runQuietly } from './shell.mjs';

const NOT_FOR_PHONES = /^(bench|desktop|dev|e2e|models|scripts|test)\//;
const HERMES = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const folder = path.join(ROOT, 'build/bundles');
mkdirSync(folder, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundle = path.join(folder, `${platform}.js`);
  runQuietly([
    ...[
      'npx',
      'react-native',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
    ],
    ...[
      `--platform=${platform}`,
      `--assets-dest=${folder}`,
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    ],
  ]);
  runQuietly([HERMES, '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

  /** @type {{ sections: { map: { sources: string[] } }[] }} */
  const { sections } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const files = sections
    .flatMap(({ map }) => map.sources)
    .map(source => path.relative(ROOT, source));
  const strays = files.filter(file => NOT_FOR_PHONES.test(file));
  if (strays.length > 0 || !files.includes('App.tsx')) {
    console.error(
      `The ${platform} bundle must hold App.tsx and none of these: ${strays.join(', ')}`,
    );
    process.exit(1);
  }
  console.log(
    `The ${platform} bundle holds ${files.length} modules, none of them the desktop's`,
  );
}
