import { EXPORTS_FOLDER } from '../../src/exports/exporter';
import {
  ANDROID_MAIN,
  findCaptures,
  listFiles,
  readFile,
  readSources,
  sortUnique,
} from '../../test/projectFiles';

const manifest = readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
const buildScript = readFile('android/app/build.gradle');

/** Lists the resources that a file under res/ defines, as `type/name`. */
function listResources(file) {
  const [, type, name] = /res\/([a-z]+).*\/(\w+)\./.exec(file);
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  return [...readFile(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
    match => `${match[1]}/${match[2]}`,
  );
}

test('the manifest declares every application, activity and service class', () => {
  const classNames = listFiles(`${ANDROID_MAIN}/java/app/linnet`)
    .filter(file =>
      /^class \w+ :\s+\w*(Application|Activity|Service)\(/m.test(
        readFile(file),
      ),
    )
    .map(file => /\/app\/linnet(.*)\.kt/.exec(file)[1].replaceAll('/', '.'));
  expect(findCaptures(manifest, /android:name="(\.[\w.]+)"/g)).toEqual(
    sortUnique(classNames),
  );
});

test('every referenced resource is defined', () => {
  const defined = listFiles(`${ANDROID_MAIN}/res`).flatMap(listResources);
  const referenced = [
    // AppCompat defines the abc_ resources.
    ...findCaptures(
      readSources(ANDROID_MAIN, '.xml'),
      /[">]@(\w+\/(?!abc_)\w+)/g,
    ),
    ...findCaptures(readSources(ANDROID_MAIN, '.kt'), /\bR\.(\w+\.\w+)/g).map(
      name => name.replace('.', '/'),
    ),
  ];
  expect(referenced.filter(name => !defined.includes(name))).toEqual([]);
});

test('CMake compiles every C++ source of the TurboModule', () => {
  const sources = findCaptures(
    readFile(`${ANDROID_MAIN}/jni/CMakeLists.txt`),
    /{ENGINE}\/(\S+\.cpp)/g,
  );
  expect(sources.map(source => `engine/${source}`)).toEqual(
    listFiles('engine/bindings/turbo', '.cpp'),
  );
});

test('no build type uses the debug signing key', () => {
  expect(findCaptures(buildScript, /signingConfigs\.(\w+)/g)).toEqual([
    'release',
  ]);
});

test('the share provider exposes exactly the exports directory', () => {
  expect(
    findCaptures(
      readFile(`${ANDROID_MAIN}/res/xml/share_download_paths.xml`),
      / path="(.*)"/g,
    ),
  ).toEqual([`${EXPORTS_FOLDER}/`]);
});
