/** `npm run packs [-- ID...]`: builds packs into dist/packs, records them in the manifest, and installs them on this desktop. */
import fs from 'node:fs';
import path from 'node:path';
import { installPack } from '../../desktop/cli/pack';
import { ROOT } from '../../desktop/folders';
import { makeScratchFolder } from '../../desktop/scratch';
import { describeError } from '../../src/i18n';
import {
  MANIFEST,
  PACK_IDS,
  packFileName,
  type PackId,
} from '../../src/packs/manifest';
import { fillCoversPack } from '../covers/fill';
import { fillQualityPack } from '../quality/fill';
import { writePack } from './writePack';

const OUT = path.join(ROOT, 'dist', 'packs');
const MANIFEST_FILE = 'src/packs/manifest.json';
const FILLERS: Record<PackId, (folder: string) => Promise<void>> = {
  covers: fillCoversPack,
  quality: fillQualityPack,
};

async function main(asked: string[]): Promise<void> {
  const unknown = asked.find(id => !Object.hasOwn(FILLERS, id));
  if (unknown !== undefined) {
    console.error(
      `There is no pack called ${unknown}. Choose from ${PACK_IDS.join(', ')}.`,
    );
    process.exit(2);
  }
  fs.mkdirSync(OUT, { recursive: true });
  const manifest = { ...MANIFEST };
  for (const id of (asked.length > 0
    ? asked
    : Object.keys(FILLERS)) as PackId[]) {
    const contents = makeScratchFolder(OUT);
    const file = path.join(OUT, packFileName(id));
    await FILLERS[id](contents);
    manifest[id] = await writePack(id, contents, file);
    console.error(`Built ${path.relative(ROOT, file)}.`);
    if (manifest[id].sha256 !== MANIFEST[id].sha256) {
      fs.writeFileSync(
        path.join(ROOT, MANIFEST_FILE),
        `${JSON.stringify(manifest, null, 2)}\n`,
      );
      console.error(`Its hash is new, and is now in ${MANIFEST_FILE}.`);
    }
    await installPack(id, file);
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
