/** A choice among rows, each with room for a line of explanation. The chosen one is ticked. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import type { Choice } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OptionList<T extends string>({
  label,
  options,
  value,
  onChange,
}: Choice<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          accessibilityHint={option.detail}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.row}
        >
          <View style={styles.words}>
            <Text>{option.label}</Text>
            {option.detail !== undefined && (
              <Text type="note" tone="secondary">
                {option.detail}
              </Text>
            )}
          </View>
          {option.value === value && <Icon name="check" />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  words: { flex: 1 },
}));
