import { openEngine } from '../../../desktop/engine';
import { newFolder } from '../../../test/folders';
import { hum } from '../../../test/hums';
import { LISTENING_RATE_HZ } from '../../music/listening/pitchTrack';
import { trackLive } from '../liveTrack';
import { record } from '../record';

const engine = openEngine(newFolder());
const NEVER = new Promise(() => {});

async function recordSeconds(seconds, asked) {
  const stop = jest.fn(async () => {});
  const recorder = {
    async start(_, onSound) {
      for (let second = 0; second < seconds; second++) {
        onSound(new Int16Array(LISTENING_RATE_HZ));
      }
      return { stop };
    },
  };
  const ending = await record({ recorder, engine }, 'hum.wav', asked, () => {});
  expect(stop).toHaveBeenCalledTimes(1);
  return ending;
}

afterEach(() => jest.useRealTimers());

test('a recording ends when asked, and by itself after a minute', async () => {
  expect(await recordSeconds(59, Promise.resolve('stopped'))).toBe('stopped');
  expect(await recordSeconds(60, NEVER)).toBe('full');
});

test('a microphone that is taken away ends the recording and closes its file', async () => {
  jest.useFakeTimers();
  const ending = recordSeconds(2, NEVER);
  await jest.runAllTimersAsync();
  expect(await ending).toBe('interrupted');
});

test('live tracking agrees with tracking the whole recording', async () => {
  const samples = Int16Array.from(
    hum([
      [57, 1],
      [64, 1],
    ]),
    sample => sample * 32_767,
  );
  const moments = [];
  const feed = trackLive(engine, fresh => moments.push(...fresh));
  for (let at = 0; at < samples.length; at += 1024) {
    await feed(samples.subarray(at, at + 1024));
  }
  const whole = (await engine.trackSamples([...samples])).pitches.slice(3);
  const agreed = moments.filter(
    ({ pitch }, frame) => Math.abs(pitch - whole[frame]) < 0.2,
  );
  expect(agreed.length).toBeGreaterThan(0.9 * whole.length);
  expect(moments[50].pitch).toBeCloseTo(57, 1);
});
