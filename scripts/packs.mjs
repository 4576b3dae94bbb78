// @ts-check
/** `npm run packs [-- ID...]`: installs the build dependencies of the named packs, or of all, and runs models/packs/build.ts. */
import { installPrograms } from './programs.mjs';
import { run } from './shell.mjs';

const SOUNDFONT_PACKAGE = 'musescore-general-soundfont-lossless';

const packIds = process.argv.slice(2);

run([process.execPath, 'scripts/setup.mjs'], {
  env: { ...process.env, LINNET_SKIP_MODELS: '1' },
});
if (packIds.length === 0 || packIds.includes('quality')) {
  installPrograms({
    ffmpeg: ['ffmpeg', '-version'],
    flac: ['flac', '--version'],
  });
  if (!process.env.LINNET_SOUNDFONT) {
    installPrograms({
      [SOUNDFONT_PACKAGE]: ['dpkg', '--status', SOUNDFONT_PACKAGE],
    });
  }
}
run(['node_modules/.bin/tsx', 'models/packs/build.ts', ...packIds]);
