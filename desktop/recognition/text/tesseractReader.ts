/** A pool of Tesseract workers, which recognise print with its accents. The language data comes from packages: nothing is fetched or cached. */
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Language } from '../../../src/music/score/proposal';
import { waitForAll } from '../../../src/promises';
import { THREAD_COUNT } from '../threads';
import type { Grey } from './grey';
import type { Reading } from './reading';
import { createTesseractWorker, type TesseractWorker } from './tesseractWorker';

const DATA_NAMES = {
  en: 'eng',
  es: 'spa',
  fr: 'fra',
  de: 'deu',
  it: 'ita',
  pt: 'por',
  ja: 'jpn',
  jaVertical: 'jpn_vert',
  ko: 'kor',
  hi: 'hin',
};
export type TesseractModel = Exclude<Language, 'zh'> | 'jaVertical';

/** Starting another worker pays off only for a batch of at least this many lines. */
const LINES_PER_WORKER = 16;

export type Tesseract = {
  /** One call at a time. */
  read(lines: Grey[], model: TesseractModel): Promise<Reading[]>;
  /** Terminates the worker threads, which would keep the process alive. */
  close(): Promise<void>;
};

/** Starts to load `initialModel` in the background. */
export async function openTesseract(
  initialModel: TesseractModel,
): Promise<Tesseract> {
  // A worker loads every language from one directory, but each language has its own package.
  const dataDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'linnet-languages-'),
  );
  const extractedNames = new Set<string>();
  const workers = Array.from({ length: THREAD_COUNT }, () =>
    createTesseractWorker(dataDirectory),
  );

  async function recognizeLines(
    lines: Grey[],
    model: TesseractModel,
  ): Promise<Reading[]> {
    const dataName = DATA_NAMES[model];
    if (!extractedNames.has(dataName)) {
      await extractData(dataName, dataDirectory);
      extractedNames.add(dataName);
    }
    const readings: Reading[] = [];
    // The workers share this iterator, so each line goes to the first idle worker.
    const queue = lines.entries();
    async function drainQueue(worker: TesseractWorker): Promise<void> {
      await worker.loadData(dataName);
      for (const [index, line] of queue) {
        readings[index] = await worker.recognizeLine(line);
      }
    }
    const workerCount = 1 + Math.floor(lines.length / LINES_PER_WORKER);
    await waitForAll(workers.slice(0, workerCount).map(drainQueue));
    return readings;
  }

  // If the preload fails, `read` repeats the load and reports the error.
  const preload = recognizeLines([], initialModel).catch(() => {});

  return {
    async read(lines, model) {
      await preload;
      return recognizeLines(lines, model);
    },

    async close() {
      await preload;
      await Promise.all(workers.map(worker => worker.terminate()));
      await fs.rm(dataDirectory, { recursive: true });
    },
  };
}

async function extractData(dataName: string, directory: string): Promise<void> {
  const fileName = `${dataName}.traineddata`;
  const compressed = await fs.readFile(
    require.resolve(
      `@tesseract.js-data/${dataName}/4.0.0_best_int/${fileName}.gz`,
    ),
  );
  await fs.writeFile(
    path.join(directory, fileName),
    await promisify(gunzip)(compressed),
  );
}
