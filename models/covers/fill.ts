/** The covers pack's contents: the melody network that train.py wrote, and the licences of what it learnt from. */
import fs from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../../desktop/folders';

const LICENCES = ['kokoro.txt', 'musescore-general.txt'];

export async function fillCoversPack(folder: string): Promise<void> {
  await fs.cp(path.join(ROOT, 'models/covers/pack'), folder, {
    recursive: true,
  });
  for (const name of LICENCES) {
    await fs.copyFile(
      path.join(ROOT, 'licenses', name),
      path.join(folder, name),
    );
  }
}
