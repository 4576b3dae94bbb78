/** Loads the photo model and looks at pictures with it. */
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import type { Size } from '../../../src/platform/images';
import type { Scene } from '../../../src/platform/recognition';
import { startDecoder } from './decoder';
import { DECODER_FILE, TILE_PX, TOKENIZER_FILE, VISION_FILES } from './layout';
import { askAboutPicture } from './replies';
import { salientRegion } from './salience';

const MAX_THREADS = 4;
const HALF_BYTE_RANGE = 127.5;

export type SceneFinder = (file: string, size: Size) => Promise<Scene>;

export async function loadSceneFinder(folder: string): Promise<SceneFinder> {
  const load = (file: string): Promise<InferenceSession> =>
    InferenceSession.create(path.join(folder, file), {
      intraOpNumThreads: Math.min(MAX_THREADS, os.availableParallelism()),
      graphOptimizationLevel: 'disabled',
      // Idle threads would otherwise spin, and take cores from the text recogniser.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    });
  const [decoder, ...stages] = await Promise.all(
    [DECODER_FILE, ...VISION_FILES].map(load),
  );
  const vocabulary = await fs.readFile(
    path.join(folder, TOKENIZER_FILE),
    'utf8',
  );
  const tokenizer = new Tokenizer(JSON.parse(vocabulary), {});

  return async (file, size) => {
    let encoded = await readTile(file);
    for (const stage of stages) {
      encoded = (await stage.run({ input: encoded })).output;
    }
    const replies = await askAboutPicture(
      startDecoder(decoder, encoded),
      tokenizer,
    );
    return {
      labels: [],
      descriptions: replies.map(reply => reply.text.trim()),
      salient: salientRegion(replies[0], size),
    };
  };
}

async function readTile(file: string): Promise<Tensor> {
  const bytes = await sharp(await fs.readFile(file))
    .resize(TILE_PX, TILE_PX, { fit: 'fill' })
    .raw()
    .toBuffer();
  return new Tensor(
    new Float32Array(bytes).map(byte => byte / HALF_BYTE_RANGE - 1),
    [1, TILE_PX, TILE_PX, 3],
  );
}
