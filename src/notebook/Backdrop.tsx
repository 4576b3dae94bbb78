/**
 * The staves behind the Notebook's lines. Three canvases, each as tall as the window, scroll with
 * the list and take turns to move ahead while out of sight, so a long song costs no more than a short one.
 */
import { Canvas } from '@shopify/react-native-skia';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { modulo } from '../arithmetic';
import { usePalette } from '../theme/palette';
import { Ink, type Sound } from './Ink';
import type { Row } from './rows';
import type { Paper } from './usePaper';

const CANVASES = [0, 1, 2];

type Props = {
  rows: Row[];
  paper: Paper;
  sound: Sound;
  tileHeight: number;
  /** Counted from the top of the list. */
  tile: number;
};

function Drawing({
  rows,
  paper,
  sound,
  tileHeight,
  tile,
}: Props): ReactElement {
  const palette = usePalette();
  const top = tile * tileHeight;
  const last = rows[rows.length - 1];
  const shown = Math.max(0, Math.min(tileHeight, last.top + last.height - top));
  return (
    <View style={[styles.tile, { top, height: shown }]}>
      <Canvas style={{ width: paper.width, height: tileHeight }}>
        {rows
          .filter(
            row => row.top < top + tileHeight && row.top + row.height > top,
          )
          .map(row => (
            <Ink
              key={row.line.index}
              staves={row.staves}
              top={row.top + row.headingHeight + row.actionsHeight - top}
              paper={paper}
              palette={palette}
              sound={sound}
            />
          ))}
      </Canvas>
    </View>
  );
}

const Tile = memo(Drawing);

/** `tile` is the one in the middle of the window. */
export function Backdrop({ tile, ...rest }: Props): ReactElement {
  const first = Math.max(0, tile - 1);
  return (
    <View aria-hidden style={styles.backdrop}>
      {CANVASES.map(canvas => (
        <Tile
          key={canvas}
          tile={first + modulo(canvas - first, CANVASES.length)}
          {...rest}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
  tile: { position: 'absolute', overflow: 'hidden' },
});
