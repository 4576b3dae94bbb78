/** The song's waveform, inked in as far as it has played. It is dragged, tapped or adjusted to move through the song. */
import { Canvas, Path, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { memo } from 'react';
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
import { themedStyles, usePalette } from '../theme/palette';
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

/** Memoized, so playback never redraws the canvas. */
const Bars = memo(function WaveformBars({
  levels,
  width,
}: {
  levels: number[];
  width: number;
}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Canvas style={styles.canvas}>
      <Path
        path={drawBars(levels, width)}
        color={palette.ink}
        style="stroke"
        strokeWidth={STROKE.pen}
      />
    </Canvas>
  );
});

/** A line at the playback position, followed by an overlay that dims the unplayed bars. */
function Cursor({
  durationSec,
  width,
}: {
  durationSec: number;
  width: number;
}): ReactElement {
  const styles = useStyles();
  const translateX = usePlayer(state =>
    Math.round((state.positionSec / durationSec) * (width - STROKE.bold)),
  );
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.cursor,
        { transform: [{ translateX }] },
      ]}
    >
      <View style={styles.overlay} />
    </View>
  );
}

export function Waveform({
  levels,
  durationSec,
}: {
  levels: number[];
  durationSec: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ width }, onLayout] = useSize();
  const second = usePlayer(state => Math.floor(state.positionSec));

  const getSeconds = ({ x }: { x: number }): number =>
    (x / width) * durationSec;
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      minDistance: SPACE.xs,
      onUpdate: event => player.scrub(getSeconds(event)),
      onDeactivate: event => player.seek(getSeconds(event)),
    }),
    useTapGesture({
      runOnJS: true,
      onActivate: event => player.seek(getSeconds(event)),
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
        style={styles.frame}
      >
        <Bars levels={levels} width={width} />
        <Cursor durationSec={durationSec} width={width} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { overflow: 'hidden' },
  canvas: { height: HEIGHT },
  cursor: {
    borderLeftWidth: STROKE.bold,
    borderColor: palette.ink,
    pointerEvents: 'none',
  },
  overlay: { flex: 1, backgroundColor: palette.paper, opacity: 0.55 },
}));
