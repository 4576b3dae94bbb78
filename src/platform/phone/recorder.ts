/** `Recorder` on react-native-audio-record, which leaves asking for permission to others. */
import { Linking } from 'react-native';
import AudioRecord from 'react-native-audio-record';
import { VisionCamera } from 'react-native-vision-camera';
import { LISTENING_RATE_HZ } from '../../music/listening/pitchTrack';
import type { Recorder } from '../recorder';
import { files } from './files';
import { runSystem } from './system';

/** Android's source without gain control or noise suppression, which takes a held note for noise. */
const VOICE_RECOGNITION = 6;
const STOP_TIMEOUT_MS = 5000;

/** Hermes has it, though React Native's types leave it out. */
declare function atob(base64: string): string;

function samplesOf(base64: string): Int16Array {
  const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
  return new Int16Array(bytes.buffer);
}

// On Android the library records here first, and a killed app leaves the sound behind.
files.remove('temp.pcm').catch(() => {});

export const recorder: Recorder = {
  openSettings: () => Linking.openSettings(),

  async requestAccess() {
    const granted =
      VisionCamera.microphonePermissionStatus === 'authorized' ||
      (await VisionCamera.requestMicrophonePermission());
    return granted ? 'granted' : 'denied';
  },

  async start(path, onSound) {
    AudioRecord.init({
      sampleRate: LISTENING_RATE_HZ,
      channels: 1,
      bitsPerSample: 16,
      audioSource: VOICE_RECOGNITION,
      // The library writes under the documents folder, which is the app's home.
      wavFile: path,
    });
    AudioRecord.on('data', base64 => onSound(samplesOf(base64)));
    AudioRecord.start();
    return {
      async stop() {
        // On Android, `stop` never settles after a failed write. Reading the file then reports the error.
        await Promise.race([
          AudioRecord.stop(),
          new Promise<void>(resolve => setTimeout(resolve, STOP_TIMEOUT_MS)),
        ]);
        await runSystem('setPlaybackCategory', {});
      },
    };
  },
};
