/** Loops of sevenths, made to be repeated. */
import { bars, type Idiom } from '../idiom';

export const CLUB_HARMONY: Idiom = {
  major: {
    verse: bars(
      'VIm7 | IVmaj7 | I | V',
      'Imaj7 | IIIm7 | VIm7 | IVmaj7',
      'I | VIm7 | IIm7 | IVmaj7',
    ),
    chorus: bars(
      'IVmaj7 | V | VIm7 | I',
      'IVmaj7 | VIm7 | V | IIIm7',
      'IIm7 | IVmaj7 | I | V',
    ),
    bridge: bars('IIm7 | IIIm7 | IVmaj7 | V', 'VIm7 | IIIm7 | IVmaj7 | V'),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars(
      'Im7 | Im7 | bVImaj7 | bVII',
      'Im7 | Vm7 | IVm7 | Vm7',
      'Im9 | bIII | IVm7 | bVImaj7',
    ),
    chorus: bars(
      'bVImaj7 | bVII | Im7 | Vm7',
      'IVm7 | bVImaj7 | Im7 | bVII',
      'Im7 | bVImaj7 | bIII | bVII',
    ),
    bridge: bars(
      'IVm7 | Vm7 | bVImaj7 | bVII',
      'bVImaj7 | IVm7 | bVImaj7 | Vm7',
    ),
    cadence: ['bVII', 'Im'],
  },
};
