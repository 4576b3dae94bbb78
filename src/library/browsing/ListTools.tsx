/** The line over the songs: how many there are, their order, and the filters. */
import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSignalOn } from '../../learning/queries';
import type { Routes } from '../../navigation/routes';
import { useFlags } from '../../settings/flags';
import type { Sort } from '../../storage/listing';
import { SIZE, SPACE } from '../../theme/measures';
import { usePalette } from '../../theme/palette';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/Icon';
import { Menu } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useTimeoutElapsed } from '../useTimeoutElapsed';
import { filterCount, isSearching } from './browsing';
import type { Browsing } from './browsing';
import { FilterSheet, FilterSummary } from './Filters';

/** A search that ends sooner shows no spinner, so typing causes no flicker. */
const SPINNER_DELAY_MS = 300;

type Props = { browsing: Browsing; total: number; isStale: boolean };

export function ListTools({ browsing, total, isStale }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const [filtering, setFiltering] = useState(false);
  const { filters, playlist, sort } = browsing;
  const searching = isSearching(browsing);
  const count = t('library.count', { count: total });
  useAnnouncement(searching && !isStale ? count : undefined);
  return (
    <View>
      <View style={styles.line}>
        <View style={[styles.tool, styles.count]}>
          <Text type="caps" tone="secondary">
            {count}
          </Text>
          {searching && isStale && <SearchSpinner />}
        </View>
        {playlist ? (
          <ListTool
            icon="pencil"
            name={t('playlists.edit')}
            onPress={() =>
              navigation.navigate('Playlist', { playlistId: playlist.id })
            }
          />
        ) : (
          !searching && <SortMenu sort={sort} />
        )}
        <ListTool
          icon="filter"
          name={t('library.filters.label')}
          onPress={() => setFiltering(true)}
        />
      </View>
      {filterCount(filters) > 0 && <FilterSummary filters={filters} />}
      {filtering && (
        <FilterSheet
          filters={filters}
          total={total}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}

function SearchSpinner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  return useTimeoutElapsed(SPINNER_DELAY_MS) ? (
    <ActivityIndicator
      aria-label={t('library.search.waiting')}
      color={palette.ink}
    />
  ) : null;
}

function SortMenu({ sort }: { sort: Sort }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library.sort' });
  const sorts: Sort[] = useSignalOn('listen')
    ? ['date', 'title', 'plays']
    : ['date', 'title'];
  return (
    <Menu
      look="heading"
      label={t('label')}
      options={sorts.map(value => ({ value, label: t(value) }))}
      value={sort}
      onChange={librarySort => useFlags.setState({ librarySort })}
    />
  );
}

type ToolProps = { icon: IconName; name: string; onPress(): void };

function ListTool({ icon, name, onPress }: ToolProps): ReactElement {
  return (
    <Touchable label={name} onPress={onPress} style={styles.tool}>
      <Text type="caps" style={styles.name}>
        {name}
      </Text>
      <Icon name={icon} size={SIZE.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, minHeight: SIZE.target },
});
