/** Fetches SmolVLM at set-up and builds the graphs that run it. */
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { MODELS } from '../../folders';
import type { DesktopModel } from '../../models/desktopModel';
import { downloadFiles, totalBytes } from '../../models/hub';
import { openSafetensors } from '../../models/safetensors';
import { DECODER_FILE, TOKENIZER_FILE } from './layout';

const REPOSITORY = 'HuggingFaceTB/SmolVLM-256M-Instruct';
const CHECKPOINT = {
  name: 'model.safetensors',
  bytes: 513_028_808,
  sha256: '74dea5904032e5ae99a2e0eef5179e6ac0f1dedc3ab0c7c2a5d4d387c843203e',
};
const FILES = [{ name: TOKENIZER_FILE, bytes: 3_548_256 }, CHECKPOINT];
/** The share of the progress at which each step ends. */
const DOWNLOADED = 0.8;
const ENCODER_BUILT = 0.9;

/** Raise the last number when the graphs change, so that set-up builds them again. */
export const PHOTO_MODEL_FOLDER = path.join(MODELS, 'smolvlm-256m-2');

export const PHOTO_MODEL: DesktopModel = {
  name: 'Photo model (SmolVLM 256M)',
  downloadBytes: totalBytes(FILES),
  // The decoder is written last.
  isInstalled: () => existsSync(path.join(PHOTO_MODEL_FOLDER, DECODER_FILE)),

  async install(onProgress) {
    await downloadFiles(REPOSITORY, FILES, PHOTO_MODEL_FOLDER, fraction =>
      onProgress(fraction * DOWNLOADED),
    );
    const { writeVisionGraphs } = await import('./visionGraph');
    const { writeDecoderGraph } = await import('./decoderGraph');
    const file = path.join(PHOTO_MODEL_FOLDER, CHECKPOINT.name);
    const checkpoint = await openSafetensors(file);
    try {
      await writeVisionGraphs(checkpoint, PHOTO_MODEL_FOLDER);
      onProgress(ENCODER_BUILT);
      await writeDecoderGraph(checkpoint, PHOTO_MODEL_FOLDER);
    } finally {
      await checkpoint.close();
    }
    await fs.rm(file);
    onProgress(1);
  },
};
