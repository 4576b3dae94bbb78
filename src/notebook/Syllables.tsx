/** A line's syllables, each under its dot. A screen reader hears the whole line instead, with its notes and their shape. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FACE } from '../theme/type';
import { Text } from '../ui/Text';
import { trimPunctuation } from '../writing/words';
import type { PlacedDot, Stave } from './engrave';
import { shapeOf, type MelodyLine } from './melodyLines';
import { heightOf } from './rows';
import type { Paper } from './usePaper';

type Props = {
  line: MelodyLine;
  staves: Stave[];
  paper: Paper;
  sung?: PlacedDot;
  /** Laid over the same area. */
  children?: ReactNode;
};

export function Syllables({
  line,
  staves,
  paper,
  sung,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('notebook.spoken.line', {
        number: line.index + 1,
        text: trimPunctuation(line.text.trim()),
        notes: t('notebook.notes', { count: line.dots.length }),
        shape: t(`notebook.shapes.${shapeOf(line.dots)}`),
      })}
      style={{ height: heightOf(staves, paper) }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children}
        {staves.flatMap(({ dots, system, width }) =>
          dots
            .filter(dot => dot.syllable)
            .map(dot => (
              <View
                key={dot.startSec}
                style={[
                  styles.place,
                  {
                    left: dot.x - width / 2,
                    top: system * paper.systemHeight + paper.lyricsTop,
                    width,
                  },
                ]}
              >
                <Text
                  type={paper.lyricsType}
                  numberOfLines={1}
                  testID={dot === sung ? 'sung-syllable' : undefined}
                  style={dot === sung && styles.sung}
                >
                  {dot.syllable}
                </Text>
              </View>
            )),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center' },
  sung: { fontFamily: FACE.bold, textDecorationLine: 'underline' },
});
