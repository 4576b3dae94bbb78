/** Full mixes to read a melody from, made by `linnet` itself. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { distance } from 'fastest-levenshtein';
import { intervalsOf } from './hums';
import { linnet } from './linnet';

export const MIX_SEC = 20;
const LYRICS =
  'The kettle sings at seven\nThe cat is on the chair\nCome in and close the door\nThere is plenty here to share';

/** FFmpeg writes the kind of file that its last argument names. Returns that path. */
export function ffmpeg(...args: string[]) {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args]);
  return args[args.length - 1];
}

/** The song, its band alone, and the notes that are sung. */
export function makeMix(folder: string) {
  const lyrics = path.join(folder, 'lyrics.txt');
  const out = path.join(folder, 'mix');
  fs.writeFileSync(lyrics, LYRICS);
  const choices = `--format shortVideo --style pop --mood happy --quality light --seconds ${MIX_SEC} --seed 1000 --stems`;
  linnet(['make', '--lyrics', lyrics, ...choices.split(' '), '--out', out]);
  const { sections } = JSON.parse(
    fs.readFileSync(path.join(out, 'song.json'), 'utf8'),
  );
  return {
    song: path.join(out, 'song.flac'),
    band: path.join(out, 'band.flac'),
    notes: notesIn(sections),
  };
}

export function notesIn(sections) {
  return sections.flatMap(({ lines }) => lines.flatMap(({ notes }) => notes));
}

export function joinSounds(files: string[], to: string) {
  const join = ['-filter_complex', `concat=n=${files.length}:v=0:a=1`];
  return ffmpeg(...files.flatMap(file => ['-i', file]), ...join, to);
}

/** From 0 to 1: how much of a melody's shape is in other notes, in any key. */
export function likeness(notes, melody) {
  const [found, meant] = [notes, melody].map(each =>
    String.fromCharCode(
      ...intervalsOf(each.map(({ pitchMidi }) => pitchMidi))
        .filter(Boolean)
        .map(step => step + 64),
    ),
  );
  return 1 - distance(found.slice(0, meant.length), meant) / meant.length;
}
