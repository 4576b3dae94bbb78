/** `Sharing` on react-native-share. */
import Share from 'react-native-share';
import type { Sharing } from '../sharing';
import { files } from './files';

const urlOf = (path: string): string =>
  files.uri(path.split('/').map(encodeURIComponent).join('/'));

export const sharing: Sharing = {
  async share(paths, type) {
    const urls = paths.map(urlOf);
    // Android offers a list only to apps that take several files, even a list of one.
    const offer = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...offer, type, failOnCancel: false });
  },
};
