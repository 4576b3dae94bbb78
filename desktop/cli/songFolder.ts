/** A song's folder is made in a scratch folder beside it, and appears whole or not at all. */
import fs from 'node:fs';
import path from 'node:path';
import { toSongJson } from '../../src/exports/songJson';
import {
  recordSong,
  writeScore,
  type Studio,
} from '../../src/generation/makeSong';
import { i18n } from '../../src/i18n';
import { Problem } from '../../src/problem';
import type { Order } from '../../src/storage/records';
import { openEngine } from '../engine';
import { openFiles } from '../files';
import { openImages } from '../images';
import { makeScratchFolder } from '../scratch';
import { printStages } from './print';

const FOLDER = 'song';
const STEMS = {
  vocals: `${FOLDER}/vocals.flac`,
  band: `${FOLDER}/band.flac`,
  lead: `${FOLDER}/lead.flac`,
};
const SONG_FILES = [
  'song.json',
  'song.flac',
  'cover.jpg',
  'vocals.flac',
  'band.flac',
  'lead.flac',
];

export type SongFolder = {
  home: string;
  studio: Studio;
  make(order: Order, withStems: boolean): Promise<void>;
};

function refuseToOverwrite(out: string): void {
  const file = SONG_FILES.map(name => path.join(out, name)).find(fs.existsSync);
  if (file) {
    throw new Problem('cli.songExists', { file });
  }
}

function nearestExisting(folder: string): string {
  return fs.existsSync(folder) ? folder : nearestExisting(path.dirname(folder));
}

function makeHome(out: string): string {
  try {
    return makeScratchFolder(nearestExisting(path.resolve(out)));
  } catch (error) {
    throw new Problem('cli.unwritable', {
      file: out,
      cause: (error as Error).message,
    });
  }
}

function publish(made: string, out: string): void {
  refuseToOverwrite(out);
  if (fs.existsSync(out)) {
    fs.readdirSync(made).forEach(name =>
      fs.renameSync(path.join(made, name), path.join(out, name)),
    );
  } else {
    fs.mkdirSync(path.dirname(out), { recursive: true });
    fs.renameSync(made, out);
  }
}

export function openSongFolder(out: string): SongFolder {
  refuseToOverwrite(out);
  const home = makeHome(out);
  const studio = {
    engine: openEngine(home),
    files: openFiles(home),
    images: openImages(home),
  };
  return {
    home,
    studio,
    async make(order, withStems) {
      const watcher = printStages();
      watcher('composing', 0);
      const score = await writeScore(order);
      const to = {
        folder: FOLDER,
        checkpoint: 'clips',
        stems: withStems ? STEMS : undefined,
      };
      await recordSong(studio, order, score, to, watcher);
      await studio.files.writeText(
        `${FOLDER}/song.json`,
        JSON.stringify(toSongJson(score, order.quality)),
      );
      publish(path.join(home, FOLDER), path.resolve(out));
      console.error(i18n.t('cli.made', { title: score.title, out }));
    },
  };
}
