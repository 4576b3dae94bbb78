/** A ruled row that does one thing when it is tapped. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { useLargeText } from '../theme/type';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  name: string;
  /** What it does or, if it is disabled, why it can't. */
  about: string;
  disabled?: boolean;
  onPress(): void;
};

export function OptionRow({
  name,
  about,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Touchable
      label={`${name}. ${about}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text type="heading" tone={disabled ? 'tertiary' : 'ink'}>
          {name}
        </Text>
        <Text tone="secondary">{about}</Text>
      </View>
      {!disabled && !largeText && <Icon name="forward" size={SIZE.smallIcon} />}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  words: { flex: 1, gap: SPACE.xs },
}));
