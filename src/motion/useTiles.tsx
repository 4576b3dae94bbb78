/**
 * A drawing behind a long list. Three canvases, each as tall as the window, scroll with the list
 * and take turns to move ahead while out of sight, so a long list costs no more than a short one.
 */
import { Canvas } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { clamp, modulo } from '../arithmetic';
import type { Size } from './useSize';

const CANVASES = [0, 1, 2];

export type Drawing = Size & {
  /** What lies between two heights, drawn from `top`. A canvas has its own React tree, which the app's hooks don't reach. */
  draw(top: number, bottom: number): ReactNode;
};

type Props = { drawing: Drawing; top: number; height: number };

const Tile = memo(function OneTile({
  drawing,
  top,
  height,
}: Props): ReactElement {
  const shown = clamp(drawing.height - top, 0, height);
  return (
    <View style={[styles.tile, { top, height: shown }]}>
      <Canvas style={{ width: drawing.width, height }}>
        {drawing.draw(top, top + height)}
      </Canvas>
    </View>
  );
});

/** Returns the props that the list needs. A tile is drawn again whenever `drawing` is a new object. */
export function useTiles(
  drawing: Drawing,
): ScrollViewProps & { ListHeaderComponent: ReactElement } {
  const height = Math.ceil(useWindowDimensions().height);
  const [first, setFirst] = useState(0);
  return {
    // The tiles hang from a header of no height, which must stay attached.
    removeClippedSubviews: false,
    onScroll: ({ nativeEvent }) =>
      setFirst(
        Math.max(0, Math.round(nativeEvent.contentOffset.y / height) - 1),
      ),
    ListHeaderComponent: (
      <View aria-hidden style={styles.tiles}>
        {CANVASES.map(canvas => (
          <Tile
            key={canvas}
            drawing={drawing}
            top={height * (first + modulo(canvas - first, CANVASES.length))}
            height={height}
          />
        ))}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  tiles: { pointerEvents: 'none' },
  tile: { position: 'absolute', overflow: 'hidden' },
});
