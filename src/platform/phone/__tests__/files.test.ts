import * as fs from '@dr.pogodin/react-native-fs';
import { phone } from '../../../../test/nativeSystem';
import { files } from '../files';

const mockContents = new Map();

jest.mock('../specs/NativeSystem', () =>
  require('../../../../test/nativeSystem'),
);
// Like NSFileManager, this mock rejects a copy or move onto an existing file.
jest.mock('@dr.pogodin/react-native-fs', () => {
  async function stat(path) {
    if (!mockContents.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }
  async function copyFile(sourcePath, targetPath) {
    await stat(sourcePath);
    if (mockContents.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    mockContents.set(targetPath, mockContents.get(sourcePath));
  }
  return {
    DocumentDirectoryPath: '/home',
    stat,
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      mockContents.delete(sourcePath);
    },
    exists: async path => mockContents.has(path),
    unlink: async path => mockContents.delete(path),
    mkdir: jest.fn(),
  };
});

beforeEach(() => {
  mockContents.clear();
  mockContents.set('/home/source', 'new').set('/home/target', 'old');
  phone.ended = [];
});

describe.each(['copy', 'move'])('%s', method => {
  test('replaces an existing target', async () => {
    await files[method]('source', 'target');
    expect(mockContents.get('/home/target')).toBe('new');
  });

  test('keeps the target when the source is missing', async () => {
    await expect(files[method]('missing', 'target')).rejects.toThrow('ENOENT');
    expect(mockContents.get('/home/target')).toBe('old');
  });
});

test('a copied cover is excluded from backups', async () => {
  await files.copy('source', 'songs/a/cover.jpg');
  expect(phone.ended).toEqual([
    ['keepOutOfBackups', { path: '/home/songs/a/cover.jpg' }],
  ]);
});

test.each([
  ['sources/a', true],
  ['songs/a', false],
])(
  'directory %s is created with backup exclusion %s',
  async (directory, isExcluded) => {
    await files.makeFolder(directory);
    expect(fs.mkdir).toHaveBeenLastCalledWith(`/home/${directory}`, {
      NSURLIsExcludedFromBackupKey: isExcluded,
    });
  },
);
