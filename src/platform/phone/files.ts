/** `Files` on react-native-fs. */
import * as fs from '@dr.pogodin/react-native-fs';
import type { Files } from '../files';

export const HOME = fs.DocumentDirectoryPath;

export const absolute = (path: string): string => `${HOME}/${path}`;

export const files: Files = {
  list: async folder =>
    (await fs.exists(absolute(folder))) ? fs.readdir(absolute(folder)) : [],
  // Only songs may go to a cloud backup: photos and recordings stay on the phone.
  makeFolder: folder =>
    fs.mkdir(absolute(folder), {
      NSURLIsExcludedFromBackupKey: !folder.startsWith('songs/'),
    }),
  readText: path => fs.readFile(absolute(path)),
  writeText: (path, text) => fs.writeFile(absolute(path), text),
  copy: (from, to) => fs.copyFile(absolute(from), absolute(to)),
  move: (from, to) => fs.moveFile(absolute(from), absolute(to)),
  async remove(path) {
    if (await fs.exists(absolute(path))) {
      await fs.unlink(absolute(path));
    }
  },
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  uri: path => `file://${absolute(path)}`,
};
