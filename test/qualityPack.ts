/** A Quality pack that needs no download: the real voices, with the built-in bank for the full-size one. */
import fs from 'node:fs';
import path from 'node:path';
import { ASSETS } from '../desktop/folders';
import { copyVoices } from '../models/quality/voices';

export function fillSmallQualityPack(folder: string): void {
  fs.cpSync(
    path.join(ASSETS, 'instruments'),
    path.join(folder, 'instruments'),
    {
      recursive: true,
    },
  );
  copyVoices(path.join(folder, 'voices'));
}
