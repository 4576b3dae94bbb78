/**
 * The fonts that a PDF falls back on for what the app's own faces lack. The East Asian ones are cut
 * into small files, commonest characters first, so that a song reads only a few of them.
 */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Language } from '../../src/music/score/proposal';
import { openFace, packaged, ROOT, type Source } from './places';

const CJK = '/usr/share/fonts/opentype/noto/NotoSerifCJK-Regular.ttc';
export const DEVANAGARI = {
  file: '/usr/share/fonts/truetype/noto/NotoSerifDevanagari-Regular.ttf',
};
export const EMOJI = {
  file: packaged(
    '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  ),
};
export const JAPANESE = { file: CJK, index: 0 };
const KOREAN = { file: CJK, index: 1 };
const CHINESE = { file: CJK, index: 2 };

const CHARACTERS_PER_FILE = 1200;

/** `language` is the one whose forms of the shared characters the font has. */
type Entry = { file: string; language?: Language; characters: string };

function numbers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, at) => first + at);
}

function block(first: number, last: number): string[] {
  return numbers(first, last).map(code => String.fromCodePoint(code));
}

/** National encodings list a language's everyday characters before its rarer ones. */
function encoded(encoding: string, first: number, last: number): string[] {
  const decoder = new TextDecoder(encoding);
  const lowestTrail = encoding === 'big5' ? 0x40 : 0xa1;
  return numbers(first, last)
    .flatMap(lead =>
      numbers(lowestTrail, 0xfe).map(trail =>
        decoder.decode(Uint8Array.of(lead, trail)),
      ),
    )
    .filter(text => text.length === 1);
}

function heldBy(source: Source, wanted: string[]): string[] {
  const font = openFace(source);
  return [...new Set(wanted)].filter(character =>
    font.hasGlyphForCodePoint(character.codePointAt(0)!),
  );
}

function cut(
  source: Source,
  file: string,
  characters: string[],
  options: string[] = [],
): Entry {
  execFileSync('hb-subset', [
    source.file,
    `--face-index=${source.index ?? 0}`,
    `--text=${characters.join('')}`,
    `--output-file=${join(ROOT, 'assets/print', file)}`,
    '--no-hinting',
    ...options,
  ]);
  return { file, characters: characters.join('') };
}

function cutSmall(
  source: Source,
  language: Language,
  wanted: string[][],
): Entry[] {
  const characters = heldBy(source, wanted.flat());
  const count = Math.ceil(characters.length / CHARACTERS_PER_FILE);
  return numbers(1, count).map(nth => ({
    language,
    ...cut(
      source,
      `${language}-${nth}.otf`,
      characters.slice(
        (nth - 1) * CHARACTERS_PER_FILE,
        nth * CHARACTERS_PER_FILE,
      ),
      [
        '--layout-features=',
        '--drop-tables+=GSUB,GPOS,GDEF,BASE,VORG,vhea,vmtx',
      ],
    ),
  }));
}

export function cutPrintFonts(): Entry[] {
  const signs = [...block(0x2000, 0x33ff), ...block(0xfe10, 0xffee)];
  return [
    cut(
      DEVANAGARI,
      'hi.ttf',
      heldBy(DEVANAGARI, [...block(0x900, 0x97f), ...' \u200c\u200d◌']),
    ),
    ...cutSmall(CHINESE, 'zh', [
      encoded('gb18030', 0xa1, 0xa3),
      encoded('gb18030', 0xb0, 0xf7),
      encoded('big5', 0xa4, 0xc6),
      block(0x4e00, 0x9fff),
    ]),
    ...cutSmall(JAPANESE, 'ja', [
      encoded('euc-jp', 0xa1, 0xfc),
      [...'𠮟𠮷剝塡頰'],
      signs,
    ]),
    ...cutSmall(KOREAN, 'ko', [
      encoded('euc-kr', 0xb0, 0xc8),
      block(0xac00, 0xd7a3),
    ]),
    cut(EMOJI, 'emoji.ttf', heldBy(EMOJI, block(0x200d, 0x1faff))),
  ];
}
