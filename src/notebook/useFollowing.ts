/** Keeps the system that is being sung in sight, except just after the user has scrolled. */
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSize } from '../motion/useSize';
import { usePlayer } from '../player/playerStore';
import { useHandsOff } from '../player/useHandsOff';
import type { Row } from './rows';
import type { Paper } from './usePaper';

/** The share of the spare height that stays above the line. */
const READING_HEIGHT = 0.25;

function offsetFor(
  rows: Row[],
  paper: Paper,
  height: number,
  seconds: number,
): number {
  const row = rows.filter(({ line }) => line.cueSec <= seconds).at(-1);
  if (!row) {
    return 0;
  }
  if (row.height <= height) {
    return row.top - (height - row.height) * READING_HEIGHT;
  }
  const stave = row.staves
    .filter(({ dots }) => dots[0].startSec <= seconds)
    .at(-1);
  const systemTop =
    row.top +
    row.headingHeight +
    row.actionsHeight +
    (stave?.system ?? 0) * paper.systemHeight;
  return systemTop - (height - paper.systemHeight) * READING_HEIGHT;
}

/** Returns the props that the list needs. */
export function useFollowing(
  rows: Row[],
  paper: Paper,
): ScrollViewProps & { ref: RefObject<FlatList<Row> | null> } {
  const ref = useRef<FlatList<Row>>(null);
  const still = useReducedMotion();
  const { isHandsOff, dragHandlers } = useHandsOff();
  const [{ height }, onLayout] = useSize();
  const settledAt = useRef(0);
  const offset = usePlayer(({ positionSec }) =>
    Math.max(0, offsetFor(rows, paper, height, positionSec)),
  );

  useEffect(() => {
    if (height === 0) {
      return;
    }
    const opening = settledAt.current !== height;
    settledAt.current = height;
    // A line that is played alone stays under the finger that chose it.
    const { status, stopSec } = usePlayer.getState();
    const singing = status === 'playing' && stopSec === null;
    if (opening || (singing && isHandsOff())) {
      ref.current?.scrollToOffset({ offset, animated: !still && !opening });
    }
  }, [offset, height, still, isHandsOff]);

  return { ref, onLayout, ...dragHandlers };
}
