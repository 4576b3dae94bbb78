/** What Home shows in place of songs: why there are none, and what to do about it. */
import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignalOn } from '../learning/queries';
import { LineDrawing } from '../motion/LineDrawing';
import type { Routes } from '../navigation/routes';
import type { Playlist } from '../storage/records';
import { Button } from '../ui/Button';
import { useCramped } from '../ui/page';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import {
  browse,
  EVERYTHING,
  filterCount,
  isSearching,
} from './browsing/browsing';
import type { Browsing } from './browsing/browsing';
import { useOpenJobs } from './queries';

export function NoSongs({ browsing }: { browsing: Browsing }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library.none' });
  const { shelf, query, filters, playlist } = browsing;
  const filtered = filterCount(filters) > 0;
  if (isSearching(browsing)) {
    return filtered || shelf !== 'all' ? (
      <Nothing title={t('found')} hint={t('foundHere')}>
        <Button
          label={t('searchAll')}
          onPress={() => browse({ ...EVERYTHING, query })}
        />
      </Nothing>
    ) : (
      <Nothing title={t('found')} hint={t('foundHint')} />
    );
  }
  if (filtered) {
    return (
      <Nothing title={t('filtered')} hint={t('filteredHint')}>
        <Button label={t('showAll')} onPress={() => browse(EVERYTHING)} />
      </Nothing>
    );
  }
  if (playlist) {
    return <EmptyPlaylist playlist={playlist} />;
  }
  return shelf === 'favorites' ? (
    <Nothing title={t('favorites')} hint={t('heartHint')} />
  ) : (
    <Welcome />
  );
}

function EmptyPlaylist({ playlist }: { playlist: Playlist }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library.none' });
  const navigation = useNavigation<NavigationProp<Routes>>();
  const listensOn = useSignalOn('listen');
  const { id, smart, rules } = playlist;
  if (!smart) {
    return (
      <Nothing title={t('playlist')} hint={t('playlistHint')}>
        <Button
          label={t('choose')}
          onPress={() => navigation.navigate('Playlist', { playlistId: id })}
        />
      </Nothing>
    );
  }
  const played = rules.hearted ? 'heartAndPlayHint' : 'playHint';
  const listens = listensOn ? played : 'listensOff';
  return (
    <Nothing
      title={t('playlist')}
      hint={t(rules.mostPlayed ? listens : 'heartHint')}
    />
  );
}

function Welcome(): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'library' });
  const cramped = useCramped();
  const oneIsComing = useOpenJobs().length > 0;
  return oneIsComing ? null : (
    <Nothing
      drawing={!cramped && <LineDrawing name="linnet" />}
      title={t('empty')}
      hint={t('welcome')}
    />
  );
}

type Props = {
  drawing?: ReactNode;
  title: string;
  hint: string;
  children?: ReactNode;
};

function Nothing({ drawing, title, hint, children }: Props): ReactElement {
  return (
    <EmptyState drawing={drawing} message={title}>
      <Text tone="secondary" style={styles.centred}>
        {hint}
      </Text>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
