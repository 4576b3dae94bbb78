/** A tune on staves: a dot for each note, a stroke for as long as it is held, and a cursor while it plays. */
import { Canvas, Path, Rect, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { useSize } from '../../motion/useSize';
import type { Tune } from '../../music/score/tune';
import { SPACE, STROKE } from '../../theme/measures';
import { usePalette } from '../../theme/palette';
import { Rules } from './Rules';
import { beatsOf, spokenNotes } from './summary';

const MOST_BEATS_IN_A_ROW = 20;
const STAVE_HEIGHT = SPACE.xxl + SPACE.lg;
const MARGIN = SPACE.md;
const ROW_HEIGHT = STAVE_HEIGHT + 2 * MARGIN;
const NARROWEST_SEMITONES = 9;
const DOT_RADIUS = 3.5;

function draw({ notes }: Tune, beatsInRow: number, beatWidth: number): SkPath {
  const pitches = notes.map(({ pitchMidi }) => pitchMidi);
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  const range = Math.max(NARROWEST_SEMITONES, high - low);
  const ink = Skia.PathBuilder.Make();
  for (const { beat, beats, pitchMidi } of notes) {
    const down = 0.5 + ((low + high) / 2 - pitchMidi) / range;
    for (let held = beat; held < beat + beats; held++) {
      const x = ((held % beatsInRow) + 0.5) * beatWidth;
      const y =
        Math.floor(held / beatsInRow) * ROW_HEIGHT +
        MARGIN +
        down * STAVE_HEIGHT;
      if (held === beat) {
        ink.addCircle(x, y, DOT_RADIUS);
      } else {
        ink.addRect({
          x: x - beatWidth,
          y: y - STROKE.pen / 2,
          width: beatWidth,
          height: STROKE.pen,
        });
      }
    }
  }
  return ink.build();
}

type Props = { tune: Tune; cursorSec?: SharedValue<number> };

export function TuneDrawing({ tune, cursorSec }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width }, onLayout] = useSize();
  const { tempo } = tune;
  const rows = Math.ceil(beatsOf(tune) / MOST_BEATS_IN_A_ROW);
  const beatsInRow = Math.ceil(beatsOf(tune) / rows);
  const beatWidth = width / beatsInRow;
  const notes = useMemo(
    () => draw(tune, beatsInRow, beatWidth),
    [tune, beatsInRow, beatWidth],
  );
  const cursor = useDerivedValue(() => {
    const beat = ((cursorSec?.value ?? 0) * tempo) / 60;
    return {
      x: (beat % beatsInRow) * beatWidth,
      y: Math.floor(beat / beatsInRow) * ROW_HEIGHT + MARGIN / 2,
      width: cursorSec ? STROKE.outline : 0,
      height: STAVE_HEIGHT + MARGIN,
    };
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('hum.found.drawing', { notes: spokenNotes(tune) })}
      onLayout={onLayout}
      style={{ height: rows * ROW_HEIGHT }}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        {Array.from({ length: rows }, (_, row) => (
          <Rules
            key={row}
            top={row * ROW_HEIGHT + MARGIN}
            height={STAVE_HEIGHT}
            width={width}
            color={palette.rule}
          />
        ))}
        <Path path={notes} color={palette.ink} />
        <Rect rect={cursor} color={palette.ink} />
      </Canvas>
    </View>
  );
}
