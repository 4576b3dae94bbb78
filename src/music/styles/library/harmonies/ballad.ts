/** Pop chords, softened with added ninths, sevenths and suspensions. */
import { bars, type Idiom } from '../idiom';

export const BALLAD_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I | IIIm7 | IV | V',
      'Iadd9 | VIm7 | IVadd9 | V',
      'I | V | VIm7 | IVmaj7',
      'I | IVadd9 | VIm7 | Vsus4 V',
    ),
    chorus: bars(
      'IVmaj7 | V | IIIm7 | VIm7',
      'IV | I | IIm7 | V',
      'VIm7 | IVadd9 | I | V',
    ),
    bridge: bars(
      'IIm7 | IIIm7 | IVmaj7 | Vsus4 V',
      'VIm | IIIm7 | IIm7 | Vsus4 V',
    ),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars(
      'Im | bVImaj7 | bIII | bVII',
      'Im | IVm7 | bVII | bIII',
      'Im | Vm7 | bVImaj7 | bVII',
    ),
    chorus: bars(
      'bVImaj7 | bVII | Vm7 | Im',
      'IVm7 | bVII | bIII | bVImaj7',
      'bVI | bIII | IVm7 | Im',
    ),
    bridge: bars('IVm7 | Vm7 | bVImaj7 | bVII', 'bVImaj7 | bIII | IVm7 | Vm7'),
    cadence: ['Vm7', 'Im'],
  },
};
