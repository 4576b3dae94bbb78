/** `linnet export` */
import fs from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import { STEMS, type ExportFormat } from '../../src/exports/formats';
import { i18n } from '../../src/i18n';
import { oneLine } from '../../src/notation/oneLine';
import { Problem } from '../../src/problem';
import { openEngine } from '../engine';
import { openFiles } from '../files';
import { makeScratchFolderFor } from '../scratch';
import { openTranscoder } from '../transcoder';
import { choice } from './options';
import { openParent } from './parentDirectory';

const AUDIO = ['flac', 'wav', 'm4a'] as const;
const KINDS = [...AUDIO, 'pdf', 'abc', 'midi', 'lrc', ...STEMS] as const;

type Options = { as: (typeof KINDS)[number]; tablature: boolean; out: string };

/** The format to write, and which of its files is wanted. */
function wanted({ as, tablature }: Options): [ExportFormat, number] {
  if (tablature && as !== 'pdf') {
    throw new Problem('exporting.cli.tablatureNeedsPdf');
  }
  return as === 'vocals' || as === 'band'
    ? ['stems', STEMS.indexOf(as)]
    : [tablature ? 'tablature' : as, 0];
}

function checkTarget(out: string): void {
  const isThere = fs.existsSync(path.resolve(out));
  if (
    out.endsWith(path.sep) ||
    (isThere && fs.statSync(path.resolve(out)).isDirectory())
  ) {
    throw new Problem('exporting.cli.outIsFolder');
  }
  if (isThere) {
    throw new Problem('cli.songExists', { file: out });
  }
}

function publish(made: string, out: string): void {
  checkTarget(out);
  try {
    fs.mkdirSync(path.dirname(out), { recursive: true });
    fs.renameSync(made, out);
  } catch (error) {
    const cause = `${(error as NodeJS.ErrnoException).code}`;
    throw new Problem('cli.unwritable', { file: out, cause });
  }
}

async function exportSong(from: string, options: Options): Promise<void> {
  const { out } = options;
  const [format, index] = wanted(options);
  checkTarget(out);
  const home = makeScratchFolderFor(out);
  const song = await openParent(
    from,
    home,
    AUDIO.some(kind => kind === format) ? ['song.flac'] : [],
  );
  const { writeExport } = await import('../../src/exports/writeExport');
  const paths = await writeExport(
    {
      engine: openEngine(home),
      files: openFiles(home),
      transcoder: openTranscoder(home),
    },
    song,
    format,
    'export',
  );
  publish(path.join(home, paths[index]), out);
  console.error(
    i18n.t('exporting.cli.exported', { title: oneLine(song.score.title), out }),
  );
}

export function addExport(program: Command): void {
  program
    .command('export')
    .description('write a song as audio, a score, MIDI, timed lyrics or a stem')
    .argument('<folder>', 'a song that Linnet made')
    .addOption(
      choice(
        '--as <kind>',
        'what to write; a stem is WAV',
        KINDS,
      ).makeOptionMandatory(),
    )
    .option('--tablature', 'a PDF for guitar, in place of notation', false)
    .requiredOption('--out <file>', 'where it goes')
    .action(exportSong);
}
