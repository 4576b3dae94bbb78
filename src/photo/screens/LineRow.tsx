/** One line that was found: a box to tick, and its words, which turn into a field when tapped. */
import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, SIZE, SPACE, STROKE } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';
import { FACE } from '../../theme/type';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { FoundLine } from '../page/readPage';
import { retyped } from '../songPhoto';

type Props = {
  line: FoundLine;
  number: number;
  startsStanza: boolean;
  onChange(line: FoundLine): void;
};

export function LineRow({
  line,
  number,
  startsStanza,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep.words' });
  const styles = useStyles();
  const [fixing, setFixing] = useState(false);
  const { kept, doubtful } = line;
  const text = line.text.trim() ? line.text : t('emptyLine');
  const words = doubtful.map(({ start, end }) => text.slice(start, end));
  const doubt =
    kept && words.length > 0 && t('doubtful', { words: words.join('”, “') });
  const tone = kept && line.text.trim() ? 'ink' : 'secondary';
  return (
    <View style={[styles.row, startsStanza && styles.stanza]}>
      <Touchable
        role="checkbox"
        aria-checked={kept}
        label={t('tick', { text })}
        onPress={() => onChange({ ...line, kept: !kept })}
        style={styles.tick}
      >
        <View style={styles.box}>
          <Icon
            name="check"
            size={SIZE.smallIcon}
            tone={kept ? 'ink' : 'paper'}
          />
        </View>
      </Touchable>
      <View style={styles.words}>
        {fixing ? (
          <Input
            wraps
            autoFocus
            autoCorrect={false}
            type="writing"
            label={t('line', { number })}
            value={line.text}
            onChangeText={typed => onChange(retyped(line, typed))}
            onBlur={() => setFixing(false)}
          />
        ) : (
          <Touchable
            label={[t('fix', { text }), doubt].filter(Boolean).join('. ')}
            onPress={() => setFixing(true)}
            style={styles.line}
          >
            <Text type="writing" tone={tone}>
              {doubtful.map(({ start }, index) => (
                <Fragment key={index}>
                  {text.slice(doubtful[index - 1]?.end ?? 0, start)}
                  <Text type="writing" tone={tone} style={styles.doubtful}>
                    {words[index]}
                  </Text>
                </Fragment>
              ))}
              {text.slice(doubtful[doubtful.length - 1]?.end ?? 0)}
            </Text>
            {doubt && (
              <Text type="note" tone="secondary">
                {doubt}
              </Text>
            )}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  stanza: {
    marginTop: SPACE.sm,
    paddingTop: SPACE.sm,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  tick: { justifyContent: 'center', alignItems: 'flex-start' },
  box: {
    padding: SPACE.xs / 2,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
    borderColor: palette.tertiary,
  },
  words: { flex: 1 },
  line: { justifyContent: 'center', paddingVertical: SPACE.sm },
  doubtful: {
    fontFamily: FACE.bold,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
}));
