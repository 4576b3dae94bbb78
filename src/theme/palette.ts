/** Ink on paper, following the system's light or dark setting. */
import { StyleSheet, useColorScheme } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

const LIGHT = {
  paper: '#FFFFFF',
  ink: '#000000',
  secondary: '#666666',
  tertiary: '#767676',
  rule: '#E6E6E6',
  scrim: '#00000066',
};

export type Palette = typeof LIGHT;

/** Marks that are drawn over a photo, which is the same in light and dark. */
export const ON_PHOTO = LIGHT;

const DARK: Palette = {
  paper: '#000000',
  ink: '#FFFFFF',
  secondary: '#999999',
  tertiary: '#808080',
  rule: '#1F1F1F',
  scrim: '#000000B3',
};

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themedStyles<
  T extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(build: (palette: Palette) => T): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles(): T {
    return useIsDark() ? dark : light;
  };
}
