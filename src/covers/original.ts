/** The song that a cover takes its melody from. It is plain JSON and is stored with a job and a draft. */
import type { Stretch } from '../music/listening/stretches';

export const MAX_IMPORT_MINUTES = 10;

export type Original = {
  kind: 'import' | 'capture';
  /** An imported file's name, without its extension. */
  name?: string;
  /** The whole recording's length, in frames of a `PitchTrack`. */
  frames: number;
  /** The part that the tune was read from. */
  stretch: Stretch;
};
