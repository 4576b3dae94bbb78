/** The space that Linnet takes, by what it is for, and the space that is left. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sum } from '../../arithmetic';
import { sizeInWords } from '../../storage/space';
import { SPACE, STROKE } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';
import { useLargeText } from '../../theme/type';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { USES, type Survey } from '../survey';

export function Usage({
  survey: { usedBytes, freeBytes },
}: {
  survey: Survey;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'storage' });
  const styles = useStyles();
  const largeText = useLargeText();
  const totals = [
    [t('used'), sum(Object.values(usedBytes))],
    [t('free'), freeBytes],
  ] as const;
  return (
    <>
      <SideBySide>
        {totals.map(([name, bytes]) => (
          <View key={name} accessible>
            <Text type="caps" tone="secondary">
              {name}
            </Text>
            <Text type="title">{sizeInWords(bytes)}</Text>
          </View>
        ))}
      </SideBySide>
      <View role="list" style={styles.list}>
        {USES.map(use => (
          <View
            key={use}
            accessible
            role="listitem"
            style={[styles.use, !largeText && styles.row]}
          >
            <Text style={styles.name}>{t(`uses.${use}`)}</Text>
            <Text type="mono" tone="secondary">
              {sizeInWords(usedBytes[use])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  list: { borderTopWidth: STROKE.hairline, borderColor: palette.rule },
  use: {
    paddingVertical: SPACE.sm,
    borderBottomWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  name: { flexShrink: 1 },
}));
