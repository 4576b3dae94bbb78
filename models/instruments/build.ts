/**
 * Builds assets/instruments from MuseScore General Lite.
 *
 *     npx tsx models/instruments/build.ts /usr/share/sounds/sf3/MuseScore_General_Lite.sf3
 */
import path from 'node:path';
import { ASSETS } from '../../desktop/folders';
import { buildBank } from './bank';

if (process.argv.length !== 3) {
  console.error('Usage: tsx models/instruments/build.ts SOUNDFONT');
  process.exit(2);
}
buildBank(process.argv[2], 'compact', path.join(ASSETS, 'instruments'));
