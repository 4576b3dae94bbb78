/** `linnet read-tune` */
import path from 'node:path';
import type { Command } from 'commander';
import { readTune } from '../../src/hum/readTune';
import { keyName } from '../../src/music/score/key';
import { MAX_TUNE_SEC, type TuneReading } from '../../src/music/score/tune';
import { openEngine } from '../engine';
import { readableSound } from '../soundFile';
import { printJson } from './print';

export async function readTuneFile(file: string): Promise<TuneReading> {
  // Decoding goes a little past the limit, so that a longer file shows as one.
  const { dir, base } = path.parse(await readableSound(file, MAX_TUNE_SEC + 1));
  return readTune(openEngine(dir), base);
}

async function printTune(file: string): Promise<void> {
  const { tune, heard, sung } = await readTuneFile(file);
  printJson({ tempo: tune.tempo, key: keyName(tune.key), heard, sung });
}

export function addReadTune(program: Command): void {
  program
    .command('read-tune')
    .description('print the notes of a hummed, sung or whistled tune, as JSON')
    .argument('<audio>', `a WAV, FLAC, MP3 or M4A of up to ${MAX_TUNE_SEC} s`)
    .action(printTune);
}
