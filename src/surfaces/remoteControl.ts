/** What the lock screen's buttons, a headset's and the system's interruptions do to the player. */
import type { Action } from '../platform/surfaces';
import { player, usePlayer } from '../player/playerStore';
import type { Clock } from '../player/clock';

/** The clock at which an interruption stopped the song. Every later command replaces the player's. */
let cutOffAt: Clock | undefined;

export function controlPlayer(
  action: Exclude<Action, { kind: 'like' | 'link' }>,
): void {
  const { status, clock } = usePlayer.getState();
  switch (action.kind) {
    case 'play':
      return player.resume();
    case 'pause':
      cutOffAt = undefined;
      return player.pause();
    case 'next':
      return player.next();
    case 'previous':
      return player.previous();
    case 'seek':
      return player.seek(action.seconds);
    case 'interrupted':
      if (status === 'playing') {
        player.pause();
        cutOffAt = usePlayer.getState().clock;
      }
      return;
    case 'mayResume':
      if (clock === cutOffAt) {
        player.resume();
      }
  }
}
