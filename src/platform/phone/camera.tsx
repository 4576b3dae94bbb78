/** `Camera` on react-native-vision-camera and react-native-image-picker. */
import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  Camera as CameraView,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { Problem } from '../../problem';
import type { Camera, Original, ViewfinderProps } from '../camera';

const FILE_SCHEME = 'file://';
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

function temporary(path: string): Original {
  return { uri: FILE_SCHEME + encodeURI(path), release: () => unlink(path) };
}

/** On Android the picker makes a second copy that it doesn't report, and may report the user's own file, which must stay. */
async function removePickerCopies(): Promise<void> {
  const cached = await readDir(CachesDirectoryPath);
  await Promise.all(
    cached
      .filter(({ name }) => name.startsWith(PICKER_COPY_PREFIX))
      .map(({ path }) => unlink(path)),
  );
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function Viewfinder({
  ref,
  onReady,
  onError,
}: ViewfinderProps): ReactElement | undefined {
  const back = useCameraDevice('back');
  const front = useCameraDevice('front');
  const device = back ?? front;
  const output = usePhotoOutput();
  const state = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState,
  );
  useImperativeHandle(ref, () => ({
    capture: async () =>
      temporary((await output.capturePhotoToFile({}, {})).filePath),
  }));
  return (
    device && (
      <CameraView
        device={device}
        outputs={[output]}
        isActive={state !== 'background'}
        resizeMode="contain"
        enableNativeTapToFocusGesture
        enableNativeZoomGesture
        onStarted={onReady}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export const camera: Camera = {
  Viewfinder,
  openSettings: () => Linking.openSettings(),

  async requestAccess() {
    const granted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    if (!granted) {
      return 'denied';
    }
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return cameraDevices.some(
      ({ position }) => position === 'back' || position === 'front',
    )
      ? 'granted'
      : 'absent';
  },

  async pickFromGallery() {
    const { didCancel, assets } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
    if (didCancel) {
      return undefined;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Problem('photoStep.source.notHandedOver');
    }
    return Platform.OS === 'android'
      ? { uri, release: removePickerCopies }
      : temporary(decodeURIComponent(uri.replace(FILE_SCHEME, '')));
  },
};
