/** From an order to a song's files. The app's jobs and the command line both go through here. */
import { checkProposal } from '../music/composer/check';
import { compose } from '../music/composer/compose';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import type { Score } from '../music/score/score';
import { runInSlices } from '../music/work';
import type { Mix } from '../platform/engine';
import type { Platform } from '../platform/platform';
import type { SongOrder, WholeSong } from '../storage/records';
import { drawMelodyCover } from './melodyCover';
import type { Watcher } from './progress';
import { render, requireSounds } from './render';
import { requireSpaceForSong } from './space';

const COVER_SIDE = 1024;

export type Studio = Pick<Platform, 'engine' | 'files' | 'images'>;
export type Recording = Pick<
  WholeSong,
  'score' | 'quality' | 'master' | 'audioPath' | 'coverPath'
>;

export type Destination = {
  folder: string;
  checkpoint: string;
  stems?: Mix['stems'];
};

export async function openDestination(
  { files }: Studio,
  { folder }: Destination,
): Promise<Pick<Recording, 'audioPath' | 'coverPath'>> {
  await files.makeFolder(folder);
  return { audioPath: `${folder}/song.flac`, coverPath: `${folder}/cover.jpg` };
}

/** Throws the first thing that stands in the order's way. */
export async function checkOrder(
  { engine, files }: Studio,
  { proposal, quality }: SongOrder,
): Promise<void> {
  const [fault] = checkProposal(
    proposal,
    await loadPronouncer(proposal.language),
  );
  if (fault) {
    throw fault.problem;
  }
  await requireSounds(engine, quality);
  await requireSpaceForSong(files, proposal.durationSec);
}

export async function writeScore({
  proposal,
  seed,
}: SongOrder): Promise<Score> {
  return runInSlices(
    compose(proposal, await loadPronouncer(proposal.language), seed),
  );
}

export function drawCover(
  { images }: Studio,
  score: Score,
  path: string,
): Promise<void> {
  return images.draw(drawMelodyCover(score, COVER_SIDE), path);
}

export async function recordSong(
  studio: Studio,
  { quality, source, coverSquare }: SongOrder,
  score: Score,
  to: Destination,
  watcher: Watcher,
): Promise<Recording> {
  const { audioPath, coverPath } = await openDestination(studio, to);
  if (coverSquare && source.mediaPath) {
    await studio.images.crop(
      source.mediaPath,
      coverSquare,
      COVER_SIDE,
      coverPath,
    );
  } else {
    await drawCover(studio, score, coverPath);
  }
  const master = await render(
    studio,
    { ...to, score, quality, audioPath },
    watcher,
  );
  return { score, quality, master, audioPath, coverPath };
}
