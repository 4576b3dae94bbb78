/** Songs as far as the player needs them, and a loudspeaker that needs no sound. */
import { reports, usePlayer } from '../src/player/playerStore';

export function aTrack(id, changes = {}) {
  return {
    id,
    groupId: id,
    audioPath: `${id}.flac`,
    durationSec: 60,
    ...changes,
  };
}

/** Reports four times a second, from where the player stands. */
export function sound(seconds) {
  const from = usePlayer.getState().clock.seconds;
  for (let passed = 0; passed <= seconds; passed += 0.25) {
    reports.position(from + passed);
  }
}
