/** Installs and removes packs, and publishes their state to screens. The file system is the only persistent state. */
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedFile } from '../platform/documents';
import type { PackParts, PackStatus } from '../platform/engine';
import { exists } from '../platform/files';
import type { Platform } from '../platform/platform';
import { Problem } from '../problem';
import { downloadPieces } from './download';
import {
  packFolder,
  PACKS_FOLDER,
  piecesFolder,
  scratchFolder,
} from './folders';
import { MANIFEST, PACK_IDS, type PackId } from './manifest';
import { requireSpaceForPack } from './space';
import { packName } from './using';

export type Pack = {
  id: PackId;
  state: 'absent' | 'downloading' | 'installing' | 'installed' | 'failed';
  /** The size on disk if the pack is installed, otherwise the download size. */
  sizeBytes: number;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
  /** Set if the last operation on the pack failed. */
  error?: unknown;
};

export type PackFile = Pick<PickedFile, 'name' | 'sizeBytes' | 'keep'>;

/** No method rejects: a failure is stored as the pack's `error`. */
export interface Packs {
  store: StoreApi<Record<PackId, Pack>>;
  /** False in a build with no pack location. */
  canDownload: boolean;
  /** Resumes an earlier download of the pack, if there is one. */
  downloadPack(id: PackId): Promise<void>;
  /** Aborts the download and deletes its pieces. */
  cancelDownload(id: PackId): Promise<void>;
  /** Replaces an installed pack only if `file` is valid. */
  installFromFile(id: PackId, file: PackFile): Promise<void>;
  removePack(id: PackId): Promise<void>;
}

type Adapters = Pick<Platform, 'downloads' | 'engine' | 'files'>;

function mapPackIds<T>(createValue: (id: PackId) => T): Record<PackId, T> {
  return { quality: createValue('quality'), covers: createValue('covers') };
}

export async function openPacks(adapters: Adapters): Promise<Packs> {
  const { downloads, engine, files } = adapters;
  const remoteManifest = await downloads.manifest();
  const manifest = remoteManifest ?? MANIFEST;
  const initialSizes = await engine.installedPacks();
  const store = createStore(() =>
    mapPackIds(id => createIdleState(id, initialSizes[id])),
  );
  const queues = mapPackIds(() => pLimit(1));
  const abortControllers = mapPackIds(() => new AbortController());

  function createIdleState(id: PackId, installedBytes?: number): Pack {
    return {
      id,
      state: installedBytes === undefined ? 'absent' : 'installed',
      sizeBytes: installedBytes ?? manifest[id].sizeBytes,
      progress: 0,
      error: undefined,
    };
  }

  function updatePack(id: PackId, changes: Partial<Pack>): void {
    store.setState(packs => ({ [id]: { ...packs[id], ...changes } }));
  }

  /** Runs one task at a time per pack, with an empty scratch directory, and then publishes the result. */
  function enqueueTask(id: PackId, task: () => Promise<void>): Promise<void> {
    return queues[id](async () => {
      try {
        await files.remove(scratchFolder(id));
        await files.makeFolder(scratchFolder(id));
        await task().finally(() => files.remove(scratchFolder(id)));
        const installedSizes = await engine.installedPacks();
        updatePack(id, createIdleState(id, installedSizes[id]));
      } catch (error) {
        const isInstalled = await exists(files, packFolder(id)).catch(
          () => false,
        );
        updatePack(id, { state: isInstalled ? 'installed' : 'failed', error });
      }
    });
  }

  /** The rename is atomic. `enqueueTask` deletes the files with the scratch directory. */
  async function uninstallPack(id: PackId): Promise<void> {
    if (await exists(files, packFolder(id))) {
      await files.move(packFolder(id), `${scratchFolder(id)}/removed`);
    }
  }

  async function installIfValid(pack: PackParts): Promise<PackStatus> {
    const { id } = pack;
    updatePack(id, { state: 'installing', progress: 1 });
    const stagingDirectory = `${scratchFolder(id)}/extracted`;
    const status = await engine.unpack(pack, stagingDirectory);
    if (status === 'valid') {
      await uninstallPack(id);
      await files.makeFolder(PACKS_FOLDER);
      await files.move(stagingDirectory, packFolder(id));
    } else {
      updatePack(id, { progress: 0 });
    }
    return status;
  }

  async function downloadPack(id: PackId, signal: AbortSignal): Promise<void> {
    if (store.getState()[id].state === 'installed') {
      return;
    }
    updatePack(id, { state: 'downloading', error: undefined });
    const { sizeBytes, sha256 } = manifest[id];
    try {
      const parts = await downloadPieces(
        adapters,
        { id, sizeBytes, sha256 },
        signal,
        progress => updatePack(id, { progress }),
      );
      const status = await installIfValid({ id, parts, sha256 });
      await files.remove(piecesFolder(id));
      if (status !== 'valid') {
        throw new Problem('packs.corruptDownload');
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  async function installFromFile(id: PackId, file: PackFile): Promise<void> {
    updatePack(id, { state: 'installing', error: undefined });
    await requireSpaceForPack(files, file.sizeBytes);
    const copyPath = `${scratchFolder(id)}/file`;
    await file.keep(copyPath);
    const status = await installIfValid({ id, parts: [copyPath] });
    if (status !== 'valid') {
      throw new Problem(`packs.file.${status}`, {
        file: file.name,
        name: packName(id),
      });
    }
    await files.remove(piecesFolder(id));
  }

  return {
    store,
    canDownload: remoteManifest !== null,
    downloadPack(id) {
      const { signal } = abortControllers[id];
      return enqueueTask(id, () => downloadPack(id, signal));
    },
    cancelDownload(id) {
      abortControllers[id].abort();
      abortControllers[id] = new AbortController();
      return enqueueTask(id, () => files.remove(piecesFolder(id)));
    },
    installFromFile: (id, file) =>
      enqueueTask(id, () => installFromFile(id, file)),
    removePack: id => enqueueTask(id, () => uninstallPack(id)),
  };
}

/** For app start-up: deletes the temporary files of a killed process, and marks an interrupted download as failed. */
export async function reopenPacks(adapters: Adapters): Promise<Packs> {
  const { files } = adapters;
  const packs = await openPacks(adapters);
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
  // A failed deletion must not prevent start-up.
  await Promise.allSettled(recoveries);
  return packs;
}
