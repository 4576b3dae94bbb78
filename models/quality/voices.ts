/** The Quality pack's voices. models/voice/grow.py trains the larger ones. */
import fs from 'node:fs';
import path from 'node:path';
import { ASSETS, ROOT } from '../../desktop/folders';

const LARGER = path.join(ROOT, 'models', 'voice', 'larger');
const BUILT_IN = path.join(ASSETS, 'voices');

/** A singer with no larger network gets a copy of the built-in one. */
export function copyVoices(folder: string): void {
  for (const name of fs.readdirSync(BUILT_IN)) {
    const from = fs.existsSync(path.join(LARGER, name)) ? LARGER : BUILT_IN;
    fs.cpSync(path.join(from, name), path.join(folder, name));
  }
}
