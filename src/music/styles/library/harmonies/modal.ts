/** The Mixolydian and Dorian shuttles of Irish, Scottish and sailors' tunes. */
import { bars, type Idiom } from '../idiom';

export const MODAL_HARMONY: Idiom = {
  major: {
    verse: bars('I | I | bVII | I', 'I | IV | I | V', 'I | VIm | bVII | I'),
    chorus: bars('IV | I | bVII | I', 'IV | I | VIm | V', 'I | V | IV | I'),
    bridge: bars('VIm | IV | I | V', 'IIm | IV | bVII | V'),
    cadence: ['V', 'I'],
  },
  minor: {
    verse: bars(
      'Im | Im | bVII | Im',
      'Im | bVII | Im | Vm',
      'Im | Im | IVm | Im',
    ),
    chorus: bars(
      'bVI | bIII | IVm | Im',
      'bIII | bVII | Im | Vm',
      'bIII | bVII | IV | Im',
    ),
    bridge: bars('bVII | bIII | bVII | Vm', 'bVI | bVII | bIII | Vm'),
    cadence: ['bVII', 'Im'],
  },
};
