/** Where the singer is on a line: a ring round the note, and a hairline that travels across the staves. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlayer } from '../player/playerStore';
import { STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import type { PlacedDot, Stave } from './engrave';
import { DOT_RADIUS } from './Ink';
import { placeAt } from './timeline';
import type { Paper } from './usePaper';

const RING_RADIUS = 2 * DOT_RADIUS + STROKE.outline;

type Props = { stave: Stave; dot: PlacedDot; paper: Paper };

export function Cursor({ stave, dot, paper }: Props): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const x = usePlayer(state =>
    still ? dot.x : placeAt(stave, state.positionSec),
  );
  const top = stave.system * paper.systemHeight;
  const transform = [{ translateX: x }];
  const waveTop = top + paper.lyricsTop + paper.lyricsHeight;
  return (
    <>
      <View
        style={[styles.hair, { top, height: paper.lyricsTop, transform }]}
      />
      <View
        style={[
          styles.hair,
          { top: waveTop, height: paper.waveHeight, transform },
        ]}
      />
      <View
        style={[
          styles.ring,
          { left: dot.x, top: top + paper.melodyMiddle - dot.rise },
        ]}
      />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  hair: {
    position: 'absolute',
    left: -STROKE.outline / 2,
    width: STROKE.outline,
    backgroundColor: palette.ink,
  },
  ring: {
    position: 'absolute',
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    margin: -RING_RADIUS,
    borderRadius: RING_RADIUS,
    borderWidth: STROKE.pen,
    borderColor: palette.ink,
  },
}));
