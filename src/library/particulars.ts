import type { Song } from '../storage/records';
import { clockTime } from '../ui/figures';
import { styleName } from './styleName';

/** What a list says of a song, under its title. */
export function particulars({ styleId, durationSec }: Song): string[] {
  return [styleName(styleId), clockTime(durationSec)];
}
