/** `Recorder` in a browser. The preview's process writes the file. */
import { LISTENING_RATE_HZ } from '../../../src/music/listening/pitchTrack';
import type { Recorder } from '../../../src/platform/recorder';
import { accessTo, closeStream } from './devices';
import { call } from './remote';

const FULL_SCALE = 32_767;
/** What helps a call harms a tune: a held note is taken for noise. */
const UNTREATED = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};
const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  process([[block]]) {
    if (block) this.port.postMessage(block);
    return true;
  }
});`;

const openStream = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ audio: UNTREATED });

export const recorder: Recorder = {
  ...accessTo('microphone', openStream),

  async start(path, onSound) {
    const stream = await openStream();
    const context = new AudioContext({ sampleRate: LISTENING_RATE_HZ });
    const recorded: number[] = [];
    function close(): Promise<void> {
      closeStream(stream);
      return context.close();
    }

    try {
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(TAP)}`,
      );
      const tap = new AudioWorkletNode(context, 'tap', {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
        if (stream.active) {
          const block = data.map(sample => Math.max(-1, Math.min(1, sample)));
          recorded.push(...block);
          onSound(Int16Array.from(block, sample => sample * FULL_SCALE));
        }
      };
      context.createMediaStreamSource(stream).connect(tap);
    } catch (error) {
      await close();
      throw error;
    }
    return {
      async stop() {
        await close();
        await call('recorder', 'save', [Float32Array.from(recorded), path]);
      },
    };
  },
};
