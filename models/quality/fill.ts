/** The contents of the Quality pack, laid out as assets/ is. */
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../desktop/folders';
import { buildBank } from '../instruments/bank';
import { copyVoices } from './voices';

const DEBIAN_SOUNDFONT = '/usr/share/sounds/sf2/MuseScore_General_Full.sf2';
const LICENCES = ['licenses/kokoro.txt', 'licenses/musescore-general.txt'];

export async function fillQualityPack(
  folder: string,
  soundFont: string = process.env.LINNET_SOUNDFONT || DEBIAN_SOUNDFONT,
): Promise<void> {
  if (!fs.existsSync(soundFont)) {
    throw new Error(
      `There is no ${soundFont}. Install Debian's musescore-general-soundfont-lossless, or set LINNET_SOUNDFONT to a copy of MuseScore General HQ.`,
    );
  }
  await buildBank(soundFont, 'lossless', path.join(folder, 'instruments'));
  copyVoices(path.join(folder, 'voices'));
  for (const licence of LICENCES) {
    fs.cpSync(path.join(ROOT, licence), path.join(folder, licence));
  }
}
