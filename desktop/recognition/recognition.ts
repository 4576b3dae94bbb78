/** Recognition on a desktop. Each model loads when it is first needed, and none keeps the process alive. */
import type { Picture } from '../../src/platform/images';
import type { Recognition } from '../../src/platform/recognition';
import { resolveInside } from '../files';
import { loadPhoto, type Photo } from './photo';
import { PHOTO_MODEL } from './scene/photoModel';
import { fillsPage, findStrips } from './text/detector';
import type { Strip } from './text/strip';

const PAGE_LABEL = { text: 'page of writing', confidence: 1 };

type Glance = { photo: Photo; strips: Strip[] };

export function openRecognition(home: string): Recognition {
  // ONNX Runtime reads this as it starts; from version 1.29 it otherwise reports usage.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const underWay = new Map<string, Promise<Glance>>();

  /** Both halves start from where the writing lies, and share that work when they are asked together. */
  function glanceAt({ path }: Picture): Promise<Glance> {
    const glance =
      underWay.get(path) ??
      loadPhoto(resolveInside(home, path))
        .then(async photo => ({ photo, strips: await findStrips(photo) }))
        .finally(() => underWay.delete(path));
    underWay.set(path, glance);
    return glance;
  }

  return {
    async findText(picture, language) {
      const { photo, strips } = await glanceAt(picture);
      if (strips.length === 0) {
        return [];
      }
      const { findText } = await import('./text/findText');
      return findText(photo, strips, language);
    },

    async findScene(picture) {
      if (!PHOTO_MODEL.isInstalled()) {
        return { labels: [], descriptions: [] };
      }
      const { photo, strips } = await glanceAt(picture);
      if (fillsPage(strips, photo)) {
        return { labels: [PAGE_LABEL], descriptions: [] };
      }
      const { findScene } = await import('./scene/sceneFinder');
      return findScene(photo);
    },
  };
}
