/** The real download adapter on a loopback server. Both packs work, but the Quality pack holds the built-in instruments. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openDownloads } from '../../desktop/downloads';
import { makeScratchFolder } from '../../desktop/scratch';
import { fillCoversPack } from '../../models/covers/fill';
import { writePack } from '../../models/packs/writePack';
import {
  packFileName,
  type Listing,
  type PackId,
} from '../../src/packs/manifest';
import type { Downloads } from '../../src/platform/downloads';
import { fillSmallQualityPack } from '../../test/qualityPack';
import { servePacks, SERVINGS, type Serving } from './packServer';

export const PACK_LOCATION_MODES = [...SERVINGS, 'offline'] as const;

async function buildPack(
  id: PackId,
  fillDirectory: (directory: string) => void | Promise<void>,
  outputDirectory: string,
): Promise<Listing> {
  const contentDirectory = path.join(outputDirectory, id);
  await fillDirectory(contentDirectory);
  const packPath = path.join(outputDirectory, packFileName(id));
  const listing = await writePack(id, contentDirectory, packPath);
  fs.rmSync(contentDirectory, { recursive: true });
  return listing;
}

async function startLocation(home: string, mode: Serving): Promise<Downloads> {
  const serverRoot = makeScratchFolder(os.tmpdir());
  const manifest = {
    quality: await buildPack('quality', fillSmallQualityPack, serverRoot),
    covers: await buildPack('covers', fillCoversPack, serverRoot),
  };
  const { location } = await servePacks(serverRoot, mode);
  return openDownloads(home, location, manifest);
}

export function createStandInDownloads(
  home: string,
  mode: (typeof PACK_LOCATION_MODES)[number],
): Downloads {
  const downloads = startLocation(home, mode === 'offline' ? 'refusing' : mode);
  return {
    manifest: async () => (await downloads).manifest(),
    isOnline: async () => mode !== 'offline',
    fetch: async (...request) => (await downloads).fetch(...request),
  };
}
