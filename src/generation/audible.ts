/** The clips that can be heard in a window of the song. With no window, that is all of them. */
import type { BandClip } from '../music/arranger/bandClip';
import type { Placed } from '../music/score/placed';
import type { VocalClip } from '../music/singer/vocalClip';
import type { Window } from '../music/versions/change';

/** How far the mix's ducker and limiter listen to either side. */
const MIX_REACH_SEC = 0.3;
/** The longest that an instrument rings after its note: a cymbal. */
const RING_SEC = 3;

function within<Clip>(
  window: Window | undefined,
  clips: Placed<Clip>[],
  lengthOf: (clip: Clip) => number,
): Placed<Clip>[] {
  return clips.filter(
    ({ startSec, clip }) =>
      !window ||
      (startSec - MIX_REACH_SEC < window.endSec &&
        startSec + lengthOf(clip) + MIX_REACH_SEC > window.startSec),
  );
}

export function vocalsWithin(
  window: Window | undefined,
  clips: Placed<VocalClip>[],
): Placed<VocalClip>[] {
  return within(window, clips, clip => clip.durSec);
}

export function bandWithin(
  window: Window | undefined,
  clips: Placed<BandClip>[],
): Placed<BandClip>[] {
  return within(window, clips, ({ parts, roomSec }) => {
    const ends = parts.flatMap(({ notes }) =>
      notes.map(note => note.startSec + note.durSec),
    );
    return Math.max(...ends) + Math.max(RING_SEC, roomSec);
  });
}
