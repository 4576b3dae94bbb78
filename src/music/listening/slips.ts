/** Brings back a note that a voice, or the tracker, let slip into another octave. */
import { framesIn, median } from './pitchTrack';
import type { Plateau } from './plateaus';

/** In semitones. A slip is far from both its neighbours, and either brief or outside the tune's range. */
const FROM_NEIGHBOURS = 8.5;
const FROM_MIDDLE = 13;
const BRIEF_SEC = 0.15;

export function mendedPitches(notes: Plateau[]): number[] {
  const middle = median(notes.map(({ pitch }) => pitch));
  return notes.map(({ from, to, pitch }, index) => {
    const away = pitch - middle;
    const alone = [notes[index - 1], notes[index + 1]].every(
      other =>
        !other || Math.sign(away) * (pitch - other.pitch) >= FROM_NEIGHBOURS,
    );
    const slipped =
      alone &&
      (Math.abs(away) >= FROM_MIDDLE || to - from <= framesIn(BRIEF_SEC));
    return slipped ? pitch - 12 * Math.round(away / 12) : pitch;
  });
}
