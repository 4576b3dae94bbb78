/** Loads the fonts that a PDF's text needs, and embeds their subsets. */
import * as fontkit from '@cantoo/fontkit';
import { waitForTick, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import FALLBACKS from '../../../assets/print/fallbacks.json';
import type { Language } from '../../music/score/proposal';

export const FACES = ['text', 'bold', 'display'] as const;
export type PrintFace = (typeof FACES)[number];

export type ReadAsset = (path: string) => Promise<Uint8Array>;

export type Font = { name: string; outlines: fontkit.Font; embedded: PDFFont };

export function hasGlyph({ outlines }: Font, character: string): boolean {
  return outlines.hasGlyphForCodePoint(character.codePointAt(0)!);
}

/** Fonts for `language` come first, because Chinese and Japanese draw shared code points differently. */
function findFallbackFiles(characters: string[], language: Language): string[] {
  const candidates = [
    ...FALLBACKS.filter(fallback => fallback.language === language),
    ...FALLBACKS.filter(fallback => fallback.language !== language),
  ];
  const required = new Set(
    characters.map(character =>
      candidates.find(fallback => fallback.characters.includes(character)),
    ),
  );
  return candidates
    .filter(fallback => required.has(fallback))
    .map(({ file }) => file);
}

/** Returns one font for each of `FACES`, in that order, followed by the fallbacks that `text` needs. */
export async function loadFonts(
  document: PDFDocument,
  readAsset: ReadAsset,
  text: string,
  language: Language,
): Promise<Font[]> {
  async function loadFont(file: string): Promise<Font> {
    const bytes = await readAsset(`print/${file}`);
    const outlines = fontkit.create(bytes) as fontkit.Font;
    // pdf-lib shares this instance, so the layout tables are decoded only once.
    document.registerFontkit({ create: () => outlines });
    const embedded = await document.embedFont(bytes, { subset: true });
    return { name: file.split('.')[0], outlines, embedded };
  }

  const fonts: Font[] = [];
  for (const face of FACES) {
    fonts.push(await loadFont(`${face}.ttf`));
  }
  const missingCharacters = [...new Set(text)].filter(
    character => !fonts.some(font => hasGlyph(font, character)),
  );
  for (const file of findFallbackFiles(missingCharacters, language)) {
    fonts.push(await loadFont(file));
  }
  return fonts;
}

/** Subsets one font per event-loop tick; `PDFDocument.save` would do them all in one. Call it after the last text is written. */
export async function embedFonts(fonts: Font[]): Promise<void> {
  for (const { embedded } of fonts) {
    await waitForTick();
    await embedded.embed();
  }
}
