/** The page of lyrics. It follows the singer, except just after the user has scrolled it. */
import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { useSize } from '../motion/useSize';
import { SPACE } from '../theme/measures';
import { usePageStyle } from '../ui/page';
import type { Scroller } from '../ui/ScrollBody';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { LyricLine } from './LyricLine';
import { lineAt, shareSung, wordAt } from './lyricSheet';
import type { SheetLine } from './lyricSheet';
import { usePlayer } from './playerStore';
import { useHandsOff } from './useHandsOff';

/** The share of the page's spare height that stays above the current line. */
const READING_HEIGHT = 0.35;

type Props = {
  sheet: SheetLine[];
  /** Scrolls away above the first line. */
  header?: ReactNode;
  onPressLine(line: SheetLine): void;
};

export function Lyrics({ sheet, header, onPressLine }: Props): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const still = useReducedMotion();
  const current = usePlayer(state => lineAt(sheet, state.positionSec));
  const sung = usePlayer(useShallow(state => wordAt(sheet, state.positionSec)));
  const [{ height }, onLayout] = useSize();
  const scroller = useRef<Scroller>(null);
  const places = useRef<{ y: number; height: number }[]>([]);
  const { isHandsOff, dragHandlers } = useHandsOff();
  const followedTo = useRef(0);

  // A line that is taller than the page, as under the largest text, slides up as it is sung.
  const through = usePlayer(state => shareSung(sheet, state.positionSec));

  useEffect(() => {
    if (isHandsOff()) {
      const place = places.current[current] ?? { y: 0, height: 0 };
      const spare = height - place.height;
      const y = Math.max(
        0,
        place.y - spare * (spare < 0 ? through : READING_HEIGHT),
      );
      if (y !== followedTo.current) {
        followedTo.current = y;
        scroller.current?.scrollTo({ y, animated: !still });
      }
    }
  }, [current, through, height, still, isHandsOff]);

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label={t('player.lyrics')}
      onLayout={onLayout}
      {...dragHandlers}
      contentContainerStyle={[page, styles.page]}
    >
      {header}
      {sheet.length === 0 && <EmptyState message={t('player.instrumental')} />}
      {sheet.map((line, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) =>
            (places.current[index] = nativeEvent.layout)
          }
        >
          {line.opens && (
            <Text type="caps" tone="secondary" style={styles.section}>
              {t(`common.sections.${line.opens}`)}
            </Text>
          )}
          <LyricLine
            line={line}
            current={index === current}
            sungWord={sung?.line === index ? sung.word : undefined}
            onPress={onPressLine}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: SPACE.xxl },
  section: { paddingTop: SPACE.lg },
});
