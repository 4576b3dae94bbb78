/** A row of the library: a picture, a title, a line of detail, and its actions. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PressableProps } from 'react-native';
import { SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { useLargeText } from '../theme/type';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = Pick<
  PressableProps,
  'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
> & {
  picture: ReactNode;
  title: string;
  details: string[];
  onPress(): void;
  action?: ReactNode;
  /** A last line, and what a screen reader says for it. */
  children?: ReactNode;
  spokenState?: string;
};

export function Row({
  picture,
  title,
  details,
  action,
  children,
  spokenState,
  ...pressing
}: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View style={styles.row}>
      <Touchable
        {...pressing}
        label={[title, ...details, spokenState].filter(Boolean).join(', ')}
        style={[styles.main, largeText ? styles.stacked : styles.beside]}
      >
        {picture}
        <View style={styles.words}>
          <Text type="heading" numberOfLines={largeText ? 4 : 2}>
            {title}
          </Text>
          <Text type="note" tone="secondary">
            {details.join(' · ')}
          </Text>
          {children}
        </View>
      </Touchable>
      <View style={[styles.action, largeText && styles.byPicture]}>
        {action}
      </View>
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
  row: {
    flexDirection: 'row',
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  main: { flex: 1, gap: SPACE.md },
  stacked: { paddingVertical: SPACE.md },
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.thumbnail + SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  words: { flexShrink: 1 },
  // The last icon stands on the page's margin.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: (SIZE.icon - SIZE.target) / 2,
  },
  byPicture: {
    position: 'absolute',
    top: SPACE.md + (SIZE.thumbnail - SIZE.target) / 2,
    right: 0,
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
