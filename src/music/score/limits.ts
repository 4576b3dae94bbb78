/** The stated limits of a song. Forms, the command line and the composer all read them here. */
import type { Format } from './proposal';

export const TEMPO = { min: 40, max: 220 } as const;

/** Lengths in seconds. `usual` is what a format gets when nothing else decides. */
export const LENGTHS: Record<
  Format,
  { min: number; max: number; usual: number }
> = {
  jingle15: { min: 15, max: 15, usual: 15 },
  shortVideo: { min: 15, max: 60, usual: 30 },
  striking: { min: 15, max: 360, usual: 90 },
  full: { min: 15, max: 360, usual: 150 },
  forSomeone: { min: 15, max: 360, usual: 100 },
  lullaby: { min: 15, max: 360, usual: 120 },
};

export const MAX_TITLE_LENGTH = 120;
export const MAX_SENTENCE_LENGTH = 500;
export const MAX_LYRICS_LENGTH = 20_000;
