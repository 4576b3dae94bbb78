/** Reads the tune in a recording of someone humming, singing or whistling. */
import { transcribeTune } from '../music/listening/listen';
import { framesIn, type PitchTrack } from '../music/listening/pitchTrack';
import { MAX_TUNE_SEC, type TuneReading } from '../music/score/tune';
import { runInSlices } from '../music/work';
import type { Engine } from '../platform/engine';
import { Problem } from '../problem';

/** Encoders pad a file, and a recorder takes a moment to stop. */
const GRACE_SEC = 0.5;

/** Undefined if the engine can't decode the file that it was given. */
export function unlessDamaged<T>(reading: Promise<T>): Promise<T | undefined> {
  return reading.catch((error: Error) =>
    error.message.includes('Damaged file:') ? undefined : Promise.reject(error),
  );
}

async function trackOf(
  engine: Engine,
  path: string,
  maxSec: number,
): Promise<PitchTrack> {
  const track = await unlessDamaged(engine.trackFile(path, maxSec));
  if (!track) {
    throw new Problem('hum.unreadable');
  }
  return track;
}

/** Throws a `Problem` for a file that is unreadable or too long, or that holds no tune. */
export async function readTune(
  engine: Engine,
  path: string,
): Promise<TuneReading> {
  const track = await trackOf(engine, path, MAX_TUNE_SEC + GRACE_SEC);
  if (track.pitches.length >= framesIn(MAX_TUNE_SEC + GRACE_SEC)) {
    throw new Problem('hum.tooLong', { max: MAX_TUNE_SEC });
  }
  return runInSlices(transcribeTune(track));
}

/** The same for the app's own recording, which is cut at the limit however late a busy phone stopped it. */
export async function readRecording(
  engine: Engine,
  path: string,
): Promise<TuneReading> {
  return runInSlices(transcribeTune(await trackOf(engine, path, MAX_TUNE_SEC)));
}
