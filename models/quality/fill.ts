/** Writes the contents of the Quality pack: the lossless instrument bank and its licence. */
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../desktop/folders';
import { buildBank } from '../instruments/bank';

const DEBIAN_SOUNDFONT_PATH =
  '/usr/share/sounds/sf2/MuseScore_General_Full.sf2';
const LICENCE_PATH = 'licenses/musescore-general.txt';

export async function fillQualityPack(outputDirectory: string): Promise<void> {
  const soundFontPath = process.env.LINNET_SOUNDFONT || DEBIAN_SOUNDFONT_PATH;
  if (!fs.existsSync(soundFontPath)) {
    throw new Error(
      `SoundFont not found: ${soundFontPath}. Install Debian's musescore-general-soundfont-lossless, or set LINNET_SOUNDFONT to the path of MuseScore General HQ.`,
    );
  }
  await buildBank(
    soundFontPath,
    'lossless',
    path.join(outputDirectory, 'instruments'),
  );
  fs.cpSync(
    path.join(ROOT, LICENCE_PATH),
    path.join(outputDirectory, LICENCE_PATH),
  );
}
