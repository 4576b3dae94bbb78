/** The one mounted `Playback`, outside the screens so that sound outlives them. It obeys the player's store. */
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../navigation/servicesContext';
import type { PlaybackHandle } from '../platform/playback';
import { player, reports, usePlayer } from './playerStore';

const TICK_MS = 33;

export function Loudspeaker(): ReactElement | null {
  const { Playback, files } = useServices().platform;
  const track = usePlayer(state => state.track);
  const status = usePlayer(state => state.status);
  const jump = usePlayer(state => state.jump);
  const handle = useRef<PlaybackHandle>(null);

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

  // After a failure it is unmounted, so that playing again opens the file afresh.
  if (!track || status === 'failed') {
    return null;
  }
  return (
    <Playback
      key={track.id}
      ref={handle}
      uri={files.uri(track.audioPath)}
      paused={status === 'paused'}
      onPosition={reports.position}
      onInterrupted={player.pause}
      onEnd={reports.ended}
      onError={reports.failed}
    />
  );
}
