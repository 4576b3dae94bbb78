/** Keeps what is being sung in sight in a list, except just after the user has scrolled. */
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSize } from '../motion/useSize';
import { usePlayer } from './playerStore';
import { useHandsOff } from './useHandsOff';

/** The share of the spare height that stays above what is being sung. */
const READING_HEIGHT = 0.25;

/** The stretch of a list, `height` tall, that should be in sight at a moment of the song. */
export type Focus = (
  seconds: number,
  height: number,
) => { top: number; height: number } | undefined;

/** Returns the props that the list needs. */
export function useFollowedList<Row>(
  focusAt: Focus,
): ScrollViewProps & { ref: RefObject<FlatList<Row> | null> } {
  const ref = useRef<FlatList<Row>>(null);
  const still = useReducedMotion();
  const { isHandsOff, dragHandlers } = useHandsOff();
  const [{ height }, onLayout] = useSize();
  const settledAt = useRef(0);
  const offset = usePlayer(({ positionSec }) => {
    const focus = focusAt(positionSec, height) ?? { top: 0, height };
    return Math.max(0, focus.top - (height - focus.height) * READING_HEIGHT);
  });

  useEffect(() => {
    if (height === 0) {
      return;
    }
    const opening = settledAt.current !== height;
    settledAt.current = height;
    // A line that is played alone stays under the finger that chose it.
    const { status, stopSec, scrubbing } = usePlayer.getState();
    const singing = status === 'playing' && stopSec === null;
    if (opening || scrubbing || (singing && isHandsOff())) {
      ref.current?.scrollToOffset({ offset, animated: !still && !opening });
    }
  }, [offset, height, still, isHandsOff]);

  return { ref, onLayout, ...dragHandlers };
}
