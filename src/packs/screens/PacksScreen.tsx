/** Every pack, with its size and its download or removal. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingsPage } from '../../settings/SettingsPage';
import { SPACE, STROKE } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';
import { Text } from '../../ui/Text';
import { PACK_IDS } from '../manifest';
import { PackOffer } from './PackOffer';

export function PacksScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SettingsPage title={t('packs.title')}>
      <Text>{t('packs.about')}</Text>
      {PACK_IDS.map(id => (
        <View key={id} style={styles.pack}>
          <PackOffer id={id} />
        </View>
      ))}
    </SettingsPage>
  );
}

const useStyles = themedStyles(palette => ({
  pack: {
    paddingTop: SPACE.lg,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
}));
