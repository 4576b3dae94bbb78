/**
 * Copies the app's typefaces into assets/fonts, with their licences. iOS finds a face by its
 * PostScript name and Android by its file name, so each file is named after its face.
 */
import { copyFileSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

const ROOT = join(__dirname, '..');
const SPECTRAL = '@expo-google-fonts/spectral';

const COPIES = {
  'assets/fonts/CMUSerif-Roman.ttf':
    'computer-modern/fonts/cmu-serif-500-roman.ttf',
  'assets/fonts/Spectral-Regular.ttf': `${SPECTRAL}/400Regular/Spectral_400Regular.ttf`,
  'assets/fonts/Spectral-Bold.ttf': `${SPECTRAL}/700Bold/Spectral_700Bold.ttf`,
  'licenses/cmu-serif.txt': 'computer-modern/OFL.txt',
  'licenses/spectral.txt': `${SPECTRAL}/LICENSE_FONT`,
};

for (const [to, from] of Object.entries(COPIES)) {
  mkdirSync(dirname(join(ROOT, to)), { recursive: true });
  copyFileSync(join(ROOT, 'node_modules', from), join(ROOT, to));
}
