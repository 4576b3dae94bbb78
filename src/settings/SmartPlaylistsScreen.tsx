import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SmartPlaylistSettings } from '../library/playlists/SmartPlaylistSettings';
import { SettingsPage } from './SettingsPage';

export function SmartPlaylistsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.smartPlaylists.title')}>
      <SmartPlaylistSettings />
    </SettingsPage>
  );
}
