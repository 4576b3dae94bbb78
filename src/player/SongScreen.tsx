/** Song: the cover, the lyrics as they are sung, and the controls. It plays for as long as it is open. */
import { useCallback, useLayoutEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heart } from '../library/Heart';
import { useSong } from '../library/queries';
import type { ScreenProps } from '../navigation/routes';
import type { WholeSong } from '../storage/records';
import { Notice } from '../ui/Notice';
import { useCramped, usePageStyle } from '../ui/page';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { ErrorState, LoadingState } from '../ui/states';
import { TopBar } from '../ui/TopBar';
import { Lyrics } from './Lyrics';
import { lyricSheet } from './lyricSheet';
import type { SheetLine } from './lyricSheet';
import { player, usePlayer } from './playerStore';
import { SongHeader } from './SongHeader';
import { Transport } from './Transport';

export function SongScreen({
  navigation,
  route,
}: ScreenProps<'Song'>): ReactElement {
  const { t } = useTranslation();
  const { data: song, error, refetch } = useSong(route.params.songId);
  if (song) {
    return <OpenSong song={song} onBack={navigation.goBack} />;
  }
  return (
    <Screen bar={<TopBar onBack={navigation.goBack} />}>
      <ScrollBody>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState label={t('player.opening')} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function OpenSong({
  song,
  onBack,
}: {
  song: WholeSong;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const cramped = useCramped();
  const failed = usePlayer(state => state.status === 'failed');
  const { id, audioPath, durationSec, score } = song;
  const sheet = useMemo(() => lyricSheet(score), [score]);
  const play = useCallback(
    () => player.play({ id, audioPath, durationSec }),
    [id, audioPath, durationSec],
  );
  const playFrom = useCallback(
    (line: SheetLine) => {
      player.seek(line.cueSec);
      play();
    },
    [play],
  );

  useLayoutEffect(() => {
    play();
    return player.pause;
  }, [play]);

  const header = (
    <>
      <SongHeader song={song} />
      {failed && <Notice kind="error" message={t('player.failed')} />}
    </>
  );
  return (
    <Screen
      bar={<TopBar onBack={onBack} action={<Heart song={song} />} />}
      footer={<Transport song={song} sheet={sheet} />}
    >
      {!cramped && <View style={page}>{header}</View>}
      <Lyrics sheet={sheet} header={cramped && header} onPressLine={playFrom} />
    </Screen>
  );
}
