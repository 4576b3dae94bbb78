/** A row that is on or off: a switch for a setting, or a box to tick in a list. On is marked by a tick. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  type?: 'body' | 'heading';
  hint?: string;
  picture?: ReactNode;
  role?: 'switch' | 'checkbox';
  value: boolean;
  onChange(value: boolean): void;
};

export function Toggle({
  label,
  type,
  hint,
  picture,
  role = 'switch',
  value,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const slides = role === 'switch';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {picture}
      <View style={styles.words}>
        <Text type={type}>{label}</Text>
        {hint !== undefined && (
          <Text type="note" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={slides && [styles.track, value ? styles.on : styles.off]}>
        <View style={[styles.box, value && styles.inked]}>
          <Icon name="check" tone="paper" size={SIZE.smallIcon} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  track: {
    padding: STROKE.bold,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
  },
  on: { paddingLeft: SPACE.lg, borderColor: palette.ink },
  off: { paddingRight: SPACE.lg, borderColor: palette.tertiary },
  box: {
    padding: STROKE.bold,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
    borderColor: palette.tertiary,
  },
  inked: { borderColor: palette.ink, backgroundColor: palette.ink },
}));
