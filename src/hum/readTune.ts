/** Reads the tune in a recording of someone humming, singing or whistling. */
import { listen } from '../music/listening/listen';
import { framesIn } from '../music/listening/pitchTrack';
import { MAX_TUNE_SEC, type TuneReading } from '../music/score/tune';
import { runInSlices } from '../music/work';
import type { Engine } from '../platform/engine';
import { Problem } from '../problem';

/** Encoders pad a file, and a recorder takes a moment to stop. */
const GRACE_SEC = 0.5;

/** Throws a `Problem` for a file that is unreadable or too long, or that holds no tune. */
export async function readTune(
  engine: Engine,
  path: string,
): Promise<TuneReading> {
  const track = await engine
    .trackFile(path, MAX_TUNE_SEC + GRACE_SEC)
    .catch((error: Error) => {
      throw error.message.includes('Damaged file:')
        ? new Problem('hum.unreadable')
        : error;
    });
  if (track.pitches.length >= framesIn(MAX_TUNE_SEC + GRACE_SEC)) {
    throw new Problem('hum.tooLong', { max: MAX_TUNE_SEC });
  }
  return runInSlices(listen(track));
}
