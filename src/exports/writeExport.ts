/** Writes a song in one format. The app and the command line both go through here. */
import { i18n } from '../i18n';
import { runInSlices } from '../music/work';
import { Problem } from '../problem';
import type { Codecs } from './aac';
import { writeAbc } from './abc';
import {
  exportLossless,
  exportM4a,
  exportStems,
  type Export,
  type Exportable,
} from './audio';
import { toExportError } from './failures';
import { safeName } from './fileName';
import { canExport, FILE_TYPES, STEMS, type ExportFormat } from './formats';
import { writeLrc } from './lrc';
import { writeMidi } from './midi/writeMidi';
import { reach, type Task } from './task';

function namesOf(title: string, format: ExportFormat): string[] {
  const name = safeName(title);
  const parts =
    format === 'stems' ? STEMS : format === 'tablature' ? [format] : undefined;
  const names = parts?.map(
    part => `${name} ${i18n.t(`exporting.suffix.${part}`)}`,
  ) ?? [name];
  return names.map(each => `${each}.${FILE_TYPES[format].extension}`);
}

async function writeFiles(
  job: Export,
  format: ExportFormat,
  paths: string[],
): Promise<void> {
  const { files } = job.codecs;
  const { score, quality } = job.song;
  const [path] = paths;
  switch (format) {
    case 'flac':
    case 'wav':
      return exportLossless(job, format, path);
    case 'm4a':
      return exportM4a(job, path);
    case 'stems':
      return exportStems(job, paths);
    case 'pdf':
    case 'tablature': {
      const { writePdf } = await import('./pdf/writePdf');
      const staff = format === 'pdf' ? 'notation' : format;
      return files.writeBytes(
        path,
        await writePdf(score, staff, files.readAsset, job.task),
      );
    }
    case 'abc':
      return files.writeText(path, await runInSlices(writeAbc(score)));
    case 'midi':
      return files.writeBytes(
        path,
        await runInSlices(writeMidi(score, quality)),
      );
    case 'lrc':
      return files.writeText(path, writeLrc(score));
  }
}

/** Fills a new `folder` with files named after the song, and gives their paths. A failure leaves no folder. */
export async function writeExport(
  codecs: Codecs,
  song: Exportable,
  format: ExportFormat,
  folder: string,
  task: Task = {},
): Promise<string[]> {
  if (!canExport(song.score, format)) {
    throw new Problem('exporting.instrumental');
  }
  const { files } = codecs;
  const scratch = `${folder}/scratch`;
  const paths = namesOf(song.score.title, format).map(
    name => `${folder}/${name}`,
  );
  try {
    await files.makeFolder(scratch);
    await writeFiles({ codecs, song, scratch, task }, format, paths);
    await files.remove(scratch);
    reach(task, 1);
    return paths;
  } catch (error) {
    await files.remove(folder);
    throw toExportError(error, [song.audioPath, song.coverPath]);
  }
}
