/** The column that content sits in: centred, with margins that narrow on a small phone. */
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ViewStyle } from 'react-native';
import { SIZE, SPACE } from '../theme/measures';
import { useLargeText } from '../theme/type';

const SMALL_PHONE_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 600;

/** True when the window is short or the text large, so that nothing but content can be given room. */
export function useCramped(): boolean {
  const { height } = useWindowDimensions();
  return useLargeText() || height < SHORT_WINDOW_HEIGHT;
}

export function usePageStyle(): ViewStyle {
  return useWindowDimensions().width < SMALL_PHONE_WIDTH
    ? styles.narrow
    : styles.usual;
}

const COLUMN = {
  width: '100%',
  maxWidth: SIZE.page,
  alignSelf: 'center',
} as const;

const styles = StyleSheet.create({
  usual: { ...COLUMN, paddingHorizontal: SPACE.lg },
  narrow: { ...COLUMN, paddingHorizontal: SPACE.md },
});
