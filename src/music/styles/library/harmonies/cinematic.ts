/** Broad triads a third apart, with chords borrowed for wonder. */
import { bars, type Idiom } from '../idiom';

export const CINEMATIC_HARMONY: Idiom = {
  major: {
    verse: bars('I | IIIm | IV | I', 'I | II | IV | I', 'VIm | IV | I | V'),
    chorus: bars('IV | I | V | VIm', 'I | V | bVI | bVII', 'IV | VIm | I | V'),
    bridge: bars('bVI | bIII | IV | V', 'VIm | IIIm | IVm | V'),
    cadence: ['IV', 'I'],
  },
  minor: {
    verse: bars(
      'Im | bVI | Im | bVI',
      'Im | bIII | bVII | IV',
      'Im | Im | bVI | Vm',
    ),
    chorus: bars('bVI | bIII | bVII | Im', 'Im | bVI | bIII | bVII'),
    bridge: bars('IVm | bVI | Im | V', 'bVI | IVm | bII | V'),
    cadence: ['V', 'Im'],
  },
};
