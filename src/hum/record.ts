/** Makes one recording. However it ends, what was recorded is in the file. */
import { LISTENING_RATE_HZ } from '../music/listening/pitchTrack';
import { MAX_TUNE_SEC } from '../music/score/tune';
import type { Platform } from '../platform/platform';
import { trackLive, type Moment } from './liveTrack';

export type Ending = 'stopped' | 'full' | 'interrupted';

/** A microphone that sends nothing for this long has been taken, as by a call. */
const STALL_MS = 3000;

/** Records until `asked` resolves, the time is up or the microphone is taken, and says which it was. */
export async function record(
  { recorder, engine }: Pick<Platform, 'recorder' | 'engine'>,
  path: string,
  asked: Promise<Ending>,
  onMoments: (moments: Moment[]) => void,
): Promise<Ending> {
  let end!: (ending: Ending) => void;
  const ended = new Promise<Ending>(resolve => (end = resolve));
  const feed = trackLive(engine, onMoments);
  let stall: ReturnType<typeof setTimeout> | undefined;
  let seconds = 0;

  const recording = await recorder.start(path, samples => {
    clearTimeout(stall);
    stall = setTimeout(() => end('interrupted'), STALL_MS);
    feed(samples).catch(() => end('interrupted'));
    seconds += samples.length / LISTENING_RATE_HZ;
    if (seconds >= MAX_TUNE_SEC) {
      end('full');
    }
  });
  const ending = await Promise.race([asked, ended]);
  await recording.stop().finally(() => clearTimeout(stall));
  return ending;
}
