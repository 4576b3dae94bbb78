import fs from 'node:fs';
import path from 'node:path';
import { newFolder } from '../../../test/folders';
import {
  intervalsOf,
  ODE_TO_JOY,
  pitchesOf,
  writeHum,
} from '../../../test/hums';
import { linnet } from '../../../test/linnet';

const INTERVALS = intervalsOf(pitchesOf(ODE_TO_JOY));

function make(args, lyrics) {
  const [hum, words, out] = ['hum.wav', 'words.txt', 'song'].map(name =>
    path.join(newFolder(), name),
  );
  if (lyrics) {
    fs.writeFileSync(words, lyrics);
  }
  const result = linnet([
    ...['make', '--hum', writeHum(hum, ODE_TO_JOY), '--out', out, ...args],
    ...['--quality', 'light', '--seconds', '20', '--seed', '3'],
    ...(lyrics ? ['--lyrics', words] : []),
  ]);
  if (!fs.existsSync(out)) {
    return result;
  }
  const song = JSON.parse(fs.readFileSync(path.join(out, 'song.json')));
  const lines = song.sections.flatMap(section => section.lines);
  const pitches = lines.flatMap(({ notes }) =>
    notes.map(({ pitchMidi }) => pitchMidi),
  );
  return {
    ...result,
    song,
    lines,
    opening: intervalsOf(pitches).slice(0, INTERVALS.length),
  };
}

test('a hum alone is sung to “la”', () => {
  const { lines, opening, stderr } = make([]);
  expect(opening).toEqual(INTERVALS);
  expect(lines[0].text).toBe('La la la la la la la la');
  expect(stderr).toContain('sung to “la”');
});

test('a sentence is sung to the hum, in any key and style', () => {
  const { song, lines, opening } = make([
    ...['--text', 'The kettle sings at seven, the cat is on the chair'],
    ...['--key', 'F#m', '--style', 'trap'],
  ]);
  expect(opening).toEqual(INTERVALS);
  expect(song.key).toBe('F# minor');
  expect(lines[0].text).toBe('The kettle sings at seven,');
});

test('a line that is too long is named, and no song is made', () => {
  const { status, stderr, song } = make([], `${'sing '.repeat(17)}now`);
  expect([status, song]).toEqual([2, undefined]);
  expect(stderr).toMatch(/Line 1.*3 words don't fit; shorten the line\n$/);
});
