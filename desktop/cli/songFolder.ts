/** A song's folder is made in a scratch folder beside it, and appears whole or not at all. */
import fs from 'node:fs';
import path from 'node:path';
import { toSongJson, type Makings } from '../../src/exports/songJson';
import {
  recordSong,
  writeScore,
  type Destination,
  type Recording,
  type Studio,
} from '../../src/generation/makeSong';
import {
  recordVersion,
  rewriteScore,
  type Parent,
} from '../../src/generation/makeVersion';
import { requireSpaceForSong } from '../../src/generation/space';
import { i18n } from '../../src/i18n';
import type { Change } from '../../src/music/versions/change';
import type { Mix } from '../../src/platform/engine';
import { Problem } from '../../src/problem';
import { whatAbout } from '../../src/storage/orders';
import type { SongOrder } from '../../src/storage/records';
import { openEngine } from '../engine';
import { openFiles } from '../files';
import { openImages } from '../images';
import { makeScratchFolder } from '../scratch';
import { printStages } from './print';

const FOLDER = 'song';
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
  make(order: SongOrder, withStems: boolean): Promise<void>;
  makeVersion(
    parent: Parent & Makings,
    change: Change,
    withStems: boolean,
  ): Promise<void>;
};

export function stemsIn(folder: string): NonNullable<Mix['stems']> {
  return {
    vocals: `${folder}/vocals.flac`,
    band: `${folder}/band.flac`,
    lead: `${folder}/lead.flac`,
  };
}

function destination(withStems: boolean): Destination {
  const stems = withStems ? stemsIn(FOLDER) : undefined;
  return { folder: FOLDER, checkpoint: 'clips', stems };
}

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

  async function finish(
    { score, quality, master: { gains } }: Recording,
    about: string,
  ): Promise<void> {
    await studio.files.writeText(
      `${FOLDER}/song.json`,
      JSON.stringify(toSongJson({ quality, gains, about, score })),
    );
    publish(path.join(home, FOLDER), path.resolve(out));
    console.error(i18n.t('cli.made', { title: score.title, out }));
  }

  return {
    home,
    studio,
    async make(order, withStems) {
      const watcher = printStages();
      watcher('composing', 0);
      const score = await writeScore(order);
      const to = destination(withStems);
      await finish(
        await recordSong(studio, order, score, to, watcher),
        whatAbout(order.source),
      );
    },
    async makeVersion(parent, change, withStems) {
      const score = await rewriteScore(parent.score, change);
      await requireSpaceForSong(studio.files, score.durationSec);
      const to = destination(withStems);
      await finish(
        await recordVersion(
          studio,
          { parent, change },
          score,
          to,
          printStages(),
        ),
        parent.about,
      );
    },
  };
}
