/** Lets the choices inside it be heard, one at a time. The sound stops when it leaves the screen. */
import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../navigation/servicesContext';
import { player, usePlayer } from '../player/playerStore';
import { Problem } from '../problem';
import type { Excerpt } from './excerpts';

type Turn = { id: string; excerpt: Excerpt; failure?: Error };

type Audition = {
  /** The choice whose turn it is. */
  id?: string;
  isReady: boolean;
  error: Error | null;
  play(id: string, excerpt: Excerpt): void;
  /** Does nothing if it is another choice's turn. */
  stop(id: string): void;
};

export const AuditionContext = createContext<Audition | null>(null);

export function Auditions({ children }: { children: ReactNode }): ReactElement {
  const { platform, auditions } = useServices();
  const { Playback, files } = platform;
  const [turn, setTurn] = useState<Turn>();
  const {
    data: path,
    error,
    refetch,
  } = useQuery({
    queryKey: ['audition', turn?.excerpt],
    queryFn: turn
      ? ({ signal }) => auditions.pathOf(turn.excerpt, signal)
      : skipToken,
    gcTime: 0,
  });
  const stop = useCallback(
    (id: string) => setTurn(now => (now?.id === id ? undefined : now)),
    [],
  );
  // A song can also be started from outside the app, as by a headset's button.
  const songSounds = usePlayer(state => state.status === 'playing');
  useEffect(() => {
    if (songSounds) {
      setTurn(undefined);
    }
  }, [songSounds]);
  const audition: Audition = {
    id: turn?.id,
    isReady: path !== undefined,
    error: turn?.failure ?? error,
    play(id, excerpt) {
      player.pause();
      setTurn({ id, excerpt });
      if (error && id === turn?.id) {
        refetch();
      }
    },
    stop,
  };
  return (
    <AuditionContext value={audition}>
      {children}
      {turn && path && !turn.failure && (
        <Playback
          isPreview
          key={path}
          ref={null}
          uri={files.uri(path)}
          paused={false}
          onPosition={() => {}}
          onInterrupted={() => stop(turn.id)}
          onEnd={() => stop(turn.id)}
          onError={() =>
            setTurn({ ...turn, failure: new Problem('audition.unplayable') })
          }
        />
      )}
    </AuditionContext>
  );
}
