/** Two or three choices side by side, or stacked under large text. A bar marks the chosen one. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { FACE, useLargeText } from '../theme/type';
import type { Choice } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: Choice<T>): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={!largeText && styles.row}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              tone={chosen ? 'ink' : 'secondary'}
              style={[!largeText && styles.centred, chosen && styles.bold]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderBottomWidth: STROKE.bold,
    borderColor: palette.rule,
  },
  chosen: { borderColor: palette.ink },
  centred: { textAlign: 'center' },
  bold: { fontFamily: FACE.bold },
}));
