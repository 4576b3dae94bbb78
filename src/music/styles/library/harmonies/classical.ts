/** Eight-bar periods: out to the dominant, and home again. */
import { bars, type Idiom } from '../idiom';

export const CLASSICAL_HARMONY: Idiom = {
  major: {
    verse: bars('I | I | V7 | V7 | V7 | V7 | I | I', 'I | IV | V7 | I'),
    chorus: bars('IV | I | V7 | I', 'IV | I | II7 | V7', 'I | I7 | IV | V7'),
    bridge: bars('VIm | III7 | VIm | II7 V7', 'V | II7 | V | V7'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars('Im | Im | V7 | V7 | V7 | V7 | Im | Im', 'Im | IVm | V7 | Im'),
    chorus: bars('IVm | Im | V7 | Im', 'bVI | bIII | IVm | V7'),
    bridge: bars('bIII | bVII7 | bIII | V7', 'bVI | IVm | bII | V7'),
    cadence: ['V7', 'Im'],
  },
};
