/** A line across the staff where the song is. It glides, or under reduced motion steps from note to note. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { interpolate, useReducedMotion } from 'react-native-reanimated';
import { usePlayer } from '../player/playerStore';
import { STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { rowAt, type Row, type Scroll } from './rows';

/** In staff spaces. It stands out from the staff, so that it is not taken for a bar line. */
const OVERHANG = 1.25;
const BAND = 2.4;

type Props = { scroll: Scroll; row: Row };

export function Cursor({ scroll, row }: Props): ReactElement | null {
  const styles = useStyles();
  const still = useReducedMotion();
  const x = usePlayer(({ positionSec }) => {
    if (rowAt(scroll, positionSec) !== row) {
      return undefined;
    }
    const places = row.system.stops.map(stop => stop.x);
    return still
      ? places.filter((_, at) => row.seconds[at] <= positionSec).at(-1)
      : interpolate(positionSec, row.seconds, places, 'clamp');
  });
  if (x === undefined) {
    return null;
  }

  const { left, space, staffHeight } = scroll;
  const place = {
    top: row.staffTop - OVERHANG * space,
    width: BAND * space,
    height: (staffHeight + 2 * OVERHANG) * space,
    transform: [{ translateX: left + (x - BAND / 2) * space }],
  };
  return (
    <View testID="score-cursor" style={[styles.cursor, place]}>
      <View style={styles.band} />
      <View style={styles.line} />
    </View>
  );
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
