/** A Quality pack fixture that needs no SoundFont: the built-in bank replaces the lossless one. */
import fs from 'node:fs';
import path from 'node:path';
import { ASSETS } from '../desktop/folders';

export function fillSmallQualityPack(outputDirectory: string): void {
  fs.cpSync(
    path.join(ASSETS, 'instruments'),
    path.join(outputDirectory, 'instruments'),
    { recursive: true },
  );
}
