/** Dark, slow-moving loops to rap over. */
import { bars, type Idiom } from '../idiom';

export const LOOP_HARMONY: Idiom = {
  major: {
    verse: bars(
      'Imaj7 | Imaj7 | VIm7 | VIm7',
      'IVmaj7 | IIIm7 | VIm | I',
      'I | IIIm | VIm | VIm',
    ),
    chorus: bars(
      'IVmaj7 | V | VIm | I',
      'VIm | IV | I | IIIm',
      'IVmaj7 | IVmaj7 | I | V',
    ),
    bridge: bars('IIm7 | IIm7 | IIIm7 | V', 'VIm | IIIm | IVmaj7 | V'),
    cadence: ['IV', 'I'],
  },
  minor: {
    verse: bars(
      'Im | Im | bVI | Vm',
      'Im | Im | IVm | Vm',
      'Im | bVI | Im | Vm',
    ),
    chorus: bars(
      'Im | bVI | IVm | Vm',
      'bVI | IVm | Im | Im',
      'bVI | Vm | Im | bIII',
    ),
    bridge: bars('IVm | IVm | bVI | Vm', 'bVI | bVII | IVm | Vm'),
    cadence: ['Vm', 'Im'],
  },
};
