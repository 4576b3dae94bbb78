/** The rule of a listen: one is counted each time a song has sounded for 30 seconds, or for half its length if that is less. */
import { usePlayer } from '../player/playerStore';
import type { Listen, Signals } from '../storage/signals';

export const LISTEN_SEC = 30;

/**
 * Records listens until the returned function is called. Each is saved as soon as it counts, so
 * closing the app loses none. One that can't be saved is not worth stopping the music for.
 */
export function recordListens(
  signals: Signals,
  onRecorded: () => void,
): () => void {
  let counted: Omit<Listen, 'secondsPlayed'> | undefined;
  return usePlayer.subscribe(({ track, turn, status, heardSec }, before) => {
    if (counted && (turn !== before.turn || status !== before.status)) {
      const secondsPlayed = Math.round(before.heardSec);
      signals.lengthenListen({ ...counted, secondsPlayed }).catch(() => {});
    }
    if (turn !== before.turn) {
      counted = undefined;
    }
    if (
      !counted &&
      track &&
      heardSec >= Math.min(LISTEN_SEC, track.durationSec / 2)
    ) {
      counted = { songId: track.id, at: Date.now() };
      signals
        .addListen({ ...counted, secondsPlayed: Math.round(heardSec) })
        .then(onRecorded, () => {});
    }
  });
}
