/**
 * The type scale. Every size follows the system's text setting. As in the platforms' own scales,
 * large sizes grow less than body text, so that a word still fits across a small phone.
 */
import { Platform, useWindowDimensions } from 'react-native';
import type { TextStyle } from 'react-native';

/** From this text scale up, rows become columns and drawings give way. */
const LARGE_TEXT_SCALE = 1.5;

export const FACE = {
  display: 'CMUSerif-Roman',
  text: 'Spectral-Regular',
  bold: 'Spectral-Bold',
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

type Setting = { style: TextStyle; maxScale: number };

function set(
  fontFamily: string,
  [fontSize, lineHeight]: [number, number],
  maxScale: number,
  more?: TextStyle,
): Setting {
  return { style: { fontFamily, fontSize, lineHeight, ...more }, maxScale };
}

export const TYPE = {
  masthead: set(FACE.display, [40, 48], 1.5),
  title: set(FACE.display, [26, 32], 2),
  heading: set(FACE.display, [20, 26], 2.5),
  lyrics: set(FACE.text, [22, 32], 2.4),
  writing: set(FACE.text, [18, 27], 2.8),
  body: set(FACE.text, [15, 22], 3.6),
  note: set(FACE.text, [13, 18], 3.6),
  caps: set(FACE.mono, [11, 16], 2.5, {
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  }),
  mono: set(FACE.mono, [14, 20], 2.2),
} as const;

export type TypeName = keyof typeof TYPE;

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
