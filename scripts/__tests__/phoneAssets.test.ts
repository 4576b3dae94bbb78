import path from 'node:path';
import {
  findCaptures,
  listFiles,
  readFile,
  readSources,
  sortUnique,
} from '../../test/projectFiles';

test.each([
  ['LinnetEngine.podspec', /'assets\/(\w+)/g],
  ['android/app/build.gradle', /"(\w+)\/\*\*"/g],
])(
  '%s ships every asset directory that Metro does not bundle',
  (buildFile, directoryPattern) => {
    const bundledFiles = findCaptures(
      readSources('src'),
      /\.\.\/(assets\/[^']+)'/g,
    );
    const unbundledFiles = listFiles('assets').filter(
      file => !bundledFiles.includes(file),
    );
    expect(findCaptures(readFile(buildFile), directoryPattern)).toEqual(
      sortUnique(unbundledFiles.map(file => file.split('/')[1])),
    );
  },
);

test('Info.plist registers every interface font', () => {
  expect(
    findCaptures(readFile('ios/Linnet/Info.plist'), />(.+\.ttf)</g),
  ).toEqual(listFiles('assets/fonts').map(file => path.basename(file)));
});
