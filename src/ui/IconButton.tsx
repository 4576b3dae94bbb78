/** A button that shows only an icon. */
import type { ReactElement } from 'react';
import { CORNER, SIZE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  look?: 'bare' | 'filled';
  /** Inks the icon in, as on a heart that is set. */
  solid?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  look = 'bare',
  solid,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const filled = look === 'filled';
  const bareTone = disabled ? 'tertiary' : 'ink';
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, filled && styles.filled]}
    >
      <Icon name={icon} tone={filled ? 'paper' : bareTone} solid={solid} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: {
    width: SIZE.largeTarget,
    height: SIZE.largeTarget,
    borderRadius: CORNER,
    backgroundColor: palette.ink,
  },
}));
