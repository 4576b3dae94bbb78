/** The bar over a screen: back, a small heading, and room for one action. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../theme/measures';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  onBack(): void;
  title?: string;
  /** What a screen reader says in place of the title. */
  spokenTitle?: string;
  action?: ReactNode;
};

export function TopBar({
  onBack,
  title,
  spokenTitle,
  action,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="back" label={t('common.back')} onPress={onBack} />
      {title !== undefined && (
        <Text
          type="caps"
          tone="secondary"
          role="heading"
          aria-label={spokenTitle}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.page,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: SIZE.target },
});
