/** `Camera` in a browser: its camera and its file picker. */
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { checkPhotoBytes } from '../../../src/photo/limits';
import type {
  Camera,
  Original,
  ViewfinderProps,
} from '../../../src/platform/camera';
import { accessTo, closeStream } from './devices';
import { chooseFile } from './documents';

/** Wishes: the browser gives the nearest that it has. */
const VIDEO = { facingMode: 'environment', width: 2560, height: 1920 };
const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

const openStream = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ video: VIDEO });

function temporary(blob: Blob): Original {
  // The page would otherwise read and send the whole file before it is refused.
  checkPhotoBytes(blob.size);
  const uri = URL.createObjectURL(blob);
  return { uri, release: async () => URL.revokeObjectURL(uri) };
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const view = video.current!;
    const opening = openStream().then(
      stream => (view.srcObject = stream),
      error => fail(error),
    );
    return () => {
      opening.then(stream => stream && closeStream(stream));
    };
  }, []);
  useImperativeHandle(ref, () => ({
    async capture() {
      const view = video.current!;
      const canvas = new OffscreenCanvas(view.videoWidth, view.videoHeight);
      canvas.getContext('2d')!.drawImage(view, 0, 0);
      return temporary(await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  }));
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={FILL}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  ...accessTo('camera', openStream),

  async pickFromGallery() {
    const file = await chooseFile('image/*,.heic,.heif');
    return file && temporary(file);
  },
};
