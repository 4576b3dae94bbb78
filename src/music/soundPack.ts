import type { Quality } from './score/proposal';

/** A pack whose voices and instruments take the place of the app's own. */
export type SoundPack = 'quality';

export function soundPackOf(quality: Quality): SoundPack | undefined {
  return quality === 'quality' ? quality : undefined;
}
