/** One or two chords, held for as long as the groove lasts. */
import { bars, type Idiom } from '../idiom';

export const VAMP_HARMONY: Idiom = {
  major: {
    verse: bars('I9 | I9 | I9 | IV9', 'I7 | I7 | IV9 | I7'),
    chorus: bars('IV9 | IV9 | I9 | I9', 'IV9 | bVII9 | I9 | I9'),
    bridge: bars('IIm7 | IIIm7 | IV9 | V9', 'VIm7 | II9 | IV9 | V9'),
    cadence: ['V9', 'I9'],
  },
  minor: {
    verse: bars('Im7 | Im7 | Im7 | IV9', 'Im7 | IV9 | Im7 | IV9'),
    chorus: bars('IV9 | IV9 | Im7 | Im7', 'bIII | IV9 | Im7 | Im7'),
    bridge: bars('bVImaj7 | Vm7 | IVm7 | V7', 'IVm7 | IVm7 | bVI7 | V7'),
    cadence: ['Vm7', 'Im7'],
  },
};
