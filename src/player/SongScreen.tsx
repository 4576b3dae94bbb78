/** Song: its page, or the same song as the Notebook. It plays for as long as it is open. */
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffectEvent, useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { useSong } from '../library/queries';
import type { ScreenProps } from '../navigation/routes';
import { melodyLines } from '../notebook/melodyLines';
import { Notebook } from '../notebook/Notebook';
import type { WholeSong } from '../storage/records';
import { Opening } from './Opening';
import { player } from './playerStore';
import { SongPage } from './SongPage';
import { useTurning } from './useTurning';

function begin(song: WholeSong, line: number | undefined): void {
  const alone =
    line !== undefined &&
    melodyLines(song.score).find(({ index }) => index === line);
  if (alone) {
    player.playPart(song, alone.cueSec, alone.stopSec);
  } else {
    player.play(song);
  }
}

export function SongScreen({
  navigation,
  route,
}: ScreenProps<'Song'>): ReactElement {
  const { songId, notebook = false, line } = route.params;
  const { data: song, error, refetch } = useSong(songId);
  const showNotebook = (shown: boolean): void =>
    navigation.setParams({ notebook: shown });
  const showVersion = (id: string): void =>
    navigation.setParams({ songId: id, line: undefined });
  const edit = useCallback(
    (index: number, withIdea: boolean) => {
      player.pause();
      navigation.navigate('EditLine', { songId, line: index, withIdea });
    },
    [navigation, songId],
  );

  useTurning(landscape => navigation.isFocused() && showNotebook(landscape));
  usePreventRemove(notebook && song !== undefined, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type)
      ? showNotebook(false)
      : navigation.dispatch(action),
  );
  const opened = useEffectEvent(() => song && begin(song, line));
  useLayoutEffect(() => {
    opened();
    return player.pause;
  }, [song?.id]);

  if (!song) {
    return (
      <Opening error={error} onRetry={refetch} onBack={navigation.goBack} />
    );
  }
  return notebook ? (
    <Notebook
      key={song.id}
      song={song}
      onClose={() => showNotebook(false)}
      onEdit={edit}
      onVersion={showVersion}
    />
  ) : (
    <SongPage
      key={song.id}
      song={song}
      onBack={navigation.goBack}
      onNotebook={() => showNotebook(true)}
      onVersion={showVersion}
    />
  );
}
