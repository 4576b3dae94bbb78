/** The real downloader on a location of our own. Its packs work, but its Quality pack has the built-in instruments. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openDownloads } from '../../desktop/downloads';
import { ROOT } from '../../desktop/folders';
import { makeScratchFolder } from '../../desktop/scratch';
import { writePack } from '../../models/packs/writePack';
import {
  packFileName,
  type Listing,
  type PackId,
} from '../../src/packs/manifest';
import type { Downloads } from '../../src/platform/downloads';
import { fillSmallQualityPack } from '../../test/qualityPack';
import { servePacks, SERVINGS, type Serving } from './packServer';

export const CONDITIONS = [...SERVINGS, 'offline'] as const;

async function startLocation(
  home: string,
  serving: Serving,
): Promise<Downloads> {
  const served = makeScratchFolder(os.tmpdir());
  const pack = (id: PackId, folder: string): Promise<Listing> =>
    writePack(id, folder, path.join(served, packFileName(id)));
  const quality = path.join(served, 'quality');
  fillSmallQualityPack(quality);
  const manifest = {
    quality: await pack('quality', quality),
    covers: await pack('covers', path.join(ROOT, 'models', 'covers', 'pack')),
  };
  fs.rmSync(quality, { recursive: true });
  const { location } = await servePacks(served, serving);
  return openDownloads(home, location, manifest);
}

export function standInDownloads(
  home: string,
  condition: (typeof CONDITIONS)[number],
): Downloads {
  const started = startLocation(
    home,
    condition === 'offline' ? 'refusing' : condition,
  );
  return {
    manifest: async () => (await started).manifest(),
    isOnline: async () => condition !== 'offline',
    fetch: async (...request) => (await started).fetch(...request),
  };
}
