/** What set-up fetches. Tests get by on a much smaller language model. */
import { LYRICS_MODEL, TEST_LYRICS_MODEL } from '../languageModel/models';
import { PHOTO_MODEL } from '../recognition/scene/photoModel';
import type { DesktopModel } from './desktopModel';

export const DESKTOP_MODELS: readonly DesktopModel[] = [
  PHOTO_MODEL,
  LYRICS_MODEL,
];

export const TEST_MODELS: readonly DesktopModel[] = [
  PHOTO_MODEL,
  TEST_LYRICS_MODEL,
];
