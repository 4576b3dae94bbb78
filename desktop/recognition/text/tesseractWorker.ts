/** One Tesseract worker thread, which holds one language's data at a time. */
import type { Page, Worker } from 'tesseract.js';
import { type Grey, WHITE } from './grey';
import { overallConfidence, type Reading } from './reading';

/** The Italian data refers to a word list that it lacks, and would log a warning to standard error. */
const NO_USER_WORDS = 'user_words_suffix \n';

export type TesseractWorker = {
  /** Starts the thread on first use. `dataName` names a `.traineddata` file in the data directory. */
  loadData(dataName: string): Promise<void>;
  recognizeLine(line: Grey): Promise<Reading>;
  terminate(): Promise<unknown>;
};

export function createTesseractWorker(dataDirectory: string): TesseractWorker {
  let worker: Worker | undefined;
  let loadedDataName: string | undefined;

  return {
    async loadData(dataName) {
      if (dataName === loadedDataName) {
        return;
      }
      const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
      await worker?.reinitialize(dataName);
      // Without `errorHandler`, a failed job throws an uncatchable exception.
      worker ??= await new Promise<Worker>((resolve, reject) =>
        createWorker(
          dataName,
          OEM.LSTM_ONLY,
          {
            langPath: dataDirectory,
            gzip: false,
            cacheMethod: 'none',
            errorHandler: reject,
          },
          NO_USER_WORDS,
        ).then(resolve, reject),
      );
      loadedDataName = dataName;
      await worker.setParameters({
        tessedit_pageseg_mode: PSM.RAW_LINE,
        tessedit_do_invert: '0',
        preserve_interword_spaces: '1',
        user_defined_dpi: '300',
      });
    },

    async recognizeLine(line) {
      const { data } = await worker!.recognize(
        encodePgm(line),
        {},
        { blocks: true },
      );
      return toReading(data);
    },

    terminate: async () => worker?.terminate(),
  };
}

function toReading({ text, blocks }: Page): Reading {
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

function encodePgm({ width, height, data }: Grey): Buffer {
  return Buffer.concat([
    Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`),
    Buffer.from(data),
  ]);
}
