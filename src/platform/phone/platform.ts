/** The phone's adapters, wired together. */
import { createEngine } from '../engine';
import type { Platform } from '../platform';
import { camera } from './camera';
import { openDatabase } from './database';
import { files, HOME } from './files';
import { images } from './images';
import { languageModel } from './languageModel';
import { Playback } from './Playback';
import { recognition } from './recognition';
import { recorder } from './recorder';
import NativeEngine from './specs/NativeEngine';
import { runSystem } from './system';

export function openPhone(): Platform {
  return {
    camera,
    database: openDatabase(),
    engine: createEngine(NativeEngine, async () => ({
      home: HOME,
      assets: (await runSystem('findAssets', {})).path,
    })),
    files,
    images,
    languageModel,
    recognition,
    recorder,
    Playback,
  };
}
