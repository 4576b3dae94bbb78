/** A song's page: the cover, the lyrics as they are sung, and the controls. */
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Heart } from '../library/Heart';
import type { WholeSong } from '../storage/records';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useCramped, usePageStyle } from '../ui/page';
import { Screen } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { Lyrics } from './Lyrics';
import { lyricSheet } from './lyricSheet';
import type { SheetLine } from './lyricSheet';
import { player, usePlayer } from './playerStore';
import { SongHeader } from './SongHeader';
import { Transport } from './Transport';

type Props = {
  song: WholeSong;
  onBack(): void;
  onNotebook(): void;
  onVersion(songId: string): void;
};

export function SongPage({
  song,
  onBack,
  onNotebook,
  onVersion,
}: Props): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const cramped = useCramped();
  const failed = usePlayer(state => state.status === 'failed');
  const sheet = useMemo(() => lyricSheet(song.score), [song.score]);
  const playFrom = useCallback(
    (line: SheetLine) => {
      player.seek(line.cueSec);
      player.play(song);
    },
    [song],
  );

  const actions = (
    <View style={styles.actions}>
      <Button
        look="bare"
        icon="notebook"
        label={t('notebook.title')}
        onPress={onNotebook}
      />
      <Heart song={song} />
    </View>
  );
  const header = (
    <>
      <SongHeader song={song} onVersion={onVersion} />
      {failed && <Notice kind="error" message={t('player.failed')} />}
    </>
  );
  return (
    <Screen
      bar={<TopBar onBack={onBack} action={actions} />}
      footer={<Transport song={song} sheet={sheet} />}
    >
      {!cramped && <View style={page}>{header}</View>}
      <Lyrics sheet={sheet} header={cramped && header} onPressLine={playFrom} />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
