/** The language models that set-up can install, from their makers' own checkpoints. */
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { MODELS } from '../folders';
import type { DesktopModel } from '../models/desktopModel';
import { downloadFiles, totalBytes, type HubFile } from '../models/hub';
import { convertCheckpoint, type Family } from './convert';

/** The part of an install's progress that the download stands for. */
const DOWNLOAD_SHARE = 0.75;

export type GgufModel = DesktopModel & { file: string };

/** Unlike the checkpoint's own template it has no date in it, so a seed gives the same lyrics every day. */
function chatTemplate(replyOpening: string): string {
  return (
    "{% for message in messages %}{{ '<|im_start|>' + message.role + '\\n' + message.content + '<|im_end|>\\n' }}{% endfor %}" +
    `{% if add_generation_prompt %}{{ '<|im_start|>assistant\\n${replyOpening}' }}{% endif %}`
  );
}

function smolModel(name: string, family: Family, files: HubFile[]): GgufModel {
  const file = path.join(MODELS, `${name}.Q4_0.gguf`);
  return {
    name: `Lyrics model (${name})`,
    file,
    downloadBytes: totalBytes(files),
    isInstalled: () => existsSync(file),
    async install(onProgress) {
      const folder = path.join(MODELS, `${name}.download`);
      await downloadFiles(`HuggingFaceTB/${name}`, files, folder, fraction =>
        onProgress(DOWNLOAD_SHARE * fraction),
      );
      await convertCheckpoint(folder, family, file, fraction =>
        onProgress(DOWNLOAD_SHARE + (1 - DOWNLOAD_SHARE) * fraction),
      );
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export const LYRICS_MODEL = smolModel(
  'SmolLM3-3B',
  {
    architecture: 'smollm3',
    preTokenizer: 'smaug-bpe',
    // An empty thought makes it answer at once.
    chatTemplate: chatTemplate('<think>\\n\\n</think>\\n'),
  },
  [
    { name: 'config.json', bytes: 1915 },
    { name: 'tokenizer.json', bytes: 17_208_819 },
    {
      name: 'model-00001-of-00002.safetensors',
      bytes: 4_966_315_264,
      sha256:
        'e5eed4113a925264c33e3cdf76cd9f547c06a207ef2270914a7274a2bf685ffd',
    },
    {
      name: 'model-00002-of-00002.safetensors',
      bytes: 1_183_919_744,
      sha256:
        '6c3ad90646457295723e4da5ee8afac47006e20407b122df5174693dd8d68a43',
    },
  ],
);

/** Too small to write good lyrics, but it takes the same path from download to answer. */
export const TEST_LYRICS_MODEL = smolModel(
  'SmolLM2-135M-Instruct',
  {
    architecture: 'llama',
    preTokenizer: 'smollm',
    chatTemplate: chatTemplate(''),
  },
  [
    { name: 'config.json', bytes: 861 },
    { name: 'tokenizer.json', bytes: 2_104_556 },
    {
      name: 'model.safetensors',
      bytes: 269_060_552,
      sha256:
        '5af571cbf074e6d21a03528d2330792e532ca608f24ac70a143f6b369968ab8c',
    },
  ],
);
