/** Home's scrolling list, and what its rows do: play, open, and show their menu. */
import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import type { Routes } from '../navigation/routes';
import { useServices } from '../navigation/servicesContext';
import { player, usePlayer } from '../player/playerStore';
import type { ListedSong, Song } from '../storage/records';
import { SPACE } from '../theme/measures';
import { usePageStyle } from '../ui/page';
import { ErrorState, LoadingState } from '../ui/states';
import { Text } from '../ui/Text';
import { SONG_LIST } from './browsing/useSongList';
import type { SongList } from './browsing/useSongList';
import { SongMenu } from './menu/SongMenu';
import type { MenuPage } from './menu/SongMenu';
import { NoSongs } from './NoSongs';
import { SongRow } from './SongRow';
import type { RowCommand } from './SongRow';

/** The children go above the rows, and scroll with them. */
type Props = { list: SongList; children: ReactNode };

export function SongRows({ list, children }: Props): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { library } = useServices();
  const { songs, request, error } = list;
  const [menu, setMenu] = useState<{ song: Song; page: MenuPage }>();

  const { mutate: playFrom } = useMutation({
    // The player gets the whole list, of which only the first pages may have been read.
    async mutationFn(song: Song) {
      const whole =
        songs.length < list.total
          ? await library.listSongs(request?.listing).catch(() => songs)
          : songs;
      const index = whole.findIndex(({ id }) => id === song.id);
      player.playList(index < 0 ? [song] : whole, Math.max(0, index));
    },
  });
  const obey = useCallback(
    (command: RowCommand, song: Song) => {
      Keyboard.dismiss();
      if (command === 'play') {
        playFrom(song);
      } else if (command === 'open') {
        const quiet = usePlayer.getState().track?.id === song.id;
        setMenu(undefined);
        navigation.navigate('Song', { songId: song.id, quiet });
      } else {
        setMenu({ song, page: command });
      }
    },
    [navigation, playFrom],
  );

  const firstByMeaning = songs.find(({ id }) =>
    request?.byMeaning.includes(id),
  );
  const renderItem = useCallback(
    ({ item }: { item: ListedSong }) => (
      <>
        {item === firstByMeaning && (
          <Text type="caps" tone="secondary" role="heading" style={styles.part}>
            {t('library.search.byMeaning')}
          </Text>
        )}
        <SongRow song={item} onCommand={obey} />
      </>
    ),
    [firstByMeaning, obey, t],
  );

  return (
    <>
      <FlatList
        {...SONG_LIST}
        testID="songs"
        data={songs}
        renderItem={renderItem}
        onEndReached={list.loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[page, styles.fill]}
        ListHeaderComponent={<>{children}</>}
        ListFooterComponentStyle={styles.fill}
        ListFooterComponent={
          error ? (
            <ErrorState error={error} onRetry={list.retry} />
          ) : !request ? (
            <LoadingState label={t('common.opening')} />
          ) : songs.length === 0 ? (
            <NoSongs browsing={request.browsing} />
          ) : undefined
        }
      />
      {menu && (
        <SongMenu
          {...menu}
          onChoose={item => obey(item, menu.song)}
          onClose={() => setMenu(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  part: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
