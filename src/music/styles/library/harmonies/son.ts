/** Montuno vamps that go out to the dominant and back, two chords to a clave. */
import { bars, type Idiom } from '../idiom';

export const SON_HARMONY: Idiom = {
  major: {
    verse: bars('I | IIm V7 | IIm V7 | I', 'I VIm | IIm V7 | I VIm | IIm V7'),
    chorus: bars('I IV | V IV | I IV | V IV', 'IIm V7 | I IV | IIm V7 | I'),
    bridge: bars('IV | IIIm VI7 | IIm | V7', 'VIm | II7 | IIm | V7'),
    cadence: ['V7', 'I'],
  },
  minor: {
    verse: bars(
      'Im | IVm V7 | IVm V7 | Im',
      'Im bVII | bVI V7 | Im bVII | bVI V7',
    ),
    chorus: bars(
      'Im IVm | V7 IVm | Im IVm | V7 IVm',
      'IVm bVII | bIII bVI | IIm7b5 V7 | Im',
    ),
    bridge: bars('IVm | bIII | bVI | V7', 'bVII | bIII | IIm7b5 | V7'),
    cadence: ['V7', 'Im'],
  },
};
