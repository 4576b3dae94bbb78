/** What lies over a drawn system: its words, in the system's own text so that every script shows, the cursor, and a button on each bar. */
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { themedStyles } from '../theme/palette';
import { FACE } from '../theme/type';
import { Text } from '../ui/Text';
import { Cursor } from './Cursor';
import type { TextMark } from './engraving/marks';
import type { Row, Scroll } from './rows';
import { sayBar, saySheet } from './wording';

/** Spectral's own line and its baseline within that, in ems. */
const LINE = { height: 1.522, baseline: 1.059 };

type Props = { scroll: Scroll; row: Row; onPlayFrom(beat: number): void };

function OneRow({ scroll, row, onPlayFrom }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, space, frets } = scroll;

  // Each word is centred in more room than it needs, so that a wider system font is never cut short.
  const write = (
    { text, face, size, width, x, y }: TextMark,
    key: number,
  ): ReactElement => (
    <View
      key={key}
      style={[
        styles.word,
        {
          left: left + (x - width / 2 - size) * space,
          top: row.staffTop + (y - LINE.baseline * size) * space,
          width: 2 * (width + size) * space,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: FACE[face],
          fontSize: size * space,
          lineHeight: LINE.height * size * space,
        }}
      >
        {text}
      </Text>
    </View>
  );

  return (
    <View style={{ height: row.height }}>
      <View aria-hidden style={styles.words}>
        {row.system.marks.filter(mark => mark.kind === 'text').map(write)}
        <Cursor scroll={scroll} row={row} />
      </View>
      {row.top === 0 && (
        <View
          accessible
          role="img"
          aria-label={saySheet(scroll.sheet)}
          style={styles.words}
        />
      )}
      {row.system.bars.map(({ bar, ...edges }) => (
        <Pressable
          key={bar.beat}
          role="button"
          aria-label={sayBar(bar, frets)}
          accessibilityHint={t('notation.playFromHere')}
          onPress={() => onPlayFrom(bar.beat)}
          style={({ pressed }) => [
            styles.bar,
            {
              left: left + edges.left * space,
              width: (edges.right - edges.left) * space,
            },
            pressed && styles.pressed,
          ]}
        />
      ))}
    </View>
  );
}

export const SystemRow = memo(OneRow);

const useStyles = themedStyles(palette => ({
  words: { position: 'absolute', inset: 0, overflow: 'hidden' },
  word: { position: 'absolute', alignItems: 'center' },
  bar: { position: 'absolute', top: 0, bottom: 0 },
  pressed: { backgroundColor: palette.paper, opacity: 0.5 },
}));
