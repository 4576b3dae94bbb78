/** Long descending sequences, after Pachelbel. */
import { bars, type Idiom } from '../idiom';

export const CANON_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | V | VIm | IIIm | IV | I | IIm7 | V',
      'Iadd9 | VIm7 | IVadd9 | Vsus4 V',
    ),
    chorus: bars(
      'IV | V | IIIm7 | VIm7 | IIm7 | V | I | I',
      'VIm7 | IIIm7 | IVadd9 | I',
    ),
    bridge: bars('IIm7 | VIm7 | IV | Vsus4 V', 'VIm | V | IV | Vsus4 V'),
    cadence: ['Vsus4', 'Iadd9'],
  },
  minor: {
    verse: bars(
      'Im | Vm7 | bVI | bIII | IVm7 | Im | IVm7 | Vm7',
      'Im7 | bVII | bIII | Vm7',
    ),
    chorus: bars(
      'bVI | bVII | Vm7 | Im7 | IVm7 | bVII | Im | Im',
      'IVm7 | bVII | bIII | Im7',
    ),
    bridge: bars('bVI | bIII | IVm7 | Vm7', 'bIII | bVII | IVm7 | Vm7'),
    cadence: ['Vm7', 'Im'],
  },
};
