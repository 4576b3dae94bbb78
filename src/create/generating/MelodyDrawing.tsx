/** Blank staves, on which the song's own melody is written from left to right as the job advances. */
import { Canvas, Group, Path, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { useEased } from '../../motion/useEased';
import { useSize } from '../../motion/useSize';
import type { Score } from '../../music/score/score';
import { SPACE, STROKE } from '../../theme/measures';
import { usePalette } from '../../theme/palette';
import type { Palette } from '../../theme/palette';
import { setMelody } from './staves';
import type { Stave } from './staves';

const MOST_STAVES = 5;
const RULES = 5;
const STAVE_HEIGHT = SPACE.xxl;
const ROW_HEIGHT = STAVE_HEIGHT + SPACE.xl;
const DOT_RADIUS = 2.25;

function draw(
  stave: Stave,
  top: number,
  width: number,
): Record<'rules' | 'strokes' | 'dots', SkPath> {
  const rules = Skia.PathBuilder.Make();
  const strokes = Skia.PathBuilder.Make();
  const dots = Skia.PathBuilder.Make();
  for (let rule = 0; rule < RULES; rule++) {
    const y = top + (rule * STAVE_HEIGHT) / (RULES - 1);
    rules.moveTo(0, y).lineTo(width, y);
  }
  for (const phrase of stave) {
    const points = phrase.map(({ x, y }) => ({
      x: x * width,
      y: top + y * STAVE_HEIGHT,
    }));
    strokes.addPoly(points, false);
    points.forEach(({ x, y }) => dots.addCircle(x, y, DOT_RADIUS));
  }
  return { rules: rules.build(), strokes: strokes.build(), dots: dots.build() };
}

export function MelodyDrawing({
  score,
  progress,
}: {
  score?: Score;
  progress: number;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width, height }, onLayout] = useSize();
  const count = Math.min(MOST_STAVES, Math.floor(height / ROW_HEIGHT));
  const staves = useMemo(
    () => (score ? setMelody(score, count) : []),
    [score, count],
  );
  const written = useEased(progress * staves.length);
  return (
    <View
      accessible
      role="img"
      aria-label={t('create.generating.melody')}
      onLayout={onLayout}
      style={styles.frame}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        {Array.from({ length: count }, (_, index) => (
          <StaveRow
            key={index}
            index={index}
            stave={staves[index]}
            top={((index + 0.5) * height) / count - STAVE_HEIGHT / 2}
            width={width}
            written={written}
            palette={palette}
          />
        ))}
      </Canvas>
    </View>
  );
}

type RowProps = {
  index: number;
  stave: Stave | undefined;
  top: number;
  width: number;
  /** How many staves are written, in all. */
  written: SharedValue<number>;
  palette: Palette;
};

function StaveRow({
  index,
  stave,
  top,
  width,
  written,
  palette,
}: RowProps): ReactElement {
  const paths = useMemo(
    () => draw(stave ?? [], top, width),
    [stave, top, width],
  );
  const clip = useDerivedValue(() => ({
    x: 0,
    y: top - SPACE.sm,
    width: Math.max(0, written.value - index) * width,
    height: ROW_HEIGHT,
  }));
  return (
    <>
      <Path
        path={paths.rules}
        color={palette.rule}
        style="stroke"
        strokeWidth={STROKE.outline}
      />
      <Group clip={clip} color={palette.ink}>
        <Path
          path={paths.strokes}
          style="stroke"
          strokeWidth={STROKE.outline}
          strokeJoin="round"
        />
        <Path path={paths.dots} />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: ROW_HEIGHT + SPACE.sm },
});
