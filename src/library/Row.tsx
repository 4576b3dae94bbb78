/** A row of the library: a picture, a title, a line of detail and one action. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { useLargeText } from '../theme/type';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  picture: ReactNode;
  title: string;
  details: string[];
  onPress(): void;
  action?: ReactNode;
};

export function Row({
  picture,
  title,
  details,
  onPress,
  action,
}: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View style={styles.row}>
      <Touchable
        label={[title, ...details].join(', ')}
        onPress={onPress}
        style={[styles.main, !largeText && styles.beside]}
      >
        {picture}
        <View style={styles.words}>
          <Text type="heading" numberOfLines={largeText ? 4 : 2}>
            {title}
          </Text>
          <Text type="note" tone="secondary">
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** Stands where the cover will be, on a song that is not finished. */
export function BlankCover({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <Icon name={icon} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { borderTopWidth: STROKE.hairline, borderColor: palette.rule },
  main: { gap: SPACE.md, paddingVertical: SPACE.md },
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: SIZE.target,
  },
  words: { flexShrink: 1 },
  // Level with the picture, and with its icon on the page's margin.
  action: {
    position: 'absolute',
    top: SPACE.md + (SIZE.thumbnail - SIZE.target) / 2,
    right: (SIZE.icon - SIZE.target) / 2,
  },
  blank: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: STROKE.outline,
    borderStyle: 'dashed',
    borderColor: palette.tertiary,
  },
}));
