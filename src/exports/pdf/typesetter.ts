/**
 * Text in any of the ten languages, for a PDF. Each character takes the first font that has it, and
 * only those fonts are read. pdf-lib would drop fontkit's placing of marks, so glyphs are placed here.
 */
import * as fontkit from '@cantoo/fontkit';
import {
  beginText,
  endMarkedContent,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import type { PDFDocument, PDFFont, PDFPage } from '@cantoo/pdf-lib';
import type { Language } from '../../music/score/proposal';
import { runsOf } from '../../notation/engraving/scribe';

const FACES = ['text', 'bold', 'display'] as const;
export type PrintFace = (typeof FACES)[number];

export type ReadAsset = (path: string) => Promise<Uint8Array>;

/** It stands for a character that no font has. */
const UNKNOWN = '?';
/** Joiners and variation selectors: they have no ink, and matter only to the character before. */
const MODIFIER = /[\u200c\u200d\ufe00-\ufe0f\u{e0000}-\u{e01ef}]/u;

type Fallback = { file: string; language?: Language; characters: string };
type Font = { name: string; outlines: fontkit.Font; embedded: PDFFont };
/** Places are in ems, from the start of the text. */
type Shaped = {
  width: number;
  glyphs: { font: Font; code: string; x: number; y: number }[];
};

export type Typesetter = {
  /** In ems. */
  measure(text: string, face: PrintFace): number;
  write(
    page: PDFPage,
    text: string,
    at: { x: number; y: number; size: number; face: PrintFace },
  ): void;
};

const has = ({ outlines }: Font, character: string): boolean =>
  outlines.hasGlyphForCodePoint(character.codePointAt(0)!);

async function openFonts(
  document: PDFDocument,
  readAsset: ReadAsset,
  { text, language }: { text: string; language: Language },
): Promise<Font[]> {
  document.registerFontkit(fontkit);
  const fonts: Font[] = [];
  async function open(file: string): Promise<void> {
    const bytes = await readAsset(`print/${file}`);
    fonts.push({
      name: file.split('.')[0],
      outlines: fontkit.create(bytes) as fontkit.Font,
      embedded: await document.embedFont(bytes, { subset: true }),
    });
  }

  for (const face of FACES) {
    await open(`${face}.ttf`);
  }
  const lacking = [...new Set(text)].filter(
    character => !fonts.some(font => has(font, character)),
  );
  if (lacking.length > 0) {
    const all: Fallback[] = (
      await import('../../../assets/print/fallbacks.json')
    ).default as Fallback[];
    const preferred = [
      ...all.filter(each => each.language === language),
      ...all,
    ];
    const files = lacking.flatMap(
      character =>
        preferred.find(({ characters }) => characters.includes(character))
          ?.file ?? [],
    );
    for (const { file } of new Set(preferred)) {
      if (files.includes(file)) {
        await open(file);
      }
    }
  }
  return fonts;
}

function shape(text: string, fonts: Font[]): Shaped {
  const letters: { font: Font; character: string }[] = [];
  for (const character of text) {
    const last = letters.at(-1)?.font;
    const choices = MODIFIER.test(character)
      ? fonts.filter(font => font === last)
      : fonts;
    const font = choices.find(each => has(each, character));
    if (font) {
      letters.push({ font, character });
    } else if (!MODIFIER.test(character)) {
      letters.push({ font: fonts[0], character: UNKNOWN });
    }
  }

  const shaped: Shaped = { width: 0, glyphs: [] };
  for (const run of runsOf(letters, ({ font }) => font)) {
    const [{ font }] = run;
    const characters = run.map(({ character }) => character).join('');
    const codes = font.embedded
      .encodeText(characters)
      .asString()
      .match(/.{4}/g)!;
    const { unitsPerEm } = font.outlines;
    font.outlines
      .layout(characters)
      .positions!.forEach(({ xAdvance, xOffset, yOffset }, at) => {
        const x = shaped.width + xOffset / unitsPerEm;
        shaped.glyphs.push({
          font,
          code: codes[at],
          x,
          y: yOffset / unitsPerEm,
        });
        shaped.width += xAdvance / unitsPerEm;
      });
  }
  return shaped;
}

/** Shaping reorders and merges letters, so a reader that copies the text is told what it says. */
function beginActualText(text: string): PDFOperator {
  return PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
    PDFName.of('Span'),
    `<</ActualText ${PDFHexString.fromText(text)}>>`,
  ]);
}

const rounded = (points: number): number => Math.round(points * 100) / 100;

/** `wanted.text` holds every character of the user's that will be written. */
export async function openTypesetter(
  document: PDFDocument,
  readAsset: ReadAsset,
  wanted: { text: string; language: Language },
): Promise<Typesetter> {
  const fonts = await openFonts(document, readAsset, wanted);
  const known = new Map<string, Shaped>();
  function shaped(text: string, face: PrintFace): Shaped {
    const key = `${face} ${text}`;
    if (!known.has(key)) {
      known.set(key, shape(text, [fonts[FACES.indexOf(face)], ...fonts]));
    }
    return known.get(key)!;
  }

  return {
    measure: (text, face) => shaped(text, face).width,
    write(page, text, { x, y, size, face }) {
      const steps = shaped(text, face).glyphs.flatMap((glyph, at, glyphs) => {
        const last = glyphs[at - 1] ?? { x: -x / size, y: -y / size };
        const shown = [
          moveText(
            rounded((glyph.x - last.x) * size),
            rounded((glyph.y - last.y) * size),
          ),
          showText(PDFHexString.of(glyph.code)),
        ];
        if (glyph.font === last.font) {
          return shown;
        }
        const { name, embedded } = glyph.font;
        page.node.setFontDictionary(PDFName.of(name), embedded.ref);
        return [setFontAndSize(name, size), ...shown];
      });
      page.pushOperators(
        beginText(),
        beginActualText(text),
        ...steps,
        endMarkedContent(),
        endText(),
      );
    },
  };
}
