/** Song: its page, or the same song as the Notebook. It follows the player to the list's next song. */
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { useSong } from '../library/queries';
import { isInstrumental } from '../music/score/instrumental';
import type { Routes, ScreenProps } from '../navigation/routes';
import { melodyLines } from '../notebook/melodyLines';
import { Notebook } from '../notebook/Notebook';
import type { WholeSong } from '../storage/records';
import { Opening } from './Opening';
import { player, usePlayer } from './playerStore';
import { SongPage } from './SongPage';
import { useStayOnSong } from './useStayOnSong';
import { useTurning } from './useTurning';

function begin(song: WholeSong, { line, quiet }: Routes['Song']): void {
  const alone =
    line !== undefined &&
    melodyLines(song.score).find(({ index }) => index === line);
  if (alone) {
    player.playPart(song, alone.cueSec, alone.stopSec);
  } else if (quiet) {
    player.load(song);
  } else {
    player.play(song);
  }
}

export function SongScreen({
  navigation,
  route,
}: ScreenProps<'Song'>): ReactElement {
  const { songId } = route.params;
  const { data: song, error, refetch } = useSong(songId);
  const focused = useIsFocused();
  const notebook = Boolean(
    route.params.notebook && song && !isInstrumental(song.score),
  );
  const showNotebook = (shown: boolean): void =>
    navigation.setParams({ notebook: shown });
  const showVersion = (id: string): void =>
    navigation.setParams({ songId: id, line: undefined, quiet: false });
  const edit = useCallback(
    (index: number, withIdea: boolean) => {
      player.pause();
      navigation.navigate('EditLine', { songId, line: index, withIdea });
    },
    [navigation, songId],
  );

  useTurning(landscape => focused && showNotebook(landscape));
  usePreventRemove(notebook, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type)
      ? showNotebook(false)
      : navigation.dispatch(action),
  );
  const opened = useEffectEvent(() => song && begin(song, route.params));
  useLayoutEffect(() => {
    opened();
  }, [song?.id]);
  const follow = useEffectEvent(
    (id: string) =>
      id !== songId &&
      navigation.setParams({ songId: id, line: undefined, quiet: true }),
  );
  useEffect(
    () =>
      usePlayer.subscribe(
        ({ track }, before) =>
          track && track.id !== before.track?.id && follow(track.id),
      ),
    [],
  );
  useStayOnSong(notebook || !focused);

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
