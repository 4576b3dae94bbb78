/** The library as a list to tick. Each tick puts a song at the playlist's end. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSystemBack } from '../../navigation/useSystemBack';
import type { Song } from '../../storage/records';
import { SIZE, SPACE } from '../../theme/measures';
import { useLargeText } from '../../theme/type';
import { Button } from '../../ui/Button';
import { usePageStyle } from '../../ui/page';
import { Screen } from '../../ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { Toggle } from '../../ui/Toggle';
import { TopBar } from '../../ui/TopBar';
import { EVERYTHING } from '../browsing/browsing';
import { SearchBar } from '../browsing/SearchBar';
import { useSongList, SONG_LIST } from '../browsing/useSongList';
import { Cover } from '../Cover';
import { particulars } from '../particulars';

type Props = { chosen: Song[]; onChange(chosen: Song[]): void; onDone(): void };

export function SongPicker({ chosen, onChange, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const largeText = useLargeText();
  const [query, setQuery] = useState('');
  const list = useSongList({ ...EVERYTHING, query, sort: 'date' });
  useSystemBack(onDone);
  return (
    <Screen
      bar={<TopBar onBack={onDone} title={t('playlists.editor.add')} />}
      footer={
        <Button
          look="filled"
          label={t('playlists.editor.done')}
          onPress={onDone}
        />
      }
    >
      <FlatList
        {...SONG_LIST}
        data={list.songs}
        onEndReached={list.loadNextPage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={page}
        ListHeaderComponent={
          <View style={styles.search}>
            <SearchBar query={query} onChange={setQuery} />
          </View>
        }
        ListFooterComponent={
          list.error ? (
            <ErrorState error={list.error} onRetry={list.retry} />
          ) : !list.request ? (
            <LoadingState label={t('common.opening')} />
          ) : list.total === 0 ? (
            <EmptyState message={t('library.none.found')} />
          ) : undefined
        }
        renderItem={({ item: song }) => {
          const others = chosen.filter(
            ({ groupId }) => groupId !== song.groupId,
          );
          return (
            <Toggle
              role="checkbox"
              picture={
                !largeText && <Cover path={song.coverPath} size={SIZE.target} />
              }
              label={song.title}
              hint={particulars(song).join(' · ')}
              value={others.length < chosen.length}
              onChange={on => onChange(on ? [...chosen, song] : others)}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: SPACE.sm } });
