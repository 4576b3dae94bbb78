/** The four-chord loops of the charts. */
import { bars, type Idiom } from '../idiom';

export const POP_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | V | VIm | IV',
      'VIm | IV | I | V',
      'I | VIm | IV | V',
      'I | IIIm | VIm | IV',
    ),
    chorus: bars(
      'IV | I | V | VIm',
      'I | V | VIm | IV',
      'IV | V | IIIm | VIm',
      'I | IV | VIm | V',
    ),
    bridge: bars(
      'IIm | VIm | IV | V',
      'VIm | IIIm | IV | V',
      'IV | VIm | IIm | V',
    ),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars(
      'Im | bVI | bIII | bVII',
      'Im | bVII | bVI | bVII',
      'Im | bIII | IVm | bVI',
    ),
    chorus: bars(
      'bVI | bIII | bVII | Im',
      'bVI | bVII | Im | bIII',
      'Im | bVI | IVm | bVII',
    ),
    bridge: bars('IVm | Im | bVI | bVII', 'IVm | Vm | bVI | bVII'),
    cadence: ['bVII', 'Im'],
  },
};
