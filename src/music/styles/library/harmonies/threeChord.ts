/** The bright round of primary chords that calypso and highlife share. */
import { bars, type Idiom } from '../idiom';

export const THREE_CHORD_HARMONY: Idiom = {
  major: {
    verse: bars('I | IV | V | I', 'I | I7 | IV | V', 'I | IIm | V7 | I'),
    chorus: bars('IV | I | V7 | I', 'I IV | V | I IV | V', 'IV | V | I | VIm'),
    bridge: bars('IIm | V7 | I | VIm', 'IV | IVm | I | V7'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars('Im | IVm | V7 | Im', 'Im | Im | bVII | bIII'),
    chorus: bars('IVm | Im | V7 | Im', 'IVm | bVII | bIII | V7'),
    bridge: bars('bVI | bIII | IVm | V7', 'bVII | bIII | bVI | V7'),
    cadence: ['V7', 'Im'],
  },
};
