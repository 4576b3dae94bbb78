/** One of the drawings. It writes itself when it appears, and bends into the next when `name` changes. */
import { Canvas, Path, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { STROKE } from '../theme/measures';
import { usePalette } from '../theme/palette';
import { DRAWINGS, GRID } from './drawings';
import type { DrawingName } from './drawings';
import { FadeIn } from './FadeIn';
import { TRANSITION } from './timing';
import { useSize } from './useSize';

/** Every drawing is cut into this many equal steps, so that any two can be blended. */
const STEPS = 900;

function trace(name: DrawingName, width: number): SkPath {
  const scale = width / GRID.width;
  const path = Skia.Path.MakeFromSVGString(DRAWINGS[name]);
  const contour =
    path && Skia.ContourMeasureIter(path, false, 4 * scale).next();
  if (!contour) {
    throw new Error(`The drawing "${name}" is not a line.`);
  }
  const length = contour.length();
  const points = Array.from({ length: STEPS + 1 }, (_, step) => {
    const [{ x, y }] = contour.getPosTan((length * step) / STEPS);
    return { x: x * scale, y: y * scale };
  });
  return Skia.Path.Polygon(points, false);
}

export function LineDrawing({ name }: { name: DrawingName }): ReactElement {
  const [{ width }, onLayout] = useSize();
  const still = useReducedMotion();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      {width > 0 && (
        <FadeIn key={still ? name : undefined} style={styles.fill}>
          <Line name={name} width={width} />
        </FadeIn>
      )}
    </View>
  );
}

function Line({
  name,
  width,
}: {
  name: DrawingName;
  width: number;
}): ReactElement {
  const { ink } = usePalette();
  const target = useMemo(() => trace(name, width), [name, width]);
  const ends = useSharedValue({ from: target, to: target });
  const blend = useSharedValue(1);
  const written = useSharedValue(0);
  const path = useDerivedValue(
    () =>
      ends.value.to.interpolate(ends.value.from, blend.value) ?? ends.value.to,
  );

  useEffect(() => {
    written.value = withTiming(1, TRANSITION);
  }, [written]);
  useEffect(() => {
    ends.value = { from: path.value, to: target };
    blend.value = 0;
    blend.value = withTiming(1, TRANSITION);
  }, [blend, ends, path, target]);

  return (
    <Canvas style={styles.fill}>
      <Path
        path={path}
        end={written}
        color={ink}
        style="stroke"
        strokeWidth={STROKE.pen}
        strokeJoin="round"
      />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: GRID.width / GRID.height },
  fill: { flex: 1 },
});
