/** Loops of sevenths and ninths that seldom rest on the tonic. */
import { bars, type Idiom } from '../idiom';

export const NEO_SOUL_HARMONY: Idiom = {
  major: {
    verse: bars(
      'IIm9 | V9 | Imaj9 | VIm9',
      'Imaj9 | IIIm7 | IVmaj9 | IVmaj9',
      'IIm9 | IIIm7 | IIm9 | Imaj9',
    ),
    chorus: bars(
      'IVmaj9 | IIIm7 | IIm9 | Imaj9',
      'IVmaj7 | III7 | VIm9 | Vm7 I7',
    ),
    bridge: bars('VIm9 | IIIm7 | IIm9 | V9', 'IIm9 | IIIm7 | IVmaj9 | IVm6'),
    cadence: ['V9', 'Imaj9'],
  },
  minor: {
    verse: bars('Im9 | IVm9 | Im9 | Vm7', 'Im9 | Im9 | bVImaj9 | Vm7'),
    chorus: bars('IVm9 | Vm7 | Im9 | Im9', 'bVImaj9 | V7 | Im9 | bIIImaj7'),
    bridge: bars(
      'bIIImaj9 | bVImaj9 | IVm9 | Vm7',
      'IVm9 | bVII9 | bIIImaj9 | V7',
    ),
    cadence: ['Vm7', 'Im9'],
  },
};
