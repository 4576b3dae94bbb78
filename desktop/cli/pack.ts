/** `linnet pack` */
import fs from 'node:fs';
import path from 'node:path';
import { Argument, type Command } from 'commander';
import { i18n } from '../../src/i18n';
import { PACK_IDS, type PackId } from '../../src/packs/manifest';
import { openPacks, type PackFile, type Packs } from '../../src/packs/packs';
import { packName } from '../../src/packs/using';
import { Problem } from '../../src/problem';
import { sizeInWords } from '../../src/storage/space';
import { openDownloads } from '../downloads';
import { openEngine } from '../engine';
import { openFiles } from '../files';
import { LIBRARY_HOME } from '../folders';
import { printJson } from './print';

const PROGRESS_STEP_PERCENT = 10;

function openLibraryPacks(): Promise<Packs> {
  return openPacks({
    downloads: openDownloads(LIBRARY_HOME),
    engine: openEngine(LIBRARY_HOME),
    files: openFiles(LIBRARY_HOME),
  });
}

function openPackFile(file: string): PackFile {
  try {
    fs.accessSync(file, fs.constants.R_OK);
  } catch (error) {
    throw new Problem('cli.unreadable', {
      file,
      cause: (error as Error).message,
    });
  }
  const stats = fs.statSync(file);
  if (!stats.isFile()) {
    throw new Problem('packs.file.notPack', { file });
  }
  return {
    name: file,
    sizeBytes: stats.size,
    keep: destination =>
      fs.promises.copyFile(file, path.join(LIBRARY_HOME, destination)),
  };
}

function roundDownToStep(progress: number): number {
  const stepCount = Math.floor((100 * progress) / PROGRESS_STEP_PERCENT);
  return stepCount * PROGRESS_STEP_PERCENT;
}

function printProgress({ store }: Packs, id: PackId): void {
  store.subscribe((current, previous) => {
    const percent = roundDownToStep(current[id].progress);
    if (percent > roundDownToStep(previous[id].progress)) {
      const size = sizeInWords(current[id].sizeBytes);
      console.error(i18n.t('packs.status.downloading', { percent, size }));
    }
  });
}

/** Throws the pack's error if its last operation failed. */
function reportResult(
  { store }: Packs,
  id: PackId,
  outcome: 'installed' | 'removed',
): void {
  const { error, sizeBytes } = store.getState()[id];
  if (error) {
    throw error;
  }
  const size = sizeInWords(sizeBytes);
  console.error(i18n.t(`packs.cli.${outcome}`, { name: packName(id), size }));
}

export async function installPack(id: PackId, file?: string): Promise<void> {
  const packs = await openLibraryPacks();
  if (file !== undefined) {
    await packs.installFromFile(id, openPackFile(file));
  } else if (packs.canDownload) {
    printProgress(packs, id);
    await packs.downloadPack(id);
  } else if (packs.store.getState()[id].state !== 'installed') {
    throw new Problem('packs.cli.noLocation', { id });
  }
  reportResult(packs, id, 'installed');
}

async function removePack(id: PackId): Promise<void> {
  const packs = await openLibraryPacks();
  await packs.removePack(id);
  reportResult(packs, id, 'removed');
}

async function listPacks(): Promise<void> {
  const { store } = await openLibraryPacks();
  const packs = Object.values(store.getState());
  printJson(
    packs.map(({ id, state, sizeBytes }) => ({ id, state, sizeBytes })),
  );
}

export function addPack(program: Command): void {
  const idArgument = new Argument('<id>', 'the pack').choices(PACK_IDS);
  const packCommand = program
    .command('pack')
    .description('install, remove or list the Quality and covers packs');
  packCommand
    .command('install')
    .description('install a pack from a file, or else from the pack location')
    .addArgument(idArgument)
    .argument('[file]', 'a .linnetpack file')
    .action(installPack);
  packCommand
    .command('remove')
    .description('remove a pack')
    .addArgument(idArgument)
    .action(removePack);
  packCommand
    .command('list')
    .description("print each pack's state and size")
    .action(listPacks);
}
