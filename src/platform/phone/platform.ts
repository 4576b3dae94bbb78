/** The phone's adapters, wired together. */
import { PACKS_FOLDER } from '../../packs/folders';
import { createEngine } from '../engine';
import type { Platform } from '../platform';
import { camera } from './camera';
import { openDatabase } from './database';
import { documents } from './documents';
import { downloads } from './downloads';
import { files, HOME } from './files';
import { images } from './images';
import { languageModel } from './languageModel';
import { Playback } from './Playback';
import { recognition } from './recognition';
import { recorder } from './recorder';
import { sharing } from './sharing';
import NativeEngine from './specs/NativeEngine';
import { surfaces } from './surfaces';
import { runSystem } from './system';
import { transcoder } from './transcoder';

export function openPhone(): Platform {
  return {
    camera,
    database: openDatabase(),
    documents,
    downloads,
    engine: createEngine(NativeEngine, async () => ({
      home: HOME,
      packs: `${HOME}/${PACKS_FOLDER}`,
      assets: (await runSystem('findAssets', {})).path,
    })),
    files,
    images,
    languageModel,
    recognition,
    recorder,
    sharing,
    surfaces,
    transcoder,
    Playback,
  };
}
