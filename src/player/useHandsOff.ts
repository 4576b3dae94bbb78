/** Whether a page may scroll itself: not while the user drags it, nor just after. */
import { useMemo } from 'react';
import type { ScrollViewProps } from 'react-native';

const HANDS_OFF_MS = 4000;

export function useHandsOff(): {
  isHandsOff(): boolean;
  dragHandlers: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>;
} {
  return useMemo(() => {
    let draggedAtMs = 0;
    return {
      isHandsOff: () => Date.now() - draggedAtMs > HANDS_OFF_MS,
      dragHandlers: {
        onScrollBeginDrag: () => (draggedAtMs = Infinity),
        onScrollEndDrag: () => (draggedAtMs = Date.now()),
      },
    };
  }, []);
}
