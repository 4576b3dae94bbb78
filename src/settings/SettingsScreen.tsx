/** Settings: a row for each of its pages. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../navigation/routes';
import { Text } from '../ui/Text';
import { LinkRow } from './LinkRow';
import { PAGES } from './pages';
import { SettingsPage } from './SettingsPage';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings' });
  return (
    <SettingsPage title={t('title')}>
      <View>
        {PAGES.map(({ route, words }) => (
          <LinkRow
            key={route}
            type="heading"
            title={t(`${words}.title`)}
            about={t(`${words}.about`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
      <Text type="note" tone="secondary">
        {t('privacy')}
      </Text>
    </SettingsPage>
  );
}
