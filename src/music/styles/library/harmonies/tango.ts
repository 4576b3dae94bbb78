/** Strong dominants, the Andalusian descent and a Neapolitan chord. */
import { bars, type Idiom } from '../idiom';

export const TANGO_HARMONY: Idiom = {
  major: {
    verse: bars('I | V7 | V7 | I', 'I | VI7 | IIm | V7'),
    chorus: bars('IV | IVm | I | V7', 'IIm | V7 | I | III7'),
    bridge: bars('VIm | III7 | II7 | V7', 'IVm | I | bVI | V7'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars('Im | V7 | V7 | Im', 'Im | IVm | V7 | Im'),
    chorus: bars(
      'IVm | Im | V7 | Im',
      'Im | bVII | bVI | V7',
      'I7 | IVm | V7 | Im',
    ),
    bridge: bars('bVII7 | bIII | bII | V7', 'bVI | bIII | IIm7b5 | V7'),
    cadence: ['V7', 'Im'],
  },
};
