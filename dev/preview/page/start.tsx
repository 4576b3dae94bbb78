/** The preview's entry point: the app, on adapters that run in the preview's process. */
import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import type { Files } from '../../../src/platform/files';
import type { Images } from '../../../src/platform/images';
import { Playback } from '../../../src/platform/phone/Playback';
import type { Platform } from '../../../src/platform/platform';
import { FILES_ROUTE } from '../protocol';
import { camera } from './camera';
import { documents } from './documents';
import { recorder } from './recorder';
import { call, remote } from './remote';
import { sharing } from './sharing';
import { surfaces } from './surfaces';

const platform: Platform = {
  camera,
  database: remote('database'),
  documents,
  downloads: remote('downloads'),
  engine: remote('engine'),
  files: remote<Files>('files', { uri: path => `${FILES_ROUTE}/${path}` }),
  images: remote<Images>('images', {
    async keep(uri, ...rest) {
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      return call('images', 'keep', [bytes, ...rest]);
    },
  }),
  languageModel: remote('languageModel'),
  recognition: remote('recognition'),
  recorder,
  sharing,
  surfaces,
  transcoder: remote('transcoder'),
  Playback,
};

createRoot(document.getElementById('app')!).render(<App platform={platform} />);
