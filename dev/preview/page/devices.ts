/** Asking a browser for its camera, its microphone or its loudspeaker. */
import type { Camera } from '../../../src/platform/camera';

export function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function accessTo(
  device: 'camera' | 'microphone',
  openStream: () => Promise<MediaStream>,
): Pick<Camera, 'requestAccess' | 'openSettings'> {
  return {
    async requestAccess() {
      try {
        closeStream(await openStream());
        return 'granted';
      } catch (error) {
        return (error as Error).name === 'NotAllowedError'
          ? 'denied'
          : 'absent';
      }
    },

    async openSettings() {
      // eslint-disable-next-line no-alert -- It stands where a phone shows a system screen.
      alert(
        `A page can’t open the browser’s settings. Allow the ${device} from the icon beside the address.`,
      );
    },
  };
}

/**
 * react-native-video drops the promise of `play()`, which a pause, a change of file or a bad file
 * rejects. The first two are no fault, and the last also comes as an `error` event.
 */
export function handleRefusedPlays(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).catch((error: DOMException) => {
      if (!['AbortError', 'NotSupportedError'].includes(error.name)) {
        throw error;
      }
    });
  };
}
