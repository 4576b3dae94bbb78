/** The one mounted `Playback`, outside the screens so that sound outlives them. It obeys the player's store. */
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useListens } from '../learning/queries';
import { useServices } from '../navigation/servicesContext';
import type { PlaybackHandle } from '../platform/playback';
import { player, reports, usePlayer } from './playerStore';
import { useFreshQueue } from './useFreshQueue';

const TICK_MS = 33;

export function Loudspeaker(): ReactElement | null {
  const { Playback, files } = useServices().platform;
  const track = usePlayer(state => state.track);
  const status = usePlayer(state => state.status);
  const jump = usePlayer(state => state.jump);
  const retries = usePlayer(state => state.retries);
  const handle = useRef<PlaybackHandle>(null);
  useFreshQueue();
  useListens();

  // As an effect, a jump also reaches a track that is mounted along with it.
  useEffect(() => {
    if (jump) {
      handle.current?.seek(jump.seconds);
    }
  }, [jump]);
  useEffect(() => {
    if (status === 'playing') {
      const timer = setInterval(reports.tick, TICK_MS);
      return () => clearInterval(timer);
    }
  }, [status]);

  if (!track) {
    return null;
  }
  // It lasts from song to song, since Android silences a player that starts in the background.
  return (
    <Playback
      key={retries}
      ref={handle}
      uri={files.uri(track.audioPath)}
      paused={status !== 'playing'}
      onPosition={reports.position}
      onInterrupted={player.pause}
      onEnd={reports.ended}
      onError={reports.failed}
    />
  );
}
