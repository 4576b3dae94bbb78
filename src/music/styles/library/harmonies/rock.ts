/** Plain triads that work as power chords. */
import { bars, type Idiom } from '../idiom';

export const ROCK_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | I | IV | IV',
      'I | V | IV | IV',
      'VIm | IV | I | V',
      'I | VIm | V | IV',
    ),
    chorus: bars('I | V | VIm | IV', 'IV | I | V | V', 'IV | V | I | VIm'),
    bridge: bars('VIm | V | IV | V', 'IIm | IV | VIm | V'),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars(
      'Im | Im | bVI | bVII',
      'Im | bIII | bVII | IVm',
      'Im | bVII | IVm | Im',
    ),
    chorus: bars(
      'bVI | bVII | Im | Im',
      'Im | bVI | bIII | bVII',
      'bVI | bIII | bVII | Im',
    ),
    bridge: bars('IVm | bVI | bIII | bVII', 'bVI | IVm | bVI | bVII'),
    cadence: ['bVII', 'Im'],
  },
};
