/** The band's whole performance of a song, which the engine plays in clips and MIDI holds as tracks. */
import type { SoundPack } from '../soundPack';
import type { BandPart } from './bandClip';

/** Its notes are in order, timed from the song's start, and no pitch overlaps itself. */
export type Part = BandPart & {
  name: string;
  /** The nearest General MIDI program, from 0; for drums, the nearest kit. */
  program: number;
  isDrums: boolean;
};

export type Arrangement = {
  seed: number;
  barSec: number;
  /** The beat as the band feels it, which in half or double time is not the Score's. */
  beatSec: number;
  /** The room's decay time. */
  roomSec: number;
  pack?: SoundPack;
  parts: Part[];
};
