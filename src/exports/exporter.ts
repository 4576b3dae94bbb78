/** Hands songs to the share sheet, and clears their files away afterwards. */
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import type { Platform } from '../platform/platform';
import type { Library } from '../storage/library';
import type { Codecs } from './aac';
import { FILE_TYPES, type ExportFormat } from './formats';
import { reach, type Task } from './task';
import { writeExport } from './writeExport';

/** Android's share provider reaches this folder only: see share_download_paths.xml. */
export const EXPORTS_FOLDER = 'exports';
/** The app that was chosen may open its file well after the sheet has closed. */
const KEPT_MS = 10 * 60_000;

export type Exporter = {
  /** Resolves when the share sheet closes. Once `task` is stopped, it rejects and shows no sheet. */
  share(songId: string, format: ExportFormat, task: Task): Promise<void>;
};

export function openExporter(
  platform: Codecs & Pick<Platform, 'sharing'>,
  library: Library,
  keptMs = KEPT_MS,
): Exporter {
  const { files, sharing } = platform;
  const inTurn = pLimit(1);
  return {
    async share(songId, format, task) {
      const folder = `${EXPORTS_FOLDER}/${uuid()}`;
      const paths = await inTurn(async () => {
        reach(task, 0);
        const song = await library.getSong(songId);
        const { gains } = song.master;
        return writeExport(platform, { ...song, gains }, format, folder, task);
      });
      try {
        await sharing.share(paths, FILE_TYPES[format].mimeType);
      } finally {
        // Whatever this misses goes at the next start.
        setTimeout(() => files.remove(folder).catch(() => {}), keptMs);
      }
    },
  };
}
