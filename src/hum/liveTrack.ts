/** Runs the engine's tracker over the microphone's newest samples, for drawing as they come. */
import {
  FRAMES_PER_SEC,
  framesIn,
  LISTENING_RATE_HZ,
} from '../music/listening/pitchTrack';
import type { Engine } from '../platform/engine';

/** One frame of a `PitchTrack`. */
export type Moment = { pitch: number; levelDb: number };

const SAMPLES_PER_FRAME = LISTENING_RATE_HZ / FRAMES_PER_SEC;
/** The tracker's window reaches this far to each side of a frame. */
const EDGE = framesIn(0.03);
const FEWEST_NEW = framesIn(0.05);

/** Returns the function to feed. One call runs at a time, so a slow phone draws less often and never falls behind. */
export function trackLive(
  engine: Engine,
  onMoments: (moments: Moment[]) => void,
): (samples: Int16Array) => Promise<void> {
  const waiting: number[] = [];
  let busy = false;
  return async samples => {
    waiting.push(...samples);
    const fresh = Math.floor(waiting.length / SAMPLES_PER_FRAME) - 2 * EDGE;
    if (busy || fresh < FEWEST_NEW) {
      return;
    }
    busy = true;
    const { pitches, levelsDb } = await engine.trackSamples([...waiting]);
    waiting.splice(0, fresh * SAMPLES_PER_FRAME);
    busy = false;
    onMoments(
      pitches
        .map((pitch, frame) => ({ pitch, levelDb: levelsDb[frame] }))
        .slice(EDGE, EDGE + fresh),
    );
  };
}
