/** Playlist: opens one, or a new one, in the editor. */
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../navigation/servicesContext';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { ErrorState, LoadingState } from '../../ui/states';
import { TopBar } from '../../ui/TopBar';
import { PlaylistEditor } from './PlaylistEditor';
import { newPlaylist } from './queries';

export function PlaylistScreen({
  navigation,
  route,
}: ScreenProps<'Playlist'>): ReactElement {
  const { t } = useTranslation();
  const { playlists } = useServices();
  // Read once for each visit, so that nothing changes under the user's edits.
  const { data, error, refetch } = useQuery({
    queryKey: ['playlistEditor', route.key],
    queryFn: async () => {
      const saved = (await playlists.list()).find(
        ({ id }) => id === route.params.playlistId,
      );
      const playlist = saved ?? newPlaylist('');
      const songs = await playlists.chosenSongs(playlist.id);
      return { opened: { ...playlist, songs }, isNew: !saved };
    },
    gcTime: 0,
  });
  return data ? (
    <PlaylistEditor {...data} onLeave={navigation.goBack} />
  ) : (
    <Screen bar={<TopBar onBack={navigation.goBack} />}>
      <ScrollBody>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState label={t('playlists.editor.opening')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
