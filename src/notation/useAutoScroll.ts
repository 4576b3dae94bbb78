/** Scrolls the score to the cursor's system, whether playing or paused, except just after the user has scrolled. */
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSize } from '../motion/useSize';
import { usePlayer } from '../player/playerStore';
import { useHandsOff } from '../player/useHandsOff';
import { rowAt, type Row, type Scroll } from './rows';

/** The fraction of the viewport's remaining height that stays above the current system. */
const TOP_FRACTION = 0.25;

type ListProps = ScrollViewProps & { ref: RefObject<FlatList<Row> | null> };

export function useAutoScroll(scroll: Scroll): ListProps {
  const ref = useRef<FlatList<Row>>(null);
  const reducedMotion = useReducedMotion();
  const { isHandsOff, dragHandlers } = useHandsOff();
  const [{ height }, onLayout] = useSize();
  const previousHeight = useRef(0);
  const offset = usePlayer(({ positionSec }) => {
    const row = rowAt(scroll, positionSec);
    return Math.max(0, row.top - (height - row.height) * TOP_FRACTION);
  });

  useEffect(() => {
    if (height === 0) {
      return;
    }
    const isResized = previousHeight.current !== height;
    previousHeight.current = height;
    if (isResized || usePlayer.getState().scrubbing || isHandsOff()) {
      ref.current?.scrollToOffset({
        offset,
        animated: !reducedMotion && !isResized,
      });
    }
  }, [offset, height, reducedMotion, isHandsOff]);

  return { ref, onLayout, ...dragHandlers };
}
