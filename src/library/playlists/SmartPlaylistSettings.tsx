/** Settings' part on smart playlists: a switch for each suggested one, and the way to edit any. */
import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignalOn } from '../../learning/queries';
import type { Routes } from '../../navigation/routes';
import { MOST_PLAYED_SONGS } from '../../storage/listing';
import { SPACE } from '../../theme/measures';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { Failure } from '../Failure';
import { useLibraryChange } from '../queries';
import { usePlaylists } from './queries';
import { withdrawOffer } from './SmartOffer';
import { SUGGESTED, switchSuggested } from './suggested';
import type { Suggested } from './suggested';

export function SmartPlaylistSettings(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'playlists.smart' });
  const navigation = useNavigation<NavigationProp<Routes>>();
  const listensOn = useSignalOn('listen');
  const { data = [], error } = usePlaylists();
  const smartOnes = data.filter(({ smart }) => smart);
  const switching = useLibraryChange(
    async ({ playlists }, [suggested, on]: [Suggested, boolean]) => {
      await switchSuggested(playlists, suggested, on);
      withdrawOffer();
    },
  );
  return (
    <View style={styles.part}>
      <Text tone="secondary">{t('about')}</Text>
      {!listensOn && <Notice kind="info" message={t('listensOff')} />}
      {SUGGESTED.map(suggested => {
        const kept = smartOnes.find(({ id }) => id === suggested.id);
        const { hearted, mostPlayed } = (kept ?? suggested).rules;
        const played = hearted ? 'both' : 'mostPlayed';
        return (
          <Toggle
            key={suggested.id}
            label={kept?.name ?? t(suggested.id)}
            hint={t(`holds.${mostPlayed ? played : 'hearted'}`, {
              count: MOST_PLAYED_SONGS,
            })}
            value={kept !== undefined}
            onChange={on => switching.mutate([suggested, on])}
          />
        );
      })}
      <Failure error={switching.error ?? error} />
      {smartOnes.map(({ id, name }) => (
        <Button
          key={id}
          icon="pencil"
          label={t('editNamed', { name })}
          onPress={() => navigation.navigate('Playlist', { playlistId: id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.md } });
