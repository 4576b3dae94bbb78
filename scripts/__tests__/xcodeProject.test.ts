import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import {
  findCaptures,
  hasFile,
  listFiles,
  readFile,
  sortUnique,
} from '../../test/projectFiles';

const PLUG_INS_DESTINATION = 13;

const projectSource = readFile('ios/Linnet.xcodeproj/project.pbxproj');
const { objects } = parse(projectSource);

const getTarget = targetName =>
  Object.values(objects).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );

const getBuildPhase = (targetName, phaseType) =>
  getTarget(targetName)
    .buildPhases.map(id => objects[id])
    .find(({ isa }) => isa === phaseType);

const listPaths = buildPhase =>
  sortUnique(
    buildPhase.files.map(id => `ios/${objects[objects[id].fileRef].path}`),
  );

test.each([
  ['Linnet', 'ios/Linnet', []],
  ['LinnetWidgets', 'ios/Widgets', ['ios/System/SongProgress.swift']],
])(
  'the %s target compiles every Swift file of %s and ios/Shared',
  (targetName, directory, extraFiles) => {
    expect(
      listPaths(getBuildPhase(targetName, 'PBXSourcesBuildPhase')),
    ).toEqual(
      sortUnique([
        ...listFiles(directory, '.swift'),
        ...listFiles('ios/Shared'),
        ...extraFiles,
      ]),
    );
  },
);

test('the app bundles its asset catalog and privacy manifest', () => {
  expect(listPaths(getBuildPhase('Linnet', 'PBXResourcesBuildPhase'))).toEqual([
    'ios/Linnet/Images.xcassets',
    'ios/Linnet/PrivacyInfo.xcprivacy',
  ]);
});

test('the app embeds the widget extension as a plug-in', () => {
  const embedPhase = getBuildPhase('Linnet', 'PBXCopyFilesBuildPhase');
  expect(embedPhase.dstSubfolderSpec).toBe(PLUG_INS_DESTINATION);
  expect(listPaths(embedPhase)).toEqual(['ios/LinnetWidgets.appex']);
});

test('the app depends on the widget extension', () => {
  const [dependencyId] = getTarget('Linnet').dependencies;
  expect(objects[objects[dependencyId].target]).toBe(
    getTarget('LinnetWidgets'),
  );
});

test.each([
  ['project', projectSource],
  [
    'scheme',
    readFile('ios/Linnet.xcodeproj/xcshareddata/xcschemes/Linnet.xcscheme'),
  ],
])('every object id in the %s is defined', (_, source) => {
  const ids = findCaptures(source, /\b([0-9A-F]{24})\b/g);
  expect(ids.filter(id => !(id in objects))).toEqual([]);
});

test('the asset catalog lists exactly its image files', () => {
  const listedImages = listFiles('ios/Linnet/Images.xcassets', '.json').flatMap(
    contentsFile => {
      const { images = [] } = JSON.parse(readFile(contentsFile));
      return images
        .filter(image => image.filename)
        .map(image => path.join(path.dirname(contentsFile), image.filename));
    },
  );
  expect(sortUnique(listedImages)).toEqual(listFiles('ios/Linnet', '.png'));
});

test.each([
  '<string>audio</string>',
  '<string>linnet</string>',
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSupportsLiveActivities',
  'UIApplicationSceneManifest',
  'UILaunchScreen',
])('Info.plist contains %s', entry => {
  expect(readFile('ios/Linnet/Info.plist')).toContain(entry);
});

test.each(['LinnetEngine', 'LinnetSystem'])(
  'the Podfile points at the podspec of %s',
  podName => {
    const [directory] = findCaptures(
      readFile('ios/Podfile'),
      new RegExp(`pod '${podName}', :path => '(.+)'`, 'g'),
    );
    expect(hasFile(`ios/${directory}/${podName}.podspec`)).toBe(true);
  },
);

test.each([
  ['LinnetEngine.podspec', 'engine'],
  ['ios/System/LinnetSystem.podspec', 'ios/System'],
])(
  'the glob of %s covers every type of source file in %s',
  (podspec, directory) => {
    const [extensions] = findCaptures(
      readFile(podspec),
      /source_files = '[^']*\*\.{(.+?)}'/g,
    );
    expect(extensions.split(',').sort()).toEqual(
      findCaptures(
        listFiles(directory).join('\n'),
        /\.(c|cc|cpp|m|mm|swift)$/gm,
      ),
    );
  },
);

test('the engine pod compiles the same third-party sources as CMake', () => {
  const listThirdPartySources = file =>
    findCaptures(readFile(file), /"[#$]{\w+}\S*\/(\w+\.c(?:pp)?)"/g);
  expect(listThirdPartySources('LinnetEngine.podspec')).toEqual(
    listThirdPartySources('engine/CMakeLists.txt'),
  );
});

test('the engine pod has the same compiler flags as CMake', () => {
  expect(
    findCaptures(readFile('LinnetEngine.podspec'), /compiler_flags = '(.+)'/g),
  ).toEqual(
    findCaptures(
      readFile('engine/CMakeLists.txt'),
      /target_compile_options\(linnet_engine PRIVATE (.+)\)/g,
    ),
  );
});
