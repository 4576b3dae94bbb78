/** A row that leads to another page. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { useLargeText } from '../theme/type';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  title: string;
  about: string;
  type: 'heading' | 'body';
  onPress(): void;
};

export function LinkRow({ title, about, type, onPress }: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Touchable
      label={title}
      accessibilityHint={about}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text type={type}>{title}</Text>
        <Text type="note" tone="secondary">
          {about}
        </Text>
      </View>
      {!largeText && (
        <Icon name="forward" tone="secondary" size={SIZE.smallIcon} />
      )}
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
  words: { flex: 1 },
}));
