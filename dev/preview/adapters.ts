/** The desktop adapters as the page may call them. They are real unless a setting names a stand-in. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { openDatabase } from '../../desktop/database';
import { openDownloads } from '../../desktop/downloads';
import { openEngine } from '../../desktop/engine';
import { openFiles } from '../../desktop/files';
import { openImages } from '../../desktop/images';
import { openLanguageModel } from '../../desktop/languageModel/languageModel';
import { openRecognition } from '../../desktop/recognition/recognition';
import { openTranscoder } from '../../desktop/transcoder';
import type { Database } from '../../src/platform/database';
import type { Images, Picture } from '../../src/platform/images';
import { localBilling } from '../standIns/billing';
import { BEHAVIOURS, scriptedLanguageModel } from '../standIns/languageModel';
import {
  PACK_LOCATION_MODES,
  createStandInDownloads,
} from '../standIns/packLocation';
import { FINDINGS, fixedRecognition } from '../standIns/recognition';
import { openPickedFiles } from './pickedFiles';
import { openRecordings } from './recordings';

function standInNamedBy<Name extends string>(
  setting: string,
  names: readonly Name[],
): Name | undefined {
  return names.find(name => process.env[setting] === `stand-in:${name}`);
}

function withoutAttach(database: Database): Database {
  return {
    ...database,
    async write(statements) {
      if (statements.some(([sql]) => /\battach\b/i.test(sql))) {
        throw new Error(
          "ATTACH could open a file outside the library's folder",
        );
      }
      await database.write(statements);
    },
  };
}

/** The page sends a photo's bytes, and can't name a file on this machine. */
function keepingUploads(images: Images, uploads: string): object {
  async function keep(
    bytes: Uint8Array,
    to: string,
    maxPixels: number,
  ): Promise<Picture> {
    const upload = path.join(uploads, randomUUID());
    await fs.writeFile(upload, bytes);
    return images.keep(upload, to, maxPixels).finally(() => fs.rm(upload));
  }
  return { ...images, keep };
}

export function openAdapters(
  home: string,
  uploads: string,
): Record<string, object> {
  const behaviour = standInNamedBy('LINNET_LANGUAGE_MODEL', BEHAVIOURS);
  const findings = standInNamedBy('LINNET_RECOGNITION', FINDINGS);
  const location = standInNamedBy('LINNET_PACK_LOCATION', PACK_LOCATION_MODES);
  return {
    ...(standInNamedBy('LINNET_BILLING', ['local']) && {
      billing: localBilling(openFiles(home)),
    }),
    database: withoutAttach(openDatabase(home)),
    documents: openPickedFiles(home),
    downloads: location
      ? createStandInDownloads(home, location)
      : openDownloads(home),
    engine: openEngine(home),
    files: openFiles(home),
    images: keepingUploads(openImages(home), uploads),
    languageModel: behaviour
      ? scriptedLanguageModel(behaviour)
      : openLanguageModel(),
    recognition: findings ? fixedRecognition(findings) : openRecognition(home),
    recorder: openRecordings(home),
    transcoder: openTranscoder(home),
  };
}
