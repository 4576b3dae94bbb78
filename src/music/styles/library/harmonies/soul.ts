/** Plagal shuttles, and chords that climb the scale. */
import { bars, type Idiom } from '../idiom';

export const SOUL_HARMONY: Idiom = {
  major: {
    verse: bars('I | IV | I | IV', 'I | VIm | I | VIm', 'I | IIIm | IIm7 | V'),
    chorus: bars(
      'IV | IIIm7 | IIm7 | I',
      'I | IIm7 | IIIm7 | IV V',
      'IV | V | I | VIm',
    ),
    bridge: bars('IIm7 | IIIm7 | IV | V', 'VIm | II7 | IIm7 | V'),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars('Im | IV | Im | IV', 'Im7 | Im7 | IVm7 | Vm7'),
    chorus: bars('IVm7 | bVII | Im7 | Im7', 'bVI | bVII | Im | IV'),
    bridge: bars('bVI | Vm7 | IVm7 | V7', 'bIII | IVm7 | bVI | V7'),
    cadence: ['V7', 'Im'],
  },
};
