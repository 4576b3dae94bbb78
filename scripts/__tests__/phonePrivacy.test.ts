import { dependencies, devDependencies } from '../../package.json';
import reactNativeConfig from '../../react-native.config';
import {
  ANDROID_MAIN,
  findCaptures,
  hasFile,
  readFile,
} from '../../test/projectFiles';

/** Search a library's Gradle file, podspec and manifest for telemetry before adding it here. */
const AUDITED_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@shopify/react-native-skia',
  'react-native-audio-record',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-video',
  'react-native-vision-camera',
  'react-native-worklets',
];

const androidManifest = readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
const privacyManifest = readFile('ios/Linnet/PrivacyInfo.xcprivacy');

test('every autolinked library has been audited for telemetry', () => {
  const linkedLibraries = Object.keys({ ...dependencies, ...devDependencies })
    .filter(name => hasFile(`node_modules/${name}/android`))
    .filter(name => !(name in reactNativeConfig.dependencies));
  expect(linkedLibraries).toEqual(AUDITED_LIBRARIES);
});

test('the privacy manifest declares no collected data', () => {
  expect(privacyManifest).toMatch(
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
});

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('the Android manifest removes the metrics backend of ML Kit', () => {
  expect(androidManifest).toMatch(
    /TransportBackendDiscovery"\s+tools:node="remove"/,
  );
});

test('the Android manifest disables cloud backup', () => {
  expect(androidManifest).toContain('android:allowBackup="false"');
});

test('an Android device transfer includes no file but the songs and their database', () => {
  expect(
    findCaptures(
      readFile(`${ANDROID_MAIN}/res/xml/transfer_rules.xml`),
      /include domain="file" path="(.+)"/g,
    ),
  ).toEqual(['library.sqlite', 'library.sqlite-wal', 'songs']);
});
