/** Where a phone shows its share sheet, the browser downloads. */
import type { Sharing } from '../../../src/platform/sharing';
import { FILES_ROUTE } from '../protocol';

export const sharing: Sharing = {
  async share(paths, type) {
    for (const path of paths) {
      const names = path.split('/');
      const response = await fetch(
        [FILES_ROUTE, ...names.map(encodeURIComponent)].join('/'),
      );
      if (!response.ok) {
        throw new Error(response.statusText);
      }
      const link = document.createElement('a');
      link.download = names[names.length - 1];
      link.href = URL.createObjectURL(
        new Blob([await response.blob()], { type }),
      );
      link.click();
      URL.revokeObjectURL(link.href);
    }
  },
};
