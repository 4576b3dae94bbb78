/** Two chords that rock back and forth, as in Jamaican music. */
import { bars, type Idiom } from '../idiom';

export const ROOTS_HARMONY: Idiom = {
  major: {
    verse: bars('I | IIm | I | IIm', 'I | I | IV | V', 'I | VIm | IV | V'),
    chorus: bars('I | V | VIm | IV', 'IV | V | I | I', 'IV | I | IIm | V'),
    bridge: bars('IIm | IIIm | IV | V', 'VIm | IIm | VIm | V'),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars(
      'Im | IVm | Im | IVm',
      'Im | bVII | Im | bVII',
      'Im | Im | IVm | Vm',
    ),
    chorus: bars(
      'bVI | bVII | Im | Im',
      'IVm | Vm | Im | Im',
      'Im | bVI | bIII | bVII',
    ),
    bridge: bars('bVI | Vm | IVm | Vm', 'bIII | bVII | IVm | Vm'),
    cadence: ['Vm', 'Im'],
  },
};
