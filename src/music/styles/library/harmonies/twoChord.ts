/** Tonic and dominant in turn, with a visit to the relative key. */
import { bars, type Idiom } from '../idiom';

export const TWO_CHORD_HARMONY: Idiom = {
  major: {
    verse: bars('I | V | V | I', 'I | I | V7 | V7'),
    chorus: bars('IV | I | V7 | I', 'V7 | I | V7 | I'),
    bridge: bars('VIm | IIIm | IV | V7', 'IIm | VIm | IV | V7'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars('Im | bVII | bVII | Im', 'Im | V7 | V7 | Im'),
    chorus: bars('bIII | bVII | V7 | Im', 'IVm | Im | V7 | Im'),
    bridge: bars('bVI | bIII | bVI | V7', 'bVII | bIII | IVm | V7'),
    cadence: ['V7', 'Im'],
  },
};
