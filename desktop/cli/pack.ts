/** `linnet pack` */
import fs from 'node:fs';
import { Argument, type Command } from 'commander';
import { i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { PACK_IDS, type PackId } from '../../src/packs/manifest';
import { openPacks, type PackFile, type Packs } from '../../src/packs/packs';
import { sizeInWords } from '../../src/packs/sizes';
import { packName } from '../../src/packs/using';
import { Problem } from '../../src/problem';
import { openDownloads } from '../downloads';
import { openEngine } from '../engine';
import { openFiles } from '../files';
import { LIBRARY_HOME } from '../folders';
import { printJson } from './print';

const PRINTED_STEP_PERCENT = 10;

function openLibraryPacks(): Promise<Packs> {
  return openPacks({
    downloads: openDownloads(LIBRARY_HOME),
    engine: openEngine(LIBRARY_HOME),
    files: openFiles(LIBRARY_HOME),
  });
}

function packFileAt(file: string): PackFile {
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
    keep: to => fs.promises.copyFile(file, `${LIBRARY_HOME}/${to}`),
  };
}

function printProgress({ store }: Packs, id: PackId): void {
  const stepOf = (progress: number): number =>
    Math.floor((100 * progress) / PRINTED_STEP_PERCENT) * PRINTED_STEP_PERCENT;
  store.subscribe(({ [id]: now }, { [id]: before }) => {
    const percent = stepOf(now.progress);
    if (percent > stepOf(before.progress)) {
      const size = sizeInWords(now.sizeBytes);
      console.error(i18n.t('packs.status.downloading', { percent, size }));
    }
  });
}

function report(
  { store }: Packs,
  id: PackId,
  done: 'installed' | 'removed',
): void {
  const { error, sizeBytes } = store.getState()[id];
  if (error) {
    throw error;
  }
  const size = sizeInWords(sizeBytes);
  console.error(i18n.t(`packs.cli.${done}`, { name: packName(id), size }));
}

export async function installPack(id: PackId, file?: string): Promise<void> {
  const packs = await openLibraryPacks();
  if (file !== undefined) {
    await packs.install(id, packFileAt(file));
  } else if (packs.canDownload) {
    printProgress(packs, id);
    await packs.download(id);
  } else if (packs.store.getState()[id].state !== 'installed') {
    throw new Problem('packs.cli.noLocation', { id });
  }
  report(packs, id, 'installed');
}

async function remove(id: PackId): Promise<void> {
  const packs = await openLibraryPacks();
  await packs.remove(id);
  report(packs, id, 'removed');
}

async function list(): Promise<void> {
  const packs = Object.values((await openLibraryPacks()).store.getState());
  printJson(
    packs.map(({ id, state, sizeBytes }) => ({ id, state, sizeBytes })),
  );
}

export function addPack(program: Command): void {
  // Where the app sends people to Settings for a pack, every command sends them here.
  i18n.addResourceBundle(
    'en',
    'translation',
    { packs: en.packs.cli.advice },
    true,
    true,
  );

  const id = new Argument('<id>', 'the pack').choices(PACK_IDS);
  const pack = program
    .command('pack')
    .description('install, remove or list the Quality and covers packs');
  pack
    .command('install')
    .description('install a pack from a file, or else from the pack location')
    .addArgument(id)
    .argument('[file]', 'a .linnetpack file')
    .action(installPack);
  pack
    .command('remove')
    .description('remove a pack')
    .addArgument(id)
    .action(remove);
  pack
    .command('list')
    .description("print each pack's state and size")
    .action(list);
}
