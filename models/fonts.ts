/**
 * Builds everything that comes from a typeface, with the licences: the app's faces, the Score's
 * signs and letter widths, and the fonts of a PDF. It needs Debian's fonts-noto-cjk,
 * fonts-noto-core and libharfbuzz-bin.
 *
 * iOS finds a face by its PostScript name and Android by its file name, so each of the app's is
 * named after its face.
 */
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { musicGlyphs } from './fonts/musicGlyphs';
import { openFace, packaged, ROOT, save, type Source } from './fonts/places';
import { cutPrintFonts, DEVANAGARI, EMOJI, JAPANESE } from './fonts/printFonts';

const SPECTRAL = '@expo-google-fonts/spectral';
const DISPLAY = 'computer-modern/fonts/cmu-serif-500-roman.ttf';
const TEXT = `${SPECTRAL}/400Regular/Spectral_400Regular.ttf`;
const BOLD = `${SPECTRAL}/700Bold/Spectral_700Bold.ttf`;

const COPIES = {
  'assets/fonts/CMUSerif-Roman.ttf': DISPLAY,
  'assets/fonts/Spectral-Regular.ttf': TEXT,
  'assets/fonts/Spectral-Bold.ttf': BOLD,
  'assets/print/display.ttf': DISPLAY,
  'assets/print/text.ttf': TEXT,
  'assets/print/bold.ttf': BOLD,
  'licenses/bravura.txt': '@vexflow-fonts/bravura/LICENSE.txt',
  'licenses/cmu-serif.txt': 'computer-modern/OFL.txt',
  'licenses/spectral.txt': `${SPECTRAL}/LICENSE_FONT`,
};

const LATIN = /[ -\u017f\u2010-\u2026]/;

/** Each character's advance, in ems. */
function widthsOf(source: Source, wanted: RegExp): Record<string, number> {
  const font = openFace(source);
  return Object.fromEntries(
    font.characterSet
      .filter(code => wanted.test(String.fromCodePoint(code)))
      .map(code => [
        String.fromCodePoint(code),
        font.glyphForCodePoint(code)!.advanceWidth / font.unitsPerEm,
      ]),
  );
}

function notoLicence(): string {
  const owners = [JAPANESE, DEVANAGARI, EMOJI]
    .map(openFace)
    .map(font => `${font.familyName}: ${font.copyright}`);
  return readFileSync(
    packaged('@expo-google-fonts/noto-emoji/LICENSE_FONT'),
    'utf8',
  ).replace(/^.*/, owners.join('\n'));
}

rmSync(join(ROOT, 'assets/print'), { recursive: true, force: true });
for (const [to, from] of Object.entries(COPIES)) {
  save(to, readFileSync(packaged(from)));
}
save('licenses/noto.txt', notoLicence());
save('assets/print/fallbacks.json', JSON.stringify(cutPrintFonts()));
save('assets/notation/glyphs.json', JSON.stringify(musicGlyphs()));
save(
  'assets/notation/widths.json',
  JSON.stringify({
    text: {
      ...widthsOf({ file: packaged(TEXT) }, LATIN),
      ...widthsOf(DEVANAGARI, /[\u0900-\u097f]/),
    },
    bold: widthsOf({ file: packaged(BOLD) }, LATIN),
  }),
);
