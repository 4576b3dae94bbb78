/** A song is rendered in a temporary directory on the same file system, and moved to its output directory once complete. */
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
import { makeScratchFolderFor } from '../scratch';
import { printStages } from './print';

/** Relative to the working directory. */
const STAGING_DIRECTORY = 'song';
/** song.json is last, so that its presence implies that the other files have been moved. */
const SONG_FILES = [
  'song.flac',
  'cover.jpg',
  'vocals.flac',
  'band.flac',
  'lead.flac',
  'song.json',
];

export type SongDirectory = {
  /** The temporary directory that `studio` resolves paths against. */
  workingDirectory: string;
  studio: Studio;
  makeSong(order: SongOrder, withStems: boolean): Promise<void>;
  makeVersion(
    parent: Parent & Makings,
    change: Change,
    withStems: boolean,
  ): Promise<void>;
};

export function getStemPaths(directory: string): NonNullable<Mix['stems']> {
  return {
    vocals: `${directory}/vocals.flac`,
    band: `${directory}/band.flac`,
    lead: `${directory}/lead.flac`,
  };
}

function getDestination(withStems: boolean): Destination {
  const stems = withStems ? getStemPaths(STAGING_DIRECTORY) : undefined;
  return { folder: STAGING_DIRECTORY, checkpoint: 'clips', stems };
}

function assertNoExistingSong(outputDirectory: string): void {
  const paths = SONG_FILES.map(name => path.join(outputDirectory, name));
  const file = paths.find(fs.existsSync);
  if (file) {
    throw new Problem('cli.songExists', { file });
  }
}

function moveSongFiles(sourceDirectory: string, outputDirectory: string): void {
  assertNoExistingSong(outputDirectory);
  if (fs.existsSync(outputDirectory)) {
    for (const name of SONG_FILES) {
      const source = path.join(sourceDirectory, name);
      if (fs.existsSync(source)) {
        fs.renameSync(source, path.join(outputDirectory, name));
      }
    }
  } else {
    fs.mkdirSync(path.dirname(outputDirectory), { recursive: true });
    fs.renameSync(sourceDirectory, outputDirectory);
  }
}

export function openSongDirectory(outputDirectory: string): SongDirectory {
  assertNoExistingSong(outputDirectory);
  const workingDirectory = makeScratchFolderFor(outputDirectory);
  const studio = {
    engine: openEngine(workingDirectory),
    files: openFiles(workingDirectory),
    images: openImages(workingDirectory),
  };

  async function saveSong(
    { score, quality, master: { gains } }: Recording,
    about: string,
  ): Promise<void> {
    await studio.files.writeText(
      `${STAGING_DIRECTORY}/song.json`,
      JSON.stringify(toSongJson({ quality, gains, about, score })),
    );
    moveSongFiles(
      path.join(workingDirectory, STAGING_DIRECTORY),
      path.resolve(outputDirectory),
    );
    console.error(
      i18n.t('cli.made', { title: score.title, out: outputDirectory }),
    );
  }

  return {
    workingDirectory,
    studio,
    async makeSong(order, withStems) {
      const watcher = printStages();
      watcher('composing', 0);
      const score = await writeScore(order);
      const recording = await recordSong(
        studio,
        order,
        score,
        getDestination(withStems),
        watcher,
      );
      await saveSong(recording, whatAbout(order.source));
    },
    async makeVersion(parent, change, withStems) {
      const score = await rewriteScore(parent.score, change);
      await requireSpaceForSong(studio.files, score.durationSec);
      const recording = await recordVersion(
        studio,
        { parent, change },
        score,
        getDestination(withStems),
        printStages(),
      );
      await saveSong(recording, parent.about);
    },
  };
}
