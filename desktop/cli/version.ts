/** `linnet version` */
import { InvalidArgumentError, Option, type Command } from 'commander';
import { newSeed } from '../../src/music/random';
import { TEMPO } from '../../src/music/score/limits';
import { STYLES } from '../../src/music/styles/catalogue';
import type { Change } from '../../src/music/versions/change';
import { Problem } from '../../src/problem';
import { choice, readLyrics, wholeNumber } from './options';
import { openParent } from './parentDirectory';
import { openSongDirectory } from './songDirectory';

const KINDS = [
  'take',
  'variation',
  'redoFrom',
  'longer',
  'hq',
  'workshop',
] as const;
const WORKSHOP_OPTIONS = [
  'style',
  'tempo',
  'lyrics',
  'instrumental',
  'sung',
] as const;

type Options = {
  kind: (typeof KINDS)[number];
  from?: number;
  style?: string;
  tempo?: number;
  lyrics?: string;
  instrumental?: boolean;
  sung?: boolean;
  seed?: number;
  stems: boolean;
  out: string;
};

function moment(given: string): number {
  const match = /^(?:(\d+):(?=[0-5]\d(?!\d)))?(\d+(?:\.\d+)?)\s*s?$/.exec(
    given.trim(),
  );
  if (!match) {
    throw new InvalidArgumentError(
      'Give seconds, such as 42.5, or a time, such as 1:15.',
    );
  }
  return 60 * Number(match[1] ?? 0) + Number(match[2]);
}

async function changeFor(options: Options): Promise<Change> {
  const { kind, from, seed = newSeed() } = options;
  const inWorkshop = WORKSHOP_OPTIONS.find(name => options[name] !== undefined);
  if (inWorkshop && kind !== 'workshop') {
    throw new Problem('versions.cli.onlyFor', {
      option: inWorkshop,
      kind: 'workshop',
    });
  }
  if (from !== undefined && kind !== 'redoFrom') {
    throw new Problem('versions.cli.onlyFor', {
      option: 'from',
      kind: 'redoFrom',
    });
  }
  switch (kind) {
    case 'take':
    case 'variation':
      return { kind, seed };
    case 'longer':
    case 'hq':
      return { kind };
    case 'redoFrom':
      if (from === undefined) {
        throw new Problem('versions.cli.needsMoment');
      }
      return { kind, fromSec: from, seed };
    case 'workshop': {
      if (!inWorkshop) {
        throw new Problem('versions.cli.noChange');
      }
      const { style, tempo, lyrics, instrumental, sung } = options;
      return {
        kind,
        styleId: style,
        tempo,
        lyrics: lyrics === undefined ? undefined : await readLyrics(lyrics),
        instrumental: sung ? false : instrumental,
      };
    }
  }
}

async function makeVersion(
  parentDirectory: string,
  options: Options,
): Promise<void> {
  const change = await changeFor(options);
  const output = openSongDirectory(options.out);
  const parent = await openParent(parentDirectory, output.workingDirectory, []);
  await output.makeVersion(parent, change, options.stems);
}

export function addVersion(program: Command): void {
  program
    .command('version')
    .description('make a new version of a song')
    .argument('<folder>', 'a song that Linnet made')
    .addOption(
      choice('--kind <kind>', 'what changes', KINDS).makeOptionMandatory(),
    )
    .option(
      '--from <seconds>',
      'redoFrom: the audio before this is kept',
      moment,
    )
    .addOption(
      choice(
        '--style <id>',
        'workshop: another style',
        STYLES.map(style => style.id),
      ),
    )
    .option(
      '--tempo <bpm>',
      `workshop: ${TEMPO.min} to ${TEMPO.max}`,
      wholeNumber,
    )
    .option('--lyrics <file>', 'workshop: other words, as UTF-8 text')
    .addOption(
      new Option(
        '--instrumental',
        'workshop: an instrument plays the melody',
      ).conflicts(['lyrics', 'sung']),
    )
    .option('--sung', "workshop: put an instrumental's own words back on it")
    .option('--seed <n>', 'the same seed gives the same version', wholeNumber)
    .option('--stems', 'also write vocals.flac, band.flac and lead.flac', false)
    .requiredOption('--out <folder>', 'where the new version goes')
    .action(makeVersion);
}
