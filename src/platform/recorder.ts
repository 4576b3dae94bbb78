/** The microphone. Sound is 16-bit mono at `LISTENING_RATE_HZ`, and paths are as in `Files`. */
import type { Camera } from './camera';

export type Recording = {
  /** Closes the microphone. The WAV file is whole once this resolves. */
  stop(): Promise<void>;
};

export interface Recorder extends Pick<
  Camera,
  'requestAccess' | 'openSettings'
> {
  /** `onSound` gets every sample, a few at a time, and stops being called if the system takes the microphone. */
  start(
    path: string,
    onSound: (samples: Int16Array) => void,
  ): Promise<Recording>;
}
