/** The bar over the Notebook's screens. It spans both pages, and its title stops short of the fold. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { Paper } from './usePaper';

type Props = {
  paper: Paper;
  title: string;
  onBack(): void;
  children: ReactNode;
};

export function Bar({ paper, title, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.bar]}>
      <View
        style={[styles.row, styles.title, { maxWidth: paper.pages[0].width }]}
      >
        <IconButton icon="back" label={t('common.back')} onPress={onBack} />
        <Text
          type="caps"
          tone="secondary"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderBottomWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  title: { flexShrink: 1 },
}));
