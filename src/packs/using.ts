/** For work that needs a pack, in the app or on the command line. */
import { i18n } from '../i18n';
import type { Engine } from '../platform/engine';
import { Problem } from '../problem';
import { packFolder } from './folders';
import type { PackId } from './manifest';

export const packName = (id: PackId): string => i18n.t(`packs.${id}.name`);

export async function requirePack(engine: Engine, id: PackId): Promise<void> {
  if (!(id in (await engine.installedPacks()))) {
    throw new Problem('packs.missing', { id, name: packName(id) });
  }
}

/** Throws a Problem if the pack is absent, or if the work fails on one of its files. */
export async function usingPack<T>(
  engine: Engine,
  id: PackId,
  work: () => Promise<T>,
): Promise<T> {
  await requirePack(engine, id);
  try {
    return await work();
  } catch (error) {
    // The engine's failures name the file at fault.
    if (!String(error).includes(`${packFolder(id)}/`)) {
      throw error;
    }
    await requirePack(engine, id);
    throw new Problem('packs.damaged', { id, name: packName(id) });
  }
}
