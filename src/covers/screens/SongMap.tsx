/** A whole song's melody in small, with a frame around the chosen part. What is sung is drawn heavier than what is played. */
import { Canvas, Group, Path, Rect, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { clamp, median } from '../../arithmetic';
import { useSize } from '../../motion/useSize';
import type { Frames } from '../../music/listening/pitchTrack';
import { SLOT } from '../../music/listening/stretches';
import { SIZE, SPACE, STROKE } from '../../theme/measures';
import { usePalette } from '../../theme/palette';
import type { Melody } from '../readMelody';

const HEIGHT = SIZE.largeTarget;
const SEMITONES = 20;

function drawMelody(
  { track: { pitches }, leads }: Melody,
  width: number,
): SkPath {
  const heights = leads.map((_, slot) => pitches[(slot + 0.5) * SLOT]);
  const middle = median(heights.filter(Boolean));
  const ink = Skia.PathBuilder.Make();
  heights.forEach((pitch, slot) => {
    if (pitch) {
      const down = clamp(0.5 + (middle - pitch) / SEMITONES, 0, 1);
      ink.addRect({
        x: (slot * width) / leads.length,
        y: SPACE.sm + down * (HEIGHT - 2 * SPACE.sm),
        width: Math.max(STROKE.outline, width / leads.length),
        height: leads[slot] === 'voice' ? STROKE.bold : STROKE.outline,
      });
    }
  });
  return ink.build();
}

type Props = {
  melody: Melody;
  chosen: Frames;
  label: string;
  onTap(frame: number): void;
};

export function SongMap({ melody, chosen, label, onTap }: Props): ReactElement {
  const palette = usePalette();
  const [{ width }, onLayout] = useSize();
  const notes = useMemo(() => drawMelody(melody, width), [melody, width]);
  const frameWidth = (width - STROKE.outline) / melody.track.pitches.length;
  const frame = {
    x: STROKE.outline / 2 + chosen.from * frameWidth,
    y: STROKE.outline / 2,
    width: (chosen.to - chosen.from) * frameWidth,
    height: HEIGHT - STROKE.outline,
  };
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => onTap(x / frameWidth),
  });
  return (
    <GestureDetector gesture={tap}>
      <View accessible role="img" aria-label={label} onLayout={onLayout}>
        <Canvas style={styles.canvas}>
          <Path path={notes} color={palette.tertiary} />
          <Group clip={frame}>
            <Path path={notes} color={palette.ink} />
          </Group>
          <Rect
            rect={frame}
            color={palette.ink}
            style="stroke"
            strokeWidth={STROKE.outline}
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { height: HEIGHT } });
