/** Asking a browser for its camera or its microphone. */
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
