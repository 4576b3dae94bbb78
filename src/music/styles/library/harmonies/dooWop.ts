/** The fifties turnaround, with a minor subdominant for the sigh. */
import { bars, type Idiom } from '../idiom';

export const DOO_WOP_HARMONY: Idiom = {
  major: {
    verse: bars('I | VIm | IV | V7', 'I | VIm | IIm | V7'),
    chorus: bars('IV | IVm | I | I7', 'IV | V7 | I | VIm', 'I | VIm | IV | V7'),
    bridge: bars('IV | I | II7 | V7', 'VIm | IIIm | II7 | V7'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars('Im | bVI | IVm | V7', 'Im | bIII | IVm | V7'),
    chorus: bars('IVm | Im | V7 | Im', 'bVI | bVII | bIII | V7'),
    bridge: bars('IVm | Im | bVI | V7', 'bIII | bVII | bVI | V7'),
    cadence: ['V7', 'Im'],
  },
};
