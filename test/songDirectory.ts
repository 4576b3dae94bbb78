/** Inputs and outputs of the `linnet` commands that write a song directory. */
import fs from 'node:fs';
import path from 'node:path';
import { newFolder } from './folders';
import { linnet } from './linnet';
import { decode } from './sound';

export function writeTextFile(text) {
  const file = path.join(newFolder(), 'lyrics.txt');
  fs.writeFileSync(file, text);
  return file;
}

/** Appends `--out` with a path in a new, empty directory. */
export function runWithOutput(args, env) {
  const outputDirectory = path.join(newFolder(), 'song');
  return {
    outputDirectory,
    ...linnet([...args, '--out', outputDirectory], env),
  };
}

/** As `runWithOutput`, but expects success and returns only the output directory. */
export function createSongDirectory(args, env) {
  const { outputDirectory, status, stderr } = runWithOutput(args, env);
  if (status !== 0) {
    throw new Error(
      `linnet ${args.join(' ')} exited with ${status}: ${stderr}`,
    );
  }
  return outputDirectory;
}

/** Expects exit status 2 and exactly one line on standard error. */
export function expectInputError({ status, stderr }, expectedMessage) {
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringMatching(expectedMessage),
  ]);
  expect(status).toBe(2);
}

export function expectNoOutput({ outputDirectory }) {
  expect(fs.readdirSync(path.dirname(outputDirectory))).toEqual([]);
}

export function readSongJson(directory) {
  return JSON.parse(fs.readFileSync(path.join(directory, 'song.json'), 'utf8'));
}

export function readLines(directory) {
  return readSongJson(directory).sections.flatMap(({ lines }) => lines);
}

export function readSamples(directory, fileName = 'song.flac') {
  return decode(path.join(directory, fileName));
}
