/** A song's engraving for this window and this size of text. It is laid out in slices, so playback never stutters. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../arithmetic';
import { runInSlices } from '../music/work';
import { scaledType } from '../notebook/usePaper';
import type { WholeSong } from '../storage/records';
import { SIZE } from '../theme/measures';
import { usePageStyle } from '../ui/page';
import { layOutScroll, type Measures, type Scroll } from './rows';
import type { Staff } from './staff';

/** The staff grows less than its words, so that a system still fits the height of a small phone. */
const STAFF_SPACE = { least: 7, most: 10 };

export function useScroll(
  song: WholeSong,
  staff: Staff,
): UseQueryResult<Scroll> {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const whole = windowWidth - left - right;
  const width =
    Math.min(whole, SIZE.page) - 2 * Number(usePageStyle().paddingHorizontal);
  const { least, most } = STAFF_SPACE;
  const measures: Measures = {
    left: Math.floor((whole - width) / 2),
    width,
    space: clamp(Math.round(least * Math.sqrt(fontScale)), least, most),
    textSize: scaledType('body', fontScale).fontSize,
    leastBar: SIZE.target,
  };
  return useQuery({
    queryKey: ['engraving', song.id, staff, measures],
    queryFn: () => runInSlices(layOutScroll(song.score, staff, measures)),
    staleTime: 'static',
    structuralSharing: false,
  });
}
