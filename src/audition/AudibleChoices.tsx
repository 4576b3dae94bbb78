/** A choice among styles or singers: a row for each, with a button that plays a few bars of it. */
import { use, useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { describeError } from '../i18n';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles, usePalette } from '../theme/palette';
import { useLargeText } from '../theme/type';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import type { Choice, Option } from '../ui/RadioGroup';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AuditionContext } from './Auditions';
import type { Excerpt } from './excerpts';

export type AudibleOption = Option<string> & {
  about?: string;
  excerpt: Excerpt;
};

type Props = Omit<Choice<string>, 'options'> & {
  options: readonly AudibleOption[];
};

export function AudibleChoices({
  label,
  options,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Row
          key={option.value}
          option={option}
          chosen={option.value === value}
          onChoose={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

type RowProps = { option: AudibleOption; chosen: boolean; onChoose(): void };

function Row({ option, chosen, onChoose }: RowProps): ReactElement {
  const { value, label, about, excerpt } = option;
  const { t } = useTranslation('translation', { keyPrefix: 'audition' });
  const styles = useStyles();
  const palette = usePalette();
  const largeText = useLargeText();
  const { id, isReady, error, play, stop } = use(AuditionContext)!;
  const isOn = id === value && !error;
  // No sound outlasts the button that stops it.
  useEffect(() => () => stop(value), [stop, value]);
  return (
    <View style={styles.frame}>
      <View style={largeText ? styles.stack : styles.row}>
        <Touchable
          label={t(isOn ? 'stop' : 'play', { name: label })}
          aria-busy={isOn && !isReady}
          onPress={() => (isOn ? stop(value) : play(value, excerpt))}
          style={styles.button}
        >
          {isOn && !isReady ? (
            <ActivityIndicator aria-hidden color={palette.ink} />
          ) : (
            <Icon name={isOn ? 'stop' : 'play'} solid={isOn} />
          )}
        </Touchable>
        <Touchable
          role="radio"
          label={label}
          accessibilityHint={about}
          aria-checked={chosen}
          onPress={onChoose}
          style={styles.choice}
        >
          <View style={styles.words}>
            <Text>{label}</Text>
            {about && (
              <Text type="note" tone="secondary">
                {about}
              </Text>
            )}
          </View>
          {chosen && <Icon name="check" />}
        </Touchable>
      </View>
      {id === value && error && (
        <Notice kind="error" message={describeError(error)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    paddingVertical: SPACE.xs,
    borderBottomWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  row: { flexDirection: 'row' },
  // Large words need the whole width, so the button goes under them.
  stack: { flexDirection: 'column-reverse' },
  button: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: { flex: 1 },
}));
