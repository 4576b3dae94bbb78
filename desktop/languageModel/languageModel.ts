/** The desktop's language model: the one from set-up, or the GGUF file that LINNET_LANGUAGE_MODEL names, or `none`. */
import { existsSync } from 'node:fs';
import pLimit from 'p-limit';
import type { LanguageModel } from '../../src/platform/languageModel';
import { Problem } from '../../src/problem';
import { loadWriter, type Writer } from './llama';
import { LYRICS_MODEL } from './models';

export function openLanguageModel(
  setting = process.env.LINNET_LANGUAGE_MODEL,
): LanguageModel {
  const file = setting || LYRICS_MODEL.file;
  const inTurn = pLimit(1);
  let writer: Writer | undefined;

  return {
    async availability() {
      if (setting === 'none') {
        return 'switchedOff';
      }
      // A file that the user named is always tried, so that a wrong path gets a message.
      return setting || existsSync(file) ? 'available' : 'notReady';
    },
    ask: (question, signal) =>
      inTurn(async () => {
        signal.throwIfAborted();
        writer ??= await loadWriter(file).catch((error: Error) => {
          throw existsSync(file)
            ? new Problem('writing.unusableModel', {
                file,
                cause: error.message,
              })
            : new Problem('writing.missingModel', { file });
        });
        return { kind: 'text', text: await writer(question, signal) };
      }),
  };
}
