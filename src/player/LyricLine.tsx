/** One line of lyrics. The sung word is drawn bold over its own place, so the line never reflows. */
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { FACE } from '../theme/type';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { SheetLine } from './lyricSheet';

/** The regular face's width over the bold one's. */
const BOLD_SQUEEZE = 0.95;

/** Phones give no width to an ordinary space at the end of a text. */
function keepSpaces(text: string): string {
  return text.replace(/\s+/g, '\u00A0');
}

type Props = {
  line: SheetLine;
  current: boolean;
  sungWord: number | undefined;
  onPress(line: SheetLine): void;
};

function Line({ line, current, sungWord, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = current ? 'ink' : 'tertiary';
  return (
    <Touchable
      label={line.text}
      accessibilityHint={t('player.playFromLine')}
      onPress={() => onPress(line)}
      style={styles.line}
    >
      {line.pieces.map((piece, index) => {
        const sung = index === sungWord;
        const before = piece.before.trimStart();
        const after = keepSpaces(piece.after);
        return (
          <View key={index} style={styles.piece}>
            <Text type="lyrics" tone={tone} style={sung && styles.covered}>
              {before + piece.word + after}
            </Text>
            {sung && (
              <Text aria-hidden type="lyrics" style={styles.cover}>
                {before}
                <Text testID="sung-word" type="lyrics" style={styles.sung}>
                  {piece.word}
                </Text>
                {after}
              </Text>
            )}
          </View>
        );
      })}
    </Touchable>
  );
}

export const LyricLine = memo(Line);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.sm },
  piece: { maxWidth: '100%' },
  covered: { opacity: 0 },
  cover: {
    position: 'absolute',
    left: -SPACE.md,
    right: -SPACE.md,
    textAlign: 'center',
    transform: [{ scaleX: BOLD_SQUEEZE }],
  },
  sung: { fontFamily: FACE.bold, textDecorationLine: 'underline' },
});
