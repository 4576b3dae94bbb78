/** A section's lines. On a hummed tune each has its syllables against its notes, and a warning if it is too long. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/measures';
import { useLargeText } from '../../theme/type';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { StanzaFit } from './useTuneFit';

export function StanzaLines({
  text,
  fit,
}: {
  text: string;
  fit?: StanzaFit;
}): ReactElement {
  return fit ? <FittedLines fit={fit} /> : <Text type="writing">{text}</Text>;
}

/** Goes under the box that the lines are typed in. */
export function FitSummary({ fit }: { fit: StanzaFit }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  return (
    <View style={styles.summary}>
      <FittedLines brief fit={fit} />
      <Text type="note" tone="secondary">
        {t(fit.lines.length ? 'nextLineWants' : 'firstLineWants', {
          count: fit.next,
        })}
      </Text>
    </View>
  );
}

function FittedLines({
  fit,
  brief = false,
}: {
  fit: StanzaFit;
  brief?: boolean;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  const largeText = useLargeText();
  return (
    <View role="list" style={largeText ? styles.spaced : styles.lines}>
      {fit.lines.map(({ text, syllables, notes, warning }, index) => (
        <View key={index} role="listitem" style={styles.lines}>
          <View accessible style={!largeText && styles.row}>
            <Text
              type={brief ? 'note' : 'writing'}
              tone={brief ? 'secondary' : 'ink'}
              numberOfLines={brief ? 1 : undefined}
              style={!largeText && styles.words}
            >
              {text}
            </Text>
            {syllables > 0 && (
              <Text type="note" tone={warning ? 'ink' : 'secondary'}>
                {t('syllablesOf', { syllables, count: notes })}
              </Text>
            )}
          </View>
          {warning && <Notice kind="error" message={warning} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingTop: SPACE.sm },
  lines: { gap: SPACE.xs },
  spaced: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  words: { flex: 1 },
});
