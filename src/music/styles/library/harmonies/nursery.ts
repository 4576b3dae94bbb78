/** The primary chords of children's songs. */
import { bars, type Idiom } from '../idiom';

export const NURSERY_HARMONY: Idiom = {
  major: {
    verse: bars('I | I | IV | I', 'I | VIm | IIm | V', 'I | IV | I | V7'),
    chorus: bars('IV | I | V7 | I', 'IV | I | IIm | V', 'IV | V | I | VIm'),
    bridge: bars('VIm | IIIm | IV | V', 'IIm | V | VIm | V'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars(
      'Im | Im | IVm | Im',
      'Im | bVI | IVm | Vm',
      'Im | bVII | bIII | Vm',
    ),
    chorus: bars(
      'IVm | Im | bVII | bIII',
      'bVI | bIII | IVm | Im',
      'IVm | bVII | bIII | bVI',
    ),
    bridge: bars('bVI | bVII | bIII | Vm', 'bIII | bVI | IVm | Vm'),
    cadence: ['Vm', 'Im'],
  },
};
