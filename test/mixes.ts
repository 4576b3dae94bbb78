/** Full mixes with a known melody, rendered by `linnet`. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { distance } from 'fastest-levenshtein';
import type { SongJson } from '../src/exports/songJson';
import { intervalsOf } from './hums';
import { linnet } from './linnet';

type PitchedNote = { pitchMidi: number };

export const MIX_SEC = 20;
const LYRICS =
  'The kettle sings at seven\nThe cat is on the chair\nCome in and close the door\nThere is plenty here to share';

/** Returns the output path, which is the last argument. */
export function runFfmpeg(...args: string[]) {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args]);
  return args[args.length - 1];
}

export function renderMix(directory: string) {
  const lyricsPath = path.join(directory, 'lyrics.txt');
  const outputDirectory = path.join(directory, 'mix');
  fs.writeFileSync(lyricsPath, LYRICS);
  const options = `--format shortVideo --style pop --mood happy --quality light --seconds ${MIX_SEC} --seed 1000 --stems`;
  linnet([
    ...['make', '--lyrics', lyricsPath, '--out', outputDirectory],
    ...options.split(' '),
  ]);
  return {
    lyricsPath,
    songPath: path.join(outputDirectory, 'song.flac'),
    bandPath: path.join(outputDirectory, 'band.flac'),
    notes: parseVocalNotes(
      fs.readFileSync(path.join(outputDirectory, 'song.json'), 'utf8'),
    ),
  };
}

/** `json` is a stored Score or the contents of song.json. */
export function parseVocalNotes(json: string) {
  const { sections }: SongJson = JSON.parse(json);
  return sections.flatMap(({ lines }) => lines.flatMap(({ notes }) => notes));
}

export function concatenateAudio(inputPaths: string[], outputPath: string) {
  return runFfmpeg(
    ...inputPaths.flatMap(inputPath => ['-i', inputPath]),
    ...['-filter_complex', `concat=n=${inputPaths.length}:v=0:a=1`],
    outputPath,
  );
}

/** One character for each change of pitch. */
function encodeIntervals(notes: PitchedNote[]) {
  const intervals = intervalsOf(notes.map(({ pitchMidi }) => pitchMidi));
  return String.fromCharCode(
    ...intervals.filter(Boolean).map(interval => interval + 64),
  );
}

/** 1 minus the normalised edit distance from the opening of `notes` to `expectedNotes`, in any key. */
export function measureSimilarity(
  notes: PitchedNote[],
  expectedNotes: PitchedNote[],
) {
  const expected = encodeIntervals(expectedNotes);
  const actual = encodeIntervals(notes).slice(0, expected.length);
  return 1 - distance(actual, expected) / expected.length;
}
