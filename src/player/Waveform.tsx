/** The song's waveform, inked in as far as it has played. It is dragged, tapped or adjusted to move through the song. */
import { Canvas, Group, Path, Rect, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { mean } from '../arithmetic';
import { useSize } from '../motion/useSize';
import { SIZE, SPACE, STROKE } from '../theme/measures';
import { usePalette } from '../theme/palette';
import { clockTime } from '../ui/figures';
import { player, usePlayer } from './playerStore';

const HEIGHT = SIZE.target;
const BAR_PITCH = 4;
const STEP_SEC = 5;

/** What a screen reader's swipes and a keyboard's arrows do. */
const STEPS: Record<string, number | undefined> = {
  increment: STEP_SEC,
  decrement: -STEP_SEC,
  ArrowRight: STEP_SEC,
  ArrowLeft: -STEP_SEC,
};

function step(command: string): void {
  const seconds = STEPS[command];
  if (seconds) {
    player.seek(usePlayer.getState().positionSec + seconds);
  }
}

function drawBars(levels: number[], width: number): SkPath {
  const count = Math.floor(width / BAR_PITCH);
  const means = Array.from({ length: count }, (_, bar) =>
    mean(
      levels.slice(
        Math.floor((bar * levels.length) / count),
        Math.ceil(((bar + 1) * levels.length) / count),
      ),
    ),
  );
  const scale = (HEIGHT / 2 - SPACE.xs) / (Math.max(...means) || 1);
  const bars = Skia.PathBuilder.Make();
  means.forEach((level, bar) => {
    const reach = Math.max(STROKE.outline, level * scale);
    const x = ((bar + 0.5) * width) / count;
    bars.moveTo(x, HEIGHT / 2 - reach).lineTo(x, HEIGHT / 2 + reach);
  });
  return bars.build();
}

export function Waveform({
  levels,
  durationSec,
}: {
  levels: number[];
  durationSec: number;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width }, onLayout] = useSize();
  const bars = useMemo(() => drawBars(levels, width), [levels, width]);
  const second = usePlayer(state => Math.floor(state.positionSec));
  const cursor = usePlayer(state =>
    Math.round((state.positionSec / durationSec) * (width - STROKE.pen)),
  );

  const secondsAt = ({ x }: { x: number }): number => (x / width) * durationSec;
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      minDistance: SPACE.xs,
      onUpdate: event => player.scrub(secondsAt(event)),
      onDeactivate: event => player.seek(secondsAt(event)),
    }),
    useTapGesture({
      runOnJS: true,
      onActivate: event => player.seek(secondsAt(event)),
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={second}
        aria-valuetext={t('player.positionValue', {
          position: clockTime(second),
          duration: clockTime(durationSec),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName)
        }
        onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
        onLayout={onLayout}
      >
        <Canvas style={styles.canvas}>
          <Path
            path={bars}
            color={palette.tertiary}
            style="stroke"
            strokeWidth={STROKE.outline}
          />
          <Group clip={{ x: 0, y: 0, width: cursor, height: HEIGHT }}>
            <Path
              path={bars}
              color={palette.ink}
              style="stroke"
              strokeWidth={STROKE.bold}
            />
          </Group>
          <Rect
            x={cursor}
            y={0}
            width={STROKE.pen}
            height={HEIGHT}
            color={palette.ink}
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { height: HEIGHT } });
