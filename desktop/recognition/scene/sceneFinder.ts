/** Looks at a picture with the photo model. Its encoder runs in a worker while this thread loads its language model. */
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Scene } from '../../../src/platform/recognition';
import { ROOT } from '../../folders';
import type { Photo } from '../photo';
import { THREADING } from '../threads';
import { startDecoder } from './decoder';
import {
  DECODER_FILE,
  GRID_CELLS,
  TEXT_WIDTH,
  TILE_PX,
  TOKENIZER_FILE,
  VISION_FILES,
} from './layout';
import { PHOTO_MODEL_FOLDER } from './photoModel';
import { askAboutPicture } from './replies';
import { salientRegion } from './salience';

const HALF_BYTE_RANGE = 127.5;
const ENCODER_THREAD = 'desktop/recognition/scene/encoderThread.mjs';
const OPTIONS: InferenceSession.SessionOptions = {
  ...THREADING,
  graphOptimizationLevel: 'disabled',
};

type LanguageModel = { session: InferenceSession; tokenizer: Tokenizer };

let languageModel: Promise<LanguageModel> | undefined;

export async function findScene(photo: Photo): Promise<Scene> {
  const tile = await photo
    .open()
    .resize(TILE_PX, TILE_PX, { fit: 'fill' })
    .raw()
    .toBuffer();
  const [cells, { session, tokenizer }] = await Promise.all([
    encode(tile),
    (languageModel ??= loadLanguageModel()),
  ]);
  const replies = await askAboutPicture(
    startDecoder(session, cells),
    tokenizer,
  );
  return {
    labels: [],
    descriptions: replies.map(reply => reply.text.trim()),
    salient: salientRegion(replies[0], photo),
  };
}

async function encode(tile: Buffer): Promise<Tensor> {
  const worker = new Worker(path.join(ROOT, ENCODER_THREAD), {
    execArgv: [],
    workerData: {
      stages: VISION_FILES.map(modelFile),
      options: OPTIONS,
      pixels: new Float32Array(tile).map(byte => byte / HALF_BYTE_RANGE - 1),
      shape: [1, TILE_PX, TILE_PX, 3],
    },
  });
  const [cells] = await once(worker, 'message');
  return new Tensor('float32', cells, [GRID_CELLS, TEXT_WIDTH]);
}

async function loadLanguageModel(): Promise<LanguageModel> {
  const vocabulary = await fs.readFile(modelFile(TOKENIZER_FILE), 'utf8');
  return {
    tokenizer: new Tokenizer(JSON.parse(vocabulary), {}),
    session: await InferenceSession.create(modelFile(DECODER_FILE), OPTIONS),
  };
}

function modelFile(name: string): string {
  return path.join(PHOTO_MODEL_FOLDER, name);
}
