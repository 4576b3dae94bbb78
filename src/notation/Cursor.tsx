/** The playback cursor on one system. It moves continuously, or from note to note under reduced motion. */
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { usePlayer } from '../player/playerStore';
import { STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import type { Row, Scroll } from './rows';

/** In staff spaces. The overhang distinguishes the cursor from a bar line. */
const OVERHANG = 1.25;
const WIDTH = 2.4;

type Props = { scroll: Scroll; row: Row };

/** In staff spaces. */
function getCursorX(
  { system, seconds }: Row,
  positionSec: number,
  snapsToNotes: boolean,
): number {
  const stopXs = system.stops.map(({ x }) => x);
  if (!snapsToNotes) {
    return interpolate(positionSec, seconds, stopXs, 'clamp');
  }
  return (
    stopXs.filter((_, index) => seconds[index] <= positionSec).at(-1) ??
    stopXs[0]
  );
}

/** Its position is a shared value, so a frame of playback causes no React render. */
function CursorLine({ scroll, row }: Props): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const { left, space, staffHeight } = scroll;
  const x = useSharedValue(
    getCursorX(row, usePlayer.getState().positionSec, reducedMotion),
  );
  useEffect(
    () =>
      usePlayer.subscribe(({ positionSec }) =>
        x.set(getCursorX(row, positionSec, reducedMotion)),
      ),
    [x, row, reducedMotion],
  );
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: left + (x.get() - WIDTH / 2) * space }],
  }));
  const bounds = {
    top: row.staffTop - OVERHANG * space,
    width: WIDTH * space,
    height: (staffHeight + 2 * OVERHANG) * space,
  };
  return (
    <Animated.View
      testID="score-cursor"
      style={[styles.cursor, bounds, translation]}
    >
      <View style={styles.band} />
      <View style={styles.line} />
    </Animated.View>
  );
}

export function Cursor({ scroll, row }: Props): ReactElement | null {
  const startSec = row.seconds[0];
  const endSec = row === scroll.rows.at(-1) ? Infinity : row.seconds.at(-1)!;
  const isCurrentRow = usePlayer(
    ({ positionSec }) => positionSec >= startSec && positionSec < endSec,
  );
  return isCurrentRow ? <CursorLine scroll={scroll} row={row} /> : null;
}

const useStyles = themedStyles(palette => ({
  cursor: { position: 'absolute', alignItems: 'center' },
  band: {
    position: 'absolute',
    inset: 0,
    backgroundColor: palette.tertiary,
    opacity: 0.25,
  },
  line: { flex: 1, width: STROKE.pen, backgroundColor: palette.ink },
}));
