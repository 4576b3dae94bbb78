/** Recognition on a desktop. Each model loads when it is first needed, and none keeps the process alive. */
import type { Recognition } from '../../src/platform/recognition';
import { resolveInside } from '../files';
import { PHOTO_MODEL, PHOTO_MODEL_FOLDER } from './scene/photoModel';
import type { SceneFinder } from './scene/sceneFinder';

export function openRecognition(home: string): Recognition {
  // ONNX Runtime reads this as it starts; from version 1.29 it otherwise reports usage.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  let sceneFinder: Promise<SceneFinder> | undefined;

  return {
    async findText(picture, language) {
      const { findText } = await import('./text/findText');
      return findText(resolveInside(home, picture.path), language);
    },

    async findScene(picture) {
      if (!PHOTO_MODEL.isInstalled()) {
        return { labels: [], descriptions: [] };
      }
      const { loadSceneFinder } = await import('./scene/sceneFinder');
      sceneFinder ??= loadSceneFinder(PHOTO_MODEL_FOLDER);
      return (await sceneFinder)(resolveInside(home, picture.path), picture);
    },
  };
}
