/** The chips along the top: all songs, favorites, each playlist, and the way to a new one. */
import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Routes } from '../../navigation/routes';
import { SPACE } from '../../theme/measures';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chips';
import { usePageStyle } from '../../ui/page';
import type { Scroller } from '../../ui/ScrollBody';
import { BUILT_IN_SHELVES, usePlaylists } from '../playlists/queries';
import { browse } from './browsing';

export const Shelves = memo(function ShelvesOfHome({
  shelf,
}: {
  shelf: string;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'playlists' });
  const navigation = useNavigation<NavigationProp<Routes>>();
  const margin = Number(usePageStyle().paddingHorizontal);
  const scroller = useRef<Scroller>(null);
  const { data: playlists = [] } = usePlaylists();
  return (
    <ScrollView
      ref={scroller}
      testID="sideways"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // A playlist that has just been made is chosen, and is last.
      onContentSizeChange={() =>
        shelf === playlists.at(-1)?.id &&
        scroller.current?.scrollToEnd({ animated: false })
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
        value={shelf}
        onChange={chosen => browse({ shelf: chosen })}
      />
      <Button
        look="bare"
        icon="add"
        label={t('new')}
        onPress={() => navigation.navigate('Playlist', {})}
      />
    </ScrollView>
  );
});
