/** Slow changes with no leading note to hurry them. */
import { bars, type Idiom } from '../idiom';

export const FLOATING_HARMONY: Idiom = {
  major: {
    verse: bars(
      'Iadd9 | Iadd9 | IVmaj7 | IVmaj7',
      'Imaj7 | Imaj7 | VIm7 | IVadd9',
    ),
    chorus: bars(
      'IVadd9 | Iadd9 | VIm7 | Vsus4',
      'VIm7 | IVmaj7 | Iadd9 | Iadd9',
    ),
    bridge: bars(
      'IIm7 | IIm7 | IVmaj7 | Vsus4',
      'VIm7 | IIIm7 | IVmaj7 | IVmaj7',
    ),
    cadence: ['IVadd9', 'Iadd9'],
  },
  minor: {
    verse: bars('Im9 | Im9 | bVImaj7 | bVImaj7', 'Im7 | Im7 | IVm9 | IVm9'),
    chorus: bars(
      'bVImaj7 | bIIIadd9 | bVIIsus2 | Im7',
      'IVm9 | bVImaj7 | Im7 | Im7',
    ),
    bridge: bars(
      'bIIImaj7 | bVImaj7 | IVm7 | Vm7',
      'IVm7 | IVm7 | bVIIsus2 | bVIIsus2',
    ),
    cadence: ['bVImaj7', 'Im7'],
  },
};
