/** Roots a tone or a semitone apart, borrowed from the minor even in a major key. */
import { bars, type Idiom } from '../idiom';

export const METAL_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | I | bVII | IV',
      'I | I | bVI | bVII',
      'VIm | VIm | IV | V',
    ),
    chorus: bars('VIm | IV | I | V', 'IV | V | VIm | VIm', 'I | bVII | IV | I'),
    bridge: bars('VIm | V | IV | IIIm', 'IV | IV | bVI | bVII'),
    cadence: ['bVII', 'I'],
  },
  minor: {
    verse: bars(
      'Im | Im | bVI | bVII',
      'Im | Im | bII | Im',
      'Im | bIII | IVm | Im',
    ),
    chorus: bars(
      'bVI | bVII | Im | Im',
      'Im | bVI | bIII | bVII',
      'bVI | IVm | Im | V',
    ),
    bridge: bars('IVm | bVI | V | V', 'bVI | bVII | bVI | V'),
    cadence: ['bVII', 'Im'],
  },
};
