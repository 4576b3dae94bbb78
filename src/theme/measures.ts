/** Distances and sizes, in density-independent points. */
import { StyleSheet } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const SIZE = {
  /** The least that a thumb is asked to hit. */
  target: 48,
  largeTarget: 64,
  icon: 24,
  smallIcon: 16,
  thumbnail: 56,
  cover: 120,
  /** A page is no wider than this, on a tablet or a phone on its side. */
  page: 640,
} as const;

export const STROKE = {
  hairline: StyleSheet.hairlineWidth,
  outline: 1,
  pen: 1.5,
  bold: 2,
} as const;

export const CORNER = 2;
