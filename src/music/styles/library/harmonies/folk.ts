/** Open chords that keep coming home. */
import { bars, type Idiom } from '../idiom';

export const FOLK_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | IV | I | V',
      'I | I | IV | V',
      'I | VIm | IV | I',
      'I | IIm | IV | I',
    ),
    chorus: bars('IV | I | V | I', 'IV | V | I | VIm', 'IV | I | VIm | V'),
    bridge: bars('VIm | IIIm | IV | V', 'IIm | VIm | IV | V'),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars(
      'Im | bVII | Im | Vm',
      'Im | bIII | bVII | Im',
      'Im | IVm | Im | bVII',
    ),
    chorus: bars(
      'bIII | bVII | Im | Vm',
      'bVI | bIII | bVII | Im',
      'IVm | Im | bVI | bVII',
    ),
    bridge: bars('IVm | bIII | bVI | bVII', 'bVI | bVII | bIII | Vm'),
    cadence: ['bVII', 'Im'],
  },
};
