/** Three chords, and the major chord on the second degree that leads to the fifth. */
import { bars, type Idiom } from '../idiom';

export const COUNTRY_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | I | IV | I | I | I | V | V',
      'I | IV | I | V',
      'I | I7 | IV | V',
    ),
    chorus: bars(
      'IV | IV | I | I | IV | I | II7 | V7',
      'IV | I | V | I',
      'IV | V | I | VIm',
    ),
    bridge: bars('VIm | IV | II7 | V7', 'V | I | II7 | V7'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars(
      'Im | Im | IVm | Im',
      'Im | Im | bIII | V7',
      'Im | bVII | Im | V7',
    ),
    chorus: bars('IVm | Im | V7 | Im', 'bIII | bVII | IVm | Im'),
    bridge: bars('bVI | bIII | IVm | V7', 'bVII | bIII | bVI | V7'),
    cadence: ['V7', 'Im'],
  },
};
