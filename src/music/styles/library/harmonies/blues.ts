/** Twelve bars and eight. A chorus may open on the twelve's last line, which a short verse leaves unplayed. */
import { bars, type Idiom } from '../idiom';

export const BLUES_HARMONY: Idiom = {
  major: {
    verse: bars(
      'I7 | IV7 | I7 | I7 | IV7 | IV7 | I7 | I7 | V7 | IV7 | I7 | V7',
      'I7 | I7 | I7 | I7 | IV7 | IV7 | I7 | I7 | V7 | IV7 | I7 | V7',
    ),
    chorus: bars(
      'V7 | IV7 | I7 | I7',
      'IV7 | IV7 | I7 | I7 | V7 | IV7 | I7 | V7',
    ),
    bridge: bars(
      'IV7 | IV7 | I7 | I7 | IV7 | IV7 | II7 | V7',
      'IV7 | I7 | II7 | V7',
    ),
    cadence: ['V7', 'I7'],
  },
  minor: {
    verse: bars(
      'Im7 | IVm7 | Im7 | Im7 | IVm7 | IVm7 | Im7 | Im7 | bVI7 | V7 | Im7 | V7',
      'Im7 | Im7 | Im7 | Im7 | IVm7 | IVm7 | Im7 | Im7 | Vm7 | IVm7 | Im7 | V7',
    ),
    chorus: bars(
      'bVImaj7 | V7 | Im7 | Im7',
      'IVm7 | IVm7 | Im7 | Im7 | bVI7 | V7 | Im7 | V7',
    ),
    bridge: bars('IVm7 | Im7 | bVImaj7 | V7', 'bIII | IVm7 | bVI7 | V7'),
    cadence: ['V7', 'Im7'],
  },
};
