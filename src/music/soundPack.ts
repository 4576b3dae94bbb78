import type { Quality } from './score/proposal';

/** A pack whose instrument bank replaces the built-in bank. */
export type SoundPack = 'quality';

export function soundPackOf(quality: Quality): SoundPack | undefined {
  return quality === 'quality' ? quality : undefined;
}
