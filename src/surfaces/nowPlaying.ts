/** Keeps the lock screen in step with the player. It uses no timer, since Android stops those while locked. */
import { shallow } from 'zustand/vanilla/shallow';
import { styleName } from '../library/styleName';
import type { Platform } from '../platform/platform';
import { hasNext, usePlayer, type PlayerState } from '../player/playerStore';

/** What the system can't work out by letting time pass. */
function newsIn(state: PlayerState): unknown[] {
  const { track, status, turn, jump, clock } = state;
  return [
    track?.id,
    track?.title,
    track?.coverPath,
    track?.hearted,
    hasNext(state),
    status,
    turn,
    jump,
    clock.heard,
  ];
}

/** Returns the function that ends it. */
export function showPlayer({
  surfaces,
  files,
}: Pick<Platform, 'surfaces' | 'files'>): () => void {
  function show(state: PlayerState): void {
    const { track, status, positionSec } = state;
    surfaces.showPlaying(
      track && {
        songId: track.id,
        title: track.title,
        subtitle: styleName(track.styleId),
        coverUri: track.coverPath ? files.uri(track.coverPath) : undefined,
        durationSec: track.durationSec,
        positionSec,
        playing: status === 'playing',
        hasNext: hasNext(state),
        hearted: track.hearted,
      },
    );
  }

  show(usePlayer.getState());
  const unsubscribe = usePlayer.subscribe((state, before) => {
    if (!shallow(newsIn(state), newsIn(before))) {
      show(state);
    }
  });
  return () => {
    unsubscribe();
    surfaces.showPlaying(null);
  };
}
