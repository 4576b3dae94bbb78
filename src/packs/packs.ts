/** Installs and removes packs, and keeps their state where screens can watch it. What is on disk is the only record. */
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedFile } from '../platform/documents';
import type { Verdict } from '../platform/engine';
import type { Platform } from '../platform/platform';
import { Problem } from '../problem';
import { downloadPack } from './download';
import {
  packFolder,
  PACKS_FOLDER,
  piecesFolder,
  scratchFolder,
} from './folders';
import { MANIFEST, PACK_IDS, type PackId } from './manifest';
import { requireSpaceForPack } from './sizes';
import { packName } from './using';

export type Pack = {
  id: PackId;
  state: 'absent' | 'downloading' | 'installing' | 'installed' | 'failed';
  /** On disk once it is installed, and until then its download's. */
  sizeBytes: number;
  /** Of the download, from 0 to 1. */
  progress: number;
  /** Why the last thing asked of it failed. */
  error?: unknown;
};

export type PackFile = Pick<PickedFile, 'name' | 'sizeBytes' | 'keep'>;

/** No call rejects: a failure is the pack's `error`. */
export interface Packs {
  store: StoreApi<Record<PackId, Pack>>;
  /** False in a build with no pack location. */
  canDownload: boolean;
  /** Goes on from where an earlier download stopped. */
  download(id: PackId): Promise<void>;
  /** Stops a download, and drops what it has fetched. */
  cancel(id: PackId): Promise<void>;
  /** An installed pack stays unless the file is a good one. */
  install(id: PackId, file: PackFile): Promise<void>;
  remove(id: PackId): Promise<void>;
}

const forEachPack = <T>(make: (id: PackId) => T): Record<PackId, T> => ({
  quality: make('quality'),
  covers: make('covers'),
});

export async function openPacks(
  platform: Pick<Platform, 'downloads' | 'engine' | 'files'>,
): Promise<Packs> {
  const { downloads, engine, files } = platform;
  const located = await downloads.manifest();
  const manifest = located ?? MANIFEST;
  const found = (id: PackId, bytesOnDisk?: number): Pack => ({
    id,
    state: bytesOnDisk === undefined ? 'absent' : 'installed',
    sizeBytes: bytesOnDisk ?? manifest[id].sizeBytes,
    progress: 0,
    error: undefined,
  });
  const installed = await engine.installedPacks();
  const store = createStore(() => forEachPack(id => found(id, installed[id])));
  const turns = forEachPack(() => pLimit(1));
  const stoppers = forEachPack(() => new AbortController());

  function show(id: PackId, changes: Partial<Pack>): void {
    store.setState(packs => ({ [id]: { ...packs[id], ...changes } }));
  }

  /** Runs one task at a time on a pack, in an empty scratch folder, and then shows what is on disk. */
  function run(id: PackId, task: () => Promise<void>): Promise<void> {
    return turns[id](async () => {
      const wasInstalled = store.getState()[id].state === 'installed';
      try {
        await files.remove(scratchFolder(id));
        await files.makeFolder(scratchFolder(id));
        await task().finally(() => files.remove(scratchFolder(id)));
        show(id, found(id, (await engine.installedPacks())[id]));
      } catch (error) {
        show(id, { state: wasInstalled ? 'installed' : 'failed', error });
      }
    });
  }

  async function uninstall(id: PackId): Promise<void> {
    if ((await files.list(PACKS_FOLDER)).includes(id)) {
      await files.move(packFolder(id), `${scratchFolder(id)}/removed`);
    }
  }

  async function unpack(
    id: PackId,
    parts: string[],
    sha256?: string,
  ): Promise<Verdict> {
    show(id, { state: 'installing', progress: 1 });
    const unpacked = `${scratchFolder(id)}/unpacked`;
    const verdict = await engine.unpack({ id, parts, sha256 }, unpacked);
    if (verdict === 'whole') {
      await uninstall(id);
      await files.makeFolder(PACKS_FOLDER);
      await files.move(unpacked, packFolder(id));
    }
    return verdict;
  }

  async function download(id: PackId, signal: AbortSignal): Promise<void> {
    if (store.getState()[id].state === 'installed') {
      return;
    }
    show(id, { state: 'downloading', error: undefined });
    const listing = { id, ...manifest[id] };
    try {
      const parts = await downloadPack(platform, listing, signal, progress =>
        show(id, { progress }),
      );
      const verdict = await unpack(id, parts, listing.sha256);
      await files.remove(piecesFolder(id));
      if (verdict !== 'whole') {
        show(id, { progress: 0 });
        throw new Problem('packs.corruptDownload');
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  async function install(id: PackId, file: PackFile): Promise<void> {
    show(id, { state: 'installing', error: undefined });
    await requireSpaceForPack(files, 2 * file.sizeBytes);
    const copy = `${scratchFolder(id)}/file`;
    await file.keep(copy);
    const verdict = await unpack(id, [copy]);
    if (verdict !== 'whole') {
      show(id, { progress: 0 });
      throw new Problem(`packs.file.${verdict}`, {
        file: file.name,
        name: packName(id),
      });
    }
    await files.remove(piecesFolder(id));
  }

  return {
    store,
    canDownload: located !== null,
    download(id) {
      const { signal } = stoppers[id];
      return run(id, () => download(id, signal));
    },
    cancel(id) {
      stoppers[id].abort();
      stoppers[id] = new AbortController();
      return run(id, () => files.remove(piecesFolder(id)));
    },
    install: (id, file) => run(id, () => install(id, file)),
    remove: id => run(id, () => uninstall(id)),
  };
}

/** For the app's start: clears what a kill left behind, and shows a download that was cut off as one to try again. */
export async function reopenPacks(
  platform: Pick<Platform, 'downloads' | 'engine' | 'files'>,
): Promise<Packs> {
  const { files } = platform;
  const packs = await openPacks(platform);
  const recoveries = PACK_IDS.map(async id => {
    const pack = packs.store.getState()[id];
    await files.remove(scratchFolder(id));
    if (pack.state === 'installed' || !packs.canDownload) {
      await files.remove(piecesFolder(id));
    } else if ((await files.list(piecesFolder(id))).length > 0) {
      const error = new Problem('packs.cutOff');
      packs.store.setState({ [id]: { ...pack, state: 'failed', error } });
    }
  });
  // A file that won't go must not keep the app from opening.
  await Promise.allSettled(recoveries);
  return packs;
}
