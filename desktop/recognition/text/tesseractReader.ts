/** Tesseract reads print with its accents, one language at a time. Its data comes from packages: nothing is fetched or cached. */
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Page, Worker } from 'tesseract.js';
import type { Language } from '../../../src/music/score/proposal';
import { type Grey, WHITE } from './grey';
import { overallConfidence, type Reading } from './reading';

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

/** The Italian data names a word list that it doesn't hold, and would complain on standard error. */
const NO_USER_WORDS = 'user_words_suffix \n';

export type Tesseract = {
  /** One call at a time. */
  read(lines: Grey[], model: TesseractModel): Promise<Reading[]>;
  /** Ends the worker thread, which would keep the process alive. */
  close(): Promise<void>;
};

export async function openTesseract(): Promise<Tesseract> {
  // A worker takes all its languages from one folder, while each has a package of its own.
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'linnet-languages-'));
  const unpacked = new Set<string>();
  let worker: Worker | undefined;
  let loaded: string | undefined;

  async function workerFor(name: string): Promise<Worker> {
    if (worker && name === loaded) {
      return worker;
    }
    const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
    if (!unpacked.has(name)) {
      await unpack(name, folder);
      unpacked.add(name);
    }
    await worker?.reinitialize(name);
    // Without a handler, a failed job is thrown where nothing can catch it.
    worker ??= await new Promise<Worker>((resolve, reject) =>
      createWorker(
        name,
        OEM.LSTM_ONLY,
        {
          langPath: folder,
          gzip: false,
          cacheMethod: 'none',
          errorHandler: reject,
        },
        NO_USER_WORDS,
      ).then(resolve, reject),
    );
    loaded = name;
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.RAW_LINE,
      tessedit_do_invert: '0',
      preserve_interword_spaces: '1',
      user_defined_dpi: '300',
    });
    return worker;
  }

  return {
    async read(lines, model) {
      const ready = await workerFor(DATA_NAMES[model]);
      return Promise.all(
        lines.map(async line =>
          asReading(
            (await ready.recognize(asPgm(line), {}, { blocks: true })).data,
          ),
        ),
      );
    },

    async close() {
      await worker?.terminate();
      await fs.rm(folder, { recursive: true });
    },
  };
}

async function unpack(name: string, folder: string): Promise<void> {
  const file = `${name}.traineddata`;
  const packed = await fs.readFile(
    require.resolve(`@tesseract.js-data/${name}/4.0.0_best_int/${file}.gz`),
  );
  await fs.writeFile(path.join(folder, file), gunzipSync(packed));
}

function asReading({ text, blocks }: Page): Reading {
  const words = (blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words)
    .map(word => ({
      text: word.text.trim(),
      confidence: word.confidence / 100,
    }))
    .filter(word => word.text);
  return { text: text.trim(), confidence: overallConfidence(words), words };
}

function asPgm({ width, height, data }: Grey): Buffer {
  return Buffer.concat([
    Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`),
    Buffer.from(data),
  ]);
}
