/** Recognition on a desktop. Each model loads when it is first needed, and none keeps the process alive. */
import type { Picture } from '../../src/platform/images';
import type { Recognition } from '../../src/platform/recognition';
import { resolveInside } from '../files';
import { loadPhoto } from './photo';
import { PHOTO_MODEL } from './scene/photoModel';
import { fillsPage, findStrips } from './text/detector';
import type { Detection } from './text/findText';

const PAGE_LABEL = { text: 'page of writing', confidence: 1 };

export function openRecognition(home: string): Recognition {
  // ONNX Runtime reads this as it starts; from version 1.29 it otherwise reports usage.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pendingDetections = new Map<string, Promise<Detection>>();

  /** Concurrent calls for one picture share a single detection. */
  function detectText({ path }: Picture): Promise<Detection> {
    const detection =
      pendingDetections.get(path) ??
      loadPhoto(resolveInside(home, path))
        .then(async photo => ({ photo, strips: await findStrips(photo) }))
        .finally(() => pendingDetections.delete(path));
    pendingDetections.set(path, detection);
    return detection;
  }

  return {
    async findText(picture, language) {
      const { findText } = await import('./text/findText');
      return findText(() => detectText(picture), language);
    },

    async findScene(picture) {
      if (!PHOTO_MODEL.isInstalled()) {
        return { labels: [], descriptions: [] };
      }
      const { photo, strips } = await detectText(picture);
      if (fillsPage(strips, photo)) {
        return { labels: [PAGE_LABEL], descriptions: [] };
      }
      const { findScene } = await import('./scene/sceneFinder');
      return findScene(photo);
    },
  };
}
