/** Reading the values of options. */
import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { InvalidArgumentError, Option } from 'commander';
import { MAX_SEED } from '../../src/music/random';
import { MAX_LYRICS_LENGTH } from '../../src/music/score/limits';
import { Problem } from '../../src/problem';

const MAX_LYRICS_BYTES = 4 * MAX_LYRICS_LENGTH;

const bare = (name: string): string =>
  name.toLowerCase().replace(/[\s_-]/g, '');

/** An option with fixed values, where "Short video" and "short-video" both mean `shortVideo`. */
export function choice(
  flags: string,
  description: string,
  values: readonly string[],
): Option {
  return new Option(flags, description)
    .choices(values)
    .argParser((given: string) => {
      const value = values.find(known => bare(known) === bare(given));
      if (!value) {
        throw new InvalidArgumentError(`Choose from ${values.join(', ')}.`);
      }
      return value;
    });
}

export function wholeNumber(given: string): number {
  const value = Number(given);
  if (
    given.trim() === '' ||
    !Number.isInteger(value) ||
    value < 0 ||
    value > MAX_SEED
  ) {
    throw new InvalidArgumentError(
      `Give a whole number from 0 to ${MAX_SEED}.`,
    );
  }
  return value;
}

export async function readLyrics(file: string): Promise<string> {
  const bytes = await buffer(
    fs.createReadStream(file, { end: MAX_LYRICS_BYTES }),
  ).catch((error: Error) => {
    throw new Problem('cli.unreadable', { file, cause: error.message });
  });
  if (bytes.length > MAX_LYRICS_BYTES) {
    throw new Problem('cli.lyricsTooLong', { file, max: MAX_LYRICS_LENGTH });
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Problem('cli.notText', { file });
  }
}
