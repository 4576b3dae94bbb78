/** `Downloads` on react-native-fs, which streams to disk where React Native's `fetch` would hold the reply in memory. */
import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import app from '../../../app.json';
import { MANIFEST } from '../../packs/manifest';
import {
  addressOf,
  headersFor,
  STALL_MS,
  type Downloads,
  type Fetched,
} from '../downloads';
import { absolute } from './files';
import { runSystem } from './system';

const SIZE_CHECK_MS = 1000;

export const downloads: Downloads = {
  manifest: async () => (app.packLocation ? MANIFEST : null),
  isOnline: async () => (await runSystem('isOnline', {})).online,
  async fetch(piece, path, signal) {
    if (signal.aborted) {
      throw new Error('The download was stopped');
    }
    let stop = (): void => {};
    return new Promise<Fetched>((resolve, reject) => {
      const { jobId, promise } = downloadFile({
        fromUrl: addressOf(app.packLocation, piece),
        toFile: absolute(path),
        headers: headersFor(piece),
        cacheable: false,
        connectionTimeout: STALL_MS,
        readTimeout: STALL_MS,
        progressInterval: SIZE_CHECK_MS,
        progress: ({ bytesWritten }) =>
          bytesWritten > piece.sizeBytes && stop(),
        // On iOS, a broken download that the system could resume settles no promise.
        resumable: () => reject(new Error('The connection dropped')),
      });
      stop = () => stopDownload(jobId);
      signal.addEventListener('abort', stop);
      promise.then(
        reply =>
          resolve({ status: reply.statusCode, bytes: reply.bytesWritten }),
        reject,
      );
    }).finally(() => signal.removeEventListener('abort', stop));
  },
};
