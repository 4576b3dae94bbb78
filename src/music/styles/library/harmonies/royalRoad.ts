/** Four, five, three, six and its relatives, as Japanese and Korean pop use them. */
import { bars, type Idiom } from '../idiom';

export const ROYAL_ROAD_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | V | VIm7 | IIIm7',
      'VIm | IV | V | I',
      'Iadd9 | IIIm7 | IVmaj7 | V',
    ),
    chorus: bars('IVmaj7 | V7 | IIIm7 | VIm7', 'IVmaj7 | III7 | VIm7 | Vm7 I7'),
    bridge: bars('IIm7 | IIIm7 | IVm | V', 'VIm | IIIm | bVI | bVII'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars('Im | bVI | bVII | bIII', 'Im7 | Vm7 | bVImaj7 | bVII'),
    chorus: bars('bVImaj7 | bVII | Vm7 | Im7', 'bVImaj7 | V7 | Im7 | bIII'),
    bridge: bars('IVm7 | Vm7 | bVImaj7 | V7', 'IVm7 | bVII | bIII | V7'),
    cadence: ['V7', 'Im'],
  },
};
