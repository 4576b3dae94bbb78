/** Two-five-one and its neighbours, in sevenths and ninths. */
import { bars, type Idiom } from '../idiom';

export const JAZZ_HARMONY: Idiom = {
  major: {
    verse: bars(
      'Imaj7 | VIm7 | IIm7 | V7',
      'Imaj7 | IVmaj7 | IIIm7 | IIm7 V7',
      'Imaj9 | I6 | IIm9 | V9',
    ),
    chorus: bars(
      'IIm9 | V9 | Imaj7 | VIm7',
      'IVmaj7 | IIIm7 | IIm7 | V9',
      'IVmaj7 | V7 | IIIm7 | VIm7',
    ),
    bridge: bars('IIIm7 | VIm7 | IIm9 | V7', 'VIm9 | IIIm7 | IVmaj7 | IIm7 V7'),
    cadence: ['V7', 'I6'],
  },
  minor: {
    verse: bars(
      'Im7 | IVm7 | IIm7b5 | V7',
      'Im9 | Im7 | IVm9 | Vm7',
      'Im7 | bVImaj7 | IVm7 | Vm7',
    ),
    chorus: bars(
      'IVm7 | bVII7 | bIIImaj7 | bVImaj7',
      'bVImaj7 | Vm7 | IVm9 | Im7',
      'IVm9 | bVII9 | Im7 | bVImaj7',
    ),
    bridge: bars(
      'bVImaj7 | bIIImaj7 | IIm7b5 | V7',
      'bIIImaj7 | bVImaj7 | IVm7 | Vm7',
    ),
    cadence: ['V7', 'Im7'],
  },
};
