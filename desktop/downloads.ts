/** `Downloads` on a desktop. */
import fs from 'node:fs/promises';
import os from 'node:os';
import app from '../app.json';
import { MANIFEST, type Manifest } from '../src/packs/manifest';
import {
  addressOf,
  headersFor,
  STALL_MS,
  type Downloads,
} from '../src/platform/downloads';
import { resolveInside } from './files';

const ON_THIS_MACHINE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|\/|$)/;

function hasNetwork(): boolean {
  return Object.values(os.networkInterfaces()).some(addresses =>
    addresses?.some(({ internal }) => !internal),
  );
}

export function openDownloads(
  home: string,
  location: string = process.env.LINNET_PACK_LOCATION || app.packLocation,
  manifest: Manifest = MANIFEST,
): Downloads {
  return {
    manifest: async () => (location ? manifest : null),
    isOnline: async () => ON_THIS_MACHINE.test(location) || hasNetwork(),
    async fetch(piece, path, signal) {
      signal.throwIfAborted();
      const file = await fs.open(resolveInside(home, path), 'w');
      const connection = new AbortController();
      const hangUp = (): void => connection.abort();
      let stall = setTimeout(hangUp, STALL_MS);
      signal.addEventListener('abort', hangUp);
      try {
        const { ok, status, body } = await fetch(addressOf(location, piece), {
          headers: headersFor(piece),
          signal: connection.signal,
        });
        let bytes = 0;
        for await (const chunk of (ok && body) || []) {
          clearTimeout(stall);
          stall = setTimeout(hangUp, STALL_MS);
          bytes += chunk.length;
          if (bytes > piece.sizeBytes) {
            break;
          }
          await file.appendFile(chunk);
        }
        return { status, bytes };
      } finally {
        clearTimeout(stall);
        signal.removeEventListener('abort', hangUp);
        hangUp();
        await file.close();
      }
    },
  };
}
