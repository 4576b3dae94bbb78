/** Passing dominants on the way to the subdominant, and an amen to close. */
import { bars, type Idiom } from '../idiom';

export const GOSPEL_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | I7 | IV | I',
      'I | III7 | VIm7 | IV',
      'I | IV | I | VIm7 V7',
    ),
    chorus: bars(
      'IV | IVm6 | I | VI7 | IIm7 | V7 | I | I7',
      'IV | I | II7 | V7',
    ),
    bridge: bars('VIm7 | III7 | IV | II7 V7', 'IIm7 | IIIm7 | IV | V7'),
    cadence: ['IV', 'I'],
  },
  minor: {
    verse: bars('Im | I7 | IVm7 | Im', 'Im7 | IVm7 | Im7 | V7'),
    chorus: bars('IVm7 | Im7 | bVI7 | V7', 'bVImaj7 | bVII | bIII | V7'),
    bridge: bars('bIII | I7 | IVm7 | V7', 'bVI | bIII | IIm7b5 | V7'),
    cadence: ['IVm', 'Im'],
  },
};
