/** While `staying`, the list waits at the song's end, so that no work on that song is swept off the screen. */
import { useEffect } from 'react';
import { usePlayer } from './playerStore';

function count(change: number): void {
  usePlayer.setState(({ stays }) => ({ stays: stays + change }));
}

export function useStayOnSong(staying: boolean): void {
  useEffect(() => {
    if (staying) {
      count(1);
      return () => count(-1);
    }
  }, [staying]);
}
