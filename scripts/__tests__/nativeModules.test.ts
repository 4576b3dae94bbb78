/** No phone compiler runs in CI, so these tests compare the native sources with the TypeScript as text. */
import { codegenConfig } from '../../package.json';
import { readLink, WAYS } from '../../src/surfaces/link';
import {
  ANDROID_MAIN,
  findCaptures,
  readFile,
  readSources,
  sortUnique,
} from '../../test/projectFiles';

const kotlinModule = readFile(
  `${ANDROID_MAIN}/java/app/linnet/system/SystemModule.kt`,
);
const kotlinSurfaces = readSources(`${ANDROID_MAIN}/java/app/linnet/surfaces`);
const surfaceTypes = readFile('src/platform/surfaces.ts');

function listFields(typeName) {
  const [declaration] = new RegExp(`type ${typeName} = {[^}]*`).exec(
    surfaceTypes,
  );
  return findCaptures(declaration, /^ {2}(\w+)\??:/gm);
}

test.each([
  [
    'C++',
    'NativeEngine',
    readFile('engine/bindings/turbo/engine_module.cpp'),
    /> EngineModule::(\w+)\(/g,
  ],
  [
    'Objective-C++',
    'NativeSystem',
    readFile('ios/System/SystemModule.mm'),
    /^- \(void\)(\w+):/gm,
  ],
  ['Kotlin', 'NativeSystem', kotlinModule, /override fun (\w+)\(\w/g],
])('%s implements every method of %s', (_, spec, source, methodPattern) => {
  const specSource = readFile(`src/platform/phone/specs/${spec}.ts`);
  expect(findCaptures(source, methodPattern)).toEqual(
    findCaptures(specSource, /^ {2}(\w+)\(/gm),
  );
});

test.each([
  ['Swift', readFile('ios/System/SystemCommands.swift'), /case "(\w+)"/g],
  ['Kotlin', kotlinModule, /"(\w+)"(?=(?:, "\w+")* ->)/g],
])('%s handles exactly the commands of system.ts', (_, source, casePattern) => {
  expect(findCaptures(source, casePattern)).toEqual(
    findCaptures(readFile('src/platform/phone/system.ts'), /^ {2}(\w+): \[/gm),
  );
});

test('iOS implements every module provider that package.json names', () => {
  const source =
    readSources('ios/System', '.mm') + readSources('engine', '.mm');
  expect(findCaptures(source, /@implementation (\w+)/g)).toEqual(
    sortUnique(Object.values(codegenConfig.ios.modulesProvider)),
  );
});

test('the Android source sets with and without the language model define the same functions', () => {
  const listFunctions = sourceSet =>
    findCaptures(
      readSources(`android/app/src/${sourceSet}`),
      /^internal.* fun (\w+)/gm,
    );
  expect(listFunctions('withoutModel')).toEqual(listFunctions('withModel'));
});

test.each([
  ['LockScreen.swift', 'NowPlaying'],
  ['SongProgress.swift', 'Progress'],
])('%s decodes the fields of %s', (file, typeName) => {
  expect(
    findCaptures(
      readFile(`ios/System/${file}`),
      /^ +let (?!song:)(\w+): \w+\??$/gm,
    ),
  ).toEqual(listFields(typeName));
});

test.each([
  ['NowPlaying', /song\.get\w+\("(\w+)"/g],
  ['Progress', /progress\.get\w+\("(\w+)"/g],
])('Kotlin reads the fields of %s', (typeName, fieldPattern) => {
  expect(findCaptures(kotlinSurfaces, fieldPattern)).toEqual(
    listFields(typeName),
  );
});

test.each([
  ['Swift', readSources('ios/System'), /post\(\["kind": "(\w+)"/g],
  ['Kotlin', kotlinSurfaces, /"kind" to "(\w+)"/g],
])(
  '%s posts only action kinds that TypeScript declares',
  (_, source, kindPattern) => {
    expect(findCaptures(surfaceTypes, /'(\w+)'/g)).toEqual(
      expect.arrayContaining(findCaptures(source, kindPattern)),
    );
  },
);

test.each(['ios/Linnet/Info.plist', `${ANDROID_MAIN}/res/xml/shortcuts.xml`])(
  '%s has a valid deep link for every quick-capture source',
  file => {
    const links = findCaptures(readFile(file), /(linnet:\/\/[^"<]*)/g);
    expect(sortUnique(links.map(readLink))).toEqual(sortUnique(WAYS));
  },
);

test('the quick settings tile has a valid deep link', () => {
  expect(
    findCaptures(kotlinSurfaces, /(linnet:\/\/[^"]*)/g).map(readLink),
  ).toEqual(['hum']);
});

test('the App Intent has a case for every quick-capture source', () => {
  expect(
    findCaptures(
      readFile('ios/Shared/Intents.swift'),
      /case (?:\w+ = ")?(\w+)/g,
    ),
  ).toEqual(sortUnique(WAYS));
});
