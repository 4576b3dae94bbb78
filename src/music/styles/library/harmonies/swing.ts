/** Turnarounds and chains of dominants from the standards. */
import { bars, type Idiom } from '../idiom';

export const SWING_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I6 | VIm7 | IIm7 | V7',
      'I6 | II7 | IIm7 V7 | I6',
      'Imaj7 | VI7 | IIm7 | V7',
    ),
    chorus: bars(
      'IIm7 | V7 | Imaj7 | VI7',
      'IV6 | IVm6 | I6 | VI7 | II7 | V7 | I6 | I7',
    ),
    bridge: bars('III7 | VI7 | II7 | V7', 'Vm7 I7 | IVmaj7 | II7 | V7'),
    cadence: ['V7', 'I6'],
  },
  minor: {
    verse: bars('Im6 | Im6 | IIm7b5 | V7', 'Im6 | IVm6 | Im6 | V7'),
    chorus: bars('IVm7 | bVII7 | bIIImaj7 | V7', 'IVm6 | Im6 | bVI7 | V7'),
    bridge: bars('I7 | IVm7 | bVI7 | V7', 'bVII7 | bIIImaj7 | IIm7b5 | V7'),
    cadence: ['V7', 'Im6'],
  },
};
