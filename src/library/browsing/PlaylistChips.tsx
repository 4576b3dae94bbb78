/** The chips above the list: all songs, favorites and each playlist, then the button that creates a playlist. */
import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Routes } from '../../navigation/routes';
import { SIZE, SPACE } from '../../theme/measures';
import { ChipGroup } from '../../ui/Chips';
import { Icon } from '../../ui/Icon';
import { usePageStyle } from '../../ui/page';
import type { Scroller } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { BUILT_IN_SHELVES, usePlaylists } from '../playlists/queries';
import { browse } from './browsing';

export const PlaylistChips = memo(function PlaylistChipRow({
  selectedId,
}: {
  selectedId: string;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'playlists' });
  const navigation = useNavigation<NavigationProp<Routes>>();
  const margin = Number(usePageStyle().paddingHorizontal);
  const scrollView = useRef<Scroller>(null);
  const { data: playlists = [] } = usePlaylists();
  return (
    <ScrollView
      ref={scrollView}
      testID="sideways"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // A newly created playlist is selected, and its chip is last.
      onContentSizeChange={() =>
        selectedId === playlists.at(-1)?.id &&
        scrollView.current?.scrollToEnd({ animated: false })
      }
      style={{ marginHorizontal: -margin }}
      contentContainerStyle={{ paddingHorizontal: margin, gap: SPACE.sm }}
    >
      <ChipGroup
        label={t('label')}
        options={[
          ...BUILT_IN_SHELVES.map(value => ({ value, label: t(value) })),
          ...playlists.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={selectedId}
        onChange={id => browse({ shelf: id })}
      />
      <Touchable
        label={t('new')}
        onPress={() => navigation.navigate('Playlist', {})}
        style={styles.addButton}
      >
        <Icon name="add" size={SIZE.smallIcon} />
        <Text>{t('new')}</Text>
      </Touchable>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
});
