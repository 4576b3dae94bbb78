/** The phone's adapters, wired together. */
import { createEngine } from '../engine';
import type { Platform } from '../platform';
import { camera } from './camera';
import { openDatabase } from './database';
import { documents } from './documents';
import { files, HOME } from './files';
import { images } from './images';
import { languageModel } from './languageModel';
import { Playback } from './Playback';
import { recognition } from './recognition';
import { recorder } from './recorder';
import { sharing } from './sharing';
import NativeEngine from './specs/NativeEngine';
import { runSystem } from './system';
import { transcoder } from './transcoder';

export function openPhone(): Platform {
  return {
    camera,
    database: openDatabase(),
    documents,
    engine: createEngine(NativeEngine, async () => ({
      home: HOME,
      assets: (await runSystem('findAssets', {})).path,
    })),
    files,
    images,
    languageModel,
    recognition,
    recorder,
    sharing,
    transcoder,
    Playback,
  };
}
