/** Everything outside the app. Each entry point builds one of these, and screens never import an adapter. */
import type { Camera } from './camera';
import type { Database } from './database';
import type { Documents } from './documents';
import type { Downloads } from './downloads';
import type { Engine } from './engine';
import type { Files } from './files';
import type { Images } from './images';
import type { LanguageModel } from './languageModel';
import type { Playback } from './playback';
import type { Recognition } from './recognition';
import type { Recorder } from './recorder';
import type { Sharing } from './sharing';
import type { Surfaces } from './surfaces';
import type { Transcoder } from './transcoder';

export type Platform = {
  camera: Camera;
  database: Database;
  documents: Documents;
  downloads: Downloads;
  engine: Engine;
  files: Files;
  images: Images;
  languageModel: LanguageModel;
  recognition: Recognition;
  recorder: Recorder;
  sharing: Sharing;
  surfaces: Surfaces;
  transcoder: Transcoder;
  Playback: Playback;
};
