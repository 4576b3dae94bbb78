/** The audio exports. The engine streams each from file to file, and labels it on the way. */
import { overallProgress } from '../generation/progress';
import { render } from '../generation/render';
import { requireSpaceForSong } from '../generation/space';
import { i18n } from '../i18n';
import { withoutVoice } from '../music/score/instrumental';
import type { Score } from '../music/score/score';
import type { Label } from '../platform/audioFiles';
import type { Gains, Mix } from '../platform/engine';
import { exists } from '../platform/files';
import type { WholeSong } from '../storage/records';
import { requireSpace } from '../storage/space';
import {
  AAC_BYTES_PER_SEC,
  encodeSong,
  ENCODING_BYTES_PER_SEC,
  type Codecs,
} from './aac';
import { STEMS, WAV_BYTES_PER_SEC } from './formats';
import { labelOf } from './label';
import { reach, type Task } from './task';

/** For a cover, and the file system's own needs. */
const SPARE_BYTES = 2e6;

export type Exportable = Pick<
  WholeSong,
  'score' | 'quality' | 'audioPath' | 'audioCodec' | 'coverPath'
> & { gains: Gains };

/** One export under way. `scratch` is an existing folder, which the caller clears. */
export type Export = {
  codecs: Codecs;
  song: Exportable;
  scratch: string;
  task: Task;
};

function requireRoom(
  { codecs, song }: Export,
  bytesPerSec: number,
): Promise<void> {
  const bytes = song.score.durationSec * bytesPerSec + SPARE_BYTES;
  return requireSpace(codecs.files, bytes, 'exporting.noSpace');
}

/** A lost cover is no reason to keep the song in. */
async function labelFor(
  { codecs, song }: Export,
  score: Score,
): Promise<Label> {
  const hasCover = await exists(codecs.files, song.coverPath);
  return labelOf(score, hasCover ? song.coverPath : undefined);
}

/** Performs the Score again with the master's gains, and gives the FLAC file's path. */
async function performAgain(
  { codecs, song, scratch, task }: Export,
  stems?: Mix['stems'],
): Promise<string> {
  const { score, quality, gains } = song;
  const audioPath = `${scratch}/song.flac`;
  const checkpoint = `${scratch}/clips`;
  await requireSpaceForSong(codecs.files, score.durationSec);
  await render(
    codecs,
    { score, quality, gains, stems, audioPath, checkpoint },
    (stage, done) => reach(task, overallProgress(stage, done)),
  );
  await codecs.files.remove(checkpoint);
  return audioPath;
}

/** A compressed song is performed again, since decoding it would be lossless in name only. */
export async function exportLossless(
  job: Export,
  format: 'flac' | 'wav',
  path: string,
): Promise<void> {
  const {
    codecs: { engine },
    song,
  } = job;
  await requireRoom(job, WAV_BYTES_PER_SEC);
  const flac =
    song.audioCodec === 'flac' ? song.audioPath : await performAgain(job);
  const write = format === 'flac' ? engine.writeFlac : engine.writeWav;
  await write(flac, await labelFor(job, song.score), path);
}

/** A compressed song's sound is copied, not encoded twice. */
export async function exportM4a(job: Export, m4a: string): Promise<void> {
  const { codecs, scratch, task } = job;
  const { score, audioPath, audioCodec } = job.song;
  const label = await labelFor(job, score);
  if (audioCodec === 'aac') {
    await requireRoom(job, AAC_BYTES_PER_SEC);
    return codecs.engine.writeM4a(audioPath, label, m4a);
  }
  await requireRoom(job, ENCODING_BYTES_PER_SEC);
  const { durationSec } = score;
  return encodeSong(
    codecs,
    { flac: audioPath, durationSec, label, scratch, m4a },
    task,
  );
}

/** `paths` are in the order of `STEMS`. */
export async function exportStems(job: Export, paths: string[]): Promise<void> {
  const {
    codecs,
    scratch,
    song: { score },
  } = job;
  const [vocals, band, lead] = ['vocals', 'band', 'lead'].map(
    name => `${scratch}/${name}.flac`,
  );
  const stems = { vocals, band, lead };
  await performAgain(job, stems);
  for (const [index, stem] of STEMS.entries()) {
    const label = await labelFor(job, {
      ...(stem === 'band' ? withoutVoice(score) : score),
      title: `${score.title} ${i18n.t(`exporting.suffix.${stem}`)}`,
    });
    await codecs.engine.writeWav(stems[stem], label, paths[index]);
  }
}
