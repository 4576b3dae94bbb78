/** `linnet read-tune` */
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Option, type Command } from 'commander';
import { importSong } from '../../src/covers/importSong';
import { MAX_IMPORT_MINUTES } from '../../src/covers/original';
import {
  trackSongMelody,
  readFirstTune,
  type Melody,
  type StretchReading,
} from '../../src/covers/readMelody';
import { readTune } from '../../src/hum/readTune';
import { i18n } from '../../src/i18n';
import { hearNotes } from '../../src/music/listening/listen';
import {
  FRAMES_PER_SEC,
  framesIn,
  spanOfFrames,
} from '../../src/music/listening/pitchTrack';
import { nearestFirst } from '../../src/music/listening/stretches';
import { keyName } from '../../src/music/score/key';
import {
  MAX_TUNE_SEC,
  type Tune,
  type TuneReading,
} from '../../src/music/score/tune';
import { runInSlices } from '../../src/music/work';
import { requirePack } from '../../src/packs/using';
import { Problem } from '../../src/problem';
import { openEngine } from '../engine';
import { openFiles } from '../files';
import { makeScratchFolder } from '../scratch';
import { readableSound } from '../soundFile';
import { openTranscoder } from '../transcoder';
import { wholeNumber } from './options';
import { printJson } from './print';

export async function readTuneFile(file: string): Promise<TuneReading> {
  // Decoding goes a little past the limit, so that a longer file shows as one.
  const { dir, base } = path.parse(await readableSound(file, MAX_TUNE_SEC + 1));
  return readTune(openEngine(dir), base);
}

async function followFile(file: string): Promise<Melody> {
  const home = makeScratchFolder(os.tmpdir());
  const engine = openEngine(home);
  await requirePack(engine, 'covers');
  const unreadable = (error: NodeJS.ErrnoException): never => {
    throw new Problem('cli.unreadable', { file, cause: String(error.code) });
  };
  const stats = await fs.stat(file).catch(unreadable);
  if (!stats.isFile()) {
    throw new Problem('hum.unreadable');
  }
  const frames = await importSong(
    { engine, files: openFiles(home), transcoder: openTranscoder(home) },
    {
      name: file,
      sizeBytes: stats.size,
      keep: to => fs.copyFile(file, path.join(home, to)).catch(unreadable),
    },
    'song.wav',
  );
  return trackSongMelody(engine, 'song.wav', frames);
}

function readFrom(melody: Melody, fromSec?: number): Promise<StretchReading> {
  if (fromSec === undefined) {
    return readFirstTune(melody);
  }
  const length = melody.track.pitches.length / FRAMES_PER_SEC;
  if (fromSec >= length) {
    throw new Problem('covers.cli.pastEnd', {
      fromSec,
      length: Math.floor(length),
    });
  }
  return readFirstTune(
    melody,
    nearestFirst(melody.stretches, framesIn(fromSec)),
  );
}

/** For `make --cover-of`. It says which part of the song it took. */
export async function readCoverTune(
  file: string,
  fromSec?: number,
): Promise<Tune> {
  const { tune, stretch } = await readFrom(await followFile(file), fromSec);
  console.error(
    i18n.t('covers.cli.taken', {
      from: Math.round(stretch.from / FRAMES_PER_SEC),
      to: Math.round(stretch.to / FRAMES_PER_SEC),
    }),
  );
  return tune;
}

function print({ tune, heard, sung }: TuneReading, more?: object): void {
  printJson({
    tempo: tune.tempo,
    key: keyName(tune.key),
    heard,
    sung,
    ...more,
  });
}

async function printTune(
  file: string,
  { mixed, from }: { mixed?: boolean; from?: number },
): Promise<void> {
  if (!mixed) {
    return print(await readTuneFile(file));
  }
  const melody = await followFile(file);
  const reading = await readFrom(melody, from);
  print(reading, {
    heard: await runInSlices(hearNotes(melody.track)),
    stretch: spanOfFrames(reading.stretch),
  });
}

export function addReadTune(program: Command): void {
  program
    .command('read-tune')
    .description('print the notes of a hummed, sung or whistled tune, as JSON')
    .argument('<audio>', `a WAV, FLAC, MP3 or M4A of up to ${MAX_TUNE_SEC} s`)
    .option(
      '--mixed',
      `read the melody out of a song of up to ${MAX_IMPORT_MINUTES} minutes, with the covers pack`,
    )
    .addOption(
      new Option(
        '--from <seconds>',
        "take the song's tune from the line that starts nearest this",
      )
        .argParser(wholeNumber)
        .implies({ mixed: true }),
    )
    .action(printTune);
}
