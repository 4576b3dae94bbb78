/** What set-up fetches. Tests get by on a much smaller language model. */
import type { DesktopModel } from './desktopModel';

export const DESKTOP_MODELS: readonly DesktopModel[] = [];

export const TEST_MODELS: readonly DesktopModel[] = [];
