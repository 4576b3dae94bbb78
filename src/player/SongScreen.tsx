/** Song: its page, or the same song as the Notebook. It follows the player to the list's next song. */
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { buildSongQuery, useSong } from '../library/queries';
import { isInstrumental } from '../music/score/instrumental';
import type { Routes, ScreenProps } from '../navigation/routes';
import { useServices } from '../navigation/servicesContext';
import { melodyLines } from '../notebook/melodyLines';
import { Notebook } from '../notebook/Notebook';
import type { WholeSong } from '../storage/records';
import { Opening } from './Opening';
import { player, usePlayer } from './playerStore';
import { SongPage } from './SongPage';
import { useStayOnSong } from './useStayOnSong';
import { useTurning } from './useTurning';

function startPlayback(song: WholeSong, { line, quiet }: Routes['Song']): void {
  const singleLine =
    line !== undefined &&
    melodyLines(song.score).find(({ index }) => index === line);
  if (singleLine) {
    player.playPart(song, singleLine.cueSec, singleLine.stopSec);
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
  const { library } = useServices();
  const queryClient = useQueryClient();
  const { data: song, error, refetch } = useSong(songId);
  const focused = useIsFocused();
  const notebook = Boolean(
    route.params.notebook && song && !isInstrumental(song.score),
  );
  const showNotebook = (visible: boolean): void =>
    navigation.setParams({ notebook: visible });
  const showVersion = (id: string): void =>
    navigation.setParams({ songId: id, line: undefined, quiet: false });
  const editLine = useCallback(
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
  const onSongLoaded = useEffectEvent(
    () => song && startPlayback(song, route.params),
  );
  useLayoutEffect(() => {
    onSongLoaded();
  }, [song?.id]);
  const onTrackChange = useEffectEvent(async (id: string) => {
    if (id === songId) {
      return;
    }
    // Prefetching skips the loading state, which would unmount the controls and drop a screen reader's focus.
    await queryClient.prefetchQuery(buildSongQuery(library, id));
    if (usePlayer.getState().track?.id === id) {
      navigation.setParams({ songId: id, line: undefined, quiet: true });
    }
  });
  useEffect(
    () =>
      usePlayer.subscribe(
        ({ track }, before) =>
          track && track.id !== before.track?.id && onTrackChange(track.id),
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
      onEdit={editLine}
      onVersion={showVersion}
    />
  ) : (
    <SongPage
      song={song}
      onBack={navigation.goBack}
      onNotebook={() => showNotebook(true)}
      onVersion={showVersion}
    />
  );
}
