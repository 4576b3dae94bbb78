/** The Song screen's ways to a new version. */
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes } from '../navigation/routes';
import type { Song } from '../storage/records';
import { Tool } from '../ui/Tool';

export function VersionButtons({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes>>();
  return (
    <>
      <Tool
        icon="again"
        label={t('versions.title')}
        onPress={() => navigation.navigate('NewVersion', { songId: song.id })}
      />
      <Tool
        icon="settings"
        label={t('versions.workshop.title')}
        onPress={() => navigation.navigate('Workshop', { songId: song.id })}
      />
    </>
  );
}
