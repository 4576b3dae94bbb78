/** The measures of the Notebook's paper, for this window and this size of text. */
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFold } from '../surfaces/useFold';
import { SPACE } from '../theme/measures';
import { TYPE, type TypeName } from '../theme/type';
import { usePageStyle } from '../ui/page';
import type { Setting } from './engrave';
import { middleFold, pagesOf } from './spread';

const PITCH_HEIGHT = SPACE.xxl;
const WAVE_HEIGHT = SPACE.xl;
const SYSTEM_GAP_EMS = 0.4;

/** A system is its melody, its lyrics and, on two pages, its waveform. Heights count from its top. */
export type Paper = Setting & {
  width: number;
  fontScale: number;
  lyricsType: TypeName;
  melodyMiddle: number;
  lyricsTop: number;
  lyricsHeight: number;
  waveHeight: number;
  systemHeight: number;
};

export function scaledType(
  name: TypeName,
  fontScale: number,
): { fontSize: number; lineHeight: number } {
  const { style, maxScale } = TYPE[name];
  const scale = Math.min(fontScale, maxScale);
  return {
    fontSize: style.fontSize! * scale,
    lineHeight: Math.ceil(style.lineHeight! * scale),
  };
}

/** A wide window is taken to fold down its middle, unless the system says where. */
export function usePaper(): Paper {
  const fold = useFold();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = windowWidth - left - right;
  const margin = Number(usePageStyle().paddingHorizontal);
  return useMemo(() => {
    const pages = pagesOf(width, margin, fold ?? middleFold(width));
    const open = pages.length > 1;
    const lyricsType = open ? 'lyrics' : 'writing';
    const { fontSize, lineHeight } = scaledType(lyricsType, fontScale);
    const lyricsTop = PITCH_HEIGHT + 2 * SPACE.sm;
    const waveHeight = open ? WAVE_HEIGHT : 0;
    return {
      width,
      pages,
      fontScale,
      lyricsType,
      fontSize,
      pitchHeight: PITCH_HEIGHT,
      melodyMiddle: lyricsTop / 2,
      lyricsTop,
      lyricsHeight: lineHeight,
      waveHeight,
      systemHeight:
        lyricsTop +
        lineHeight +
        waveHeight +
        Math.round(SYSTEM_GAP_EMS * fontSize),
    };
  }, [width, margin, fold, fontScale]);
}
