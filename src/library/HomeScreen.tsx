/** Home: the library, under whatever is still being written or made. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../navigation/routes';
import { MiniPlayer } from '../player/MiniPlayer';
import { SIZE, SPACE } from '../theme/measures';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useKeyboardOpen } from '../ui/useKeyboardOpen';
import {
  browse,
  EVERYTHING,
  isNarrowed,
  isSearching,
  useBrowsing,
} from './browsing/browsing';
import { ListTools } from './browsing/ListTools';
import { PlaylistChips } from './browsing/PlaylistChips';
import { SearchBar } from './browsing/SearchBar';
import { useSongList } from './browsing/useSongList';
import { CreateButton } from './CreateButton';
import { SmartOffer } from './playlists/SmartOffer';
import { SongRows } from './SongRows';
import { DraftRow, JobRows } from './Unfinished';

/** Smart playlists are offered to a library of this many songs. */
const OFFER_FROM_SONGS = 3;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const typing = useKeyboardOpen();
  const browsing = useBrowsing();
  const list = useSongList(browsing);
  const { total, isStale, request } = list;
  const narrowed =
    isNarrowed(browsing) || (request && isNarrowed(request.browsing));
  const openCreate = (): void => {
    // A search or filter left standing would hide the new song.
    browse(EVERYTHING);
    navigation.navigate('Create');
  };
  return (
    <Screen footer={!typing && <CreateButton onOpen={openCreate} />}>
      <SongRows list={list}>
        <View style={styles.masthead}>
          <Text type="masthead" role="heading">
            {t('common.appName')}
          </Text>
          <IconButton
            icon="gear"
            label={t('library.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        {(total > 0 || narrowed) && (
          <View style={styles.controls}>
            <SearchBar
              query={browsing.query}
              onChange={query => browse({ query })}
            />
            <PlaylistChips selectedId={browsing.shelf} />
            <ListTools browsing={browsing} total={total} isStale={isStale} />
          </View>
        )}
        {total >= OFFER_FROM_SONGS && !narrowed && <SmartOffer />}
        {!isSearching(browsing) && (
          <>
            <DraftRow onOpen={openCreate} />
            <JobRows
              onOpen={jobId => navigation.navigate('Generating', { jobId })}
            />
          </>
        )}
      </SongRows>
      {!typing && <MiniPlayer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: (SIZE.icon - SIZE.target) / 2,
    paddingVertical: SPACE.md,
  },
  controls: { gap: SPACE.sm },
});
