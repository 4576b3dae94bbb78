/** The app's services on the real desktop adapters. */
import { openDatabase } from '../desktop/database';
import { openDownloads } from '../desktop/downloads';
import { openEngine } from '../desktop/engine';
import { openFiles } from '../desktop/files';
import { openImages } from '../desktop/images';
import { openTranscoder } from '../desktop/transcoder';
import { defaultVoice } from '../src/music/singer/voices';
import { startServices } from '../src/services';

export function desktopPlatform(home) {
  return {
    database: openDatabase(home),
    downloads: openDownloads(home),
    engine: openEngine(home, `${home}/packs`),
    files: openFiles(home),
    images: openImages(home),
    transcoder: openTranscoder(home),
  };
}

export function servicesAt(home, adapt = platform => platform) {
  return startServices(adapt(desktopPlatform(home)));
}

export function anOrder(changes = {}) {
  return {
    proposal: {
      title: 'Kettle Song',
      format: 'full',
      answer: '',
      styleId: 'folk',
      voiceId: defaultVoice('en', 'higher').id,
      mood: 'warm',
      language: 'en',
      key: 'G major',
      tempo: 108,
      durationSec: 24,
      passages: [
        {
          kind: 'verse',
          lines: ['The kettle sings at seven', 'The cat is on the chair'],
        },
        {
          kind: 'chorus',
          lines: [
            'Come in and close the door',
            'There is plenty here to share',
          ],
        },
      ],
      ...changes,
    },
    quality: 'light',
    seed: 7,
    source: {
      kind: 'text',
      text: 'a song about tea',
      mediaPath: null,
      ocrText: null,
    },
  };
}

/** Resolves with the job once it satisfies `wanted`. */
export function jobWhen(jobs, id, wanted) {
  return new Promise(resolve => {
    const look = () =>
      wanted(jobs.store.getState().jobs[id]) &&
      resolve(jobs.store.getState().jobs[id]);
    jobs.store.subscribe(look);
    look();
  });
}

export function jobEnded(jobs, id) {
  return jobWhen(
    jobs,
    id,
    job => job.state === 'done' || job.state === 'failed',
  );
}
