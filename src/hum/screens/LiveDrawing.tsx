/** The last few seconds of a recording, as a pen would trace them: its pitch on a stave, and its level below. */
import { Canvas, Path, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp, mean } from '../../arithmetic';
import { useSize, type Size } from '../../motion/useSize';
import { framesIn, median } from '../../music/listening/pitchTrack';
import { SPACE, STROKE } from '../../theme/measures';
import { usePalette } from '../../theme/palette';
import type { Moment } from '../liveTrack';
import { Rules } from './Rules';

const SHOWN = framesIn(5);
const FRAMES_PER_BAR = framesIn(0.07);
const STAVE_SEMITONES = 14;
/** The pen lifts for a jump of more semitones than this. */
const WIDEST_STROKE = 3;
const LEVEL_DB = { quiet: -60, loud: -10 };
/** Where things lie, as shares of the height. */
const STAVE = { top: 0.14, height: 0.48, lowest: 0.76 };
const BARS_BELOW = { middle: 0.89, reach: 0.1 };
const BARS_ON_STAVE = { middle: STAVE.top + STAVE.height / 2, reach: 0.3 };

/** A band has no one pitch, so only its level is drawn. */
type Props = { moments: Moment[]; oneVoice: boolean };

function trace(
  { moments, oneVoice }: Props,
  { width, height }: Size,
): Record<'contour' | 'bars', SkPath> {
  const first = Math.max(0, moments.length - SHOWN);
  const shown = moments.slice(first);
  const pitches = shown.map(({ pitch, levelDb }) =>
    oneVoice && levelDb > LEVEL_DB.quiet ? pitch : 0,
  );
  const usual = median(pitches.filter(Boolean));
  const centre = mean(pitches.filter(pitch => Math.abs(pitch - usual) <= 12));
  const { middle, reach } = oneVoice ? BARS_BELOW : BARS_ON_STAVE;
  const contour = Skia.PathBuilder.Make();
  const bars = Skia.PathBuilder.Make();
  pitches.forEach((pitch, index) => {
    const x = STROKE.bold + (index / SHOWN) * (width - 2 * STROKE.bold);
    if (pitch > 0) {
      const down = 0.5 + (centre - pitch) / STAVE_SEMITONES;
      const y =
        height * clamp(STAVE.top + STAVE.height * down, 0, STAVE.lowest);
      const joined = Math.abs(pitch - pitches[index - 1]) <= WIDEST_STROKE;
      contour[joined ? 'lineTo' : 'moveTo'](x, y);
    }
    if ((first + index) % FRAMES_PER_BAR === 0) {
      const { quiet, loud } = LEVEL_DB;
      const level = clamp(
        (shown[index].levelDb - quiet) / (loud - quiet),
        0,
        1,
      );
      bars
        .moveTo(x, height * (middle - reach * level))
        .lineTo(x, height * (middle + reach * level));
    }
  });
  return { contour: contour.build(), bars: bars.build() };
}

export function LiveDrawing(props: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [size, onLayout] = useSize();
  const { contour, bars } = trace(props, size);
  return (
    <View
      accessible
      tabIndex={0}
      role="img"
      aria-label={t(props.oneVoice ? 'hum.live' : 'covers.capture.live')}
      onLayout={onLayout}
      style={styles.frame}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        <Rules
          top={size.height * STAVE.top}
          height={size.height * STAVE.height}
          width={size.width}
          color={palette.rule}
        />
        <Path
          path={bars}
          color={palette.tertiary}
          style="stroke"
          strokeWidth={STROKE.pen}
          strokeCap="round"
        />
        <Path
          path={contour}
          color={palette.ink}
          style="stroke"
          strokeWidth={STROKE.bold}
          strokeCap="round"
          strokeJoin="round"
        />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 3 * SPACE.xxl, maxHeight: 8 * SPACE.xxl },
});
