/** A square button. A screen fills at most one: the one that commits. */
import type { ReactElement } from 'react';
import { CORNER, SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { useLargeText } from '../theme/type';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  /** Shown and spoken. */
  label: string;
  onPress(): void;
  look?: 'outlined' | 'filled' | 'bare';
  icon?: IconName;
  disabled?: boolean;
};

export function Button({
  label,
  onPress,
  look = 'outlined',
  icon,
  disabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const tone = disabled ? 'tertiary' : look === 'filled' ? 'paper' : 'ink';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        disabled && look !== 'bare' ? styles.disabled : styles[look],
      ]}
    >
      {icon && !largeText && (
        <Icon name={icon} tone={tone} size={SIZE.smallIcon} />
      )}
      <Text type="mono" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
  },
  outlined: { borderColor: palette.ink },
  filled: { borderColor: palette.ink, backgroundColor: palette.ink },
  bare: { borderColor: 'transparent' },
  disabled: { borderColor: palette.tertiary, borderStyle: 'dashed' },
  label: { flexShrink: 1, textAlign: 'center' },
}));
