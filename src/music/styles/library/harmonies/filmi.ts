/** Chords that circle a drone, coloured by the ragas Khamaj and Bhairavi. */
import { bars, type Idiom } from '../idiom';

export const FILMI_HARMONY: Idiom = {
  major: {
    verse: bars('I | I | bVII | I', 'I | I | IV | I'),
    chorus: bars('IV | V | I | I', 'I | bVII | IV | I', 'VIm | V | IV | I'),
    bridge: bars('IIm | bVII | IV | V', 'VIm | IIm | bVII | V'),
    cadence: ['bVII', 'I'],
  },
  minor: {
    verse: bars('Im | Im | bVII | Im', 'Im | Im | bII | Im'),
    chorus: bars('bVI | bVII | Im | Im', 'IVm | bVII | bVI | Im'),
    bridge: bars('bIII | bVII | bVI | V', 'IVm | bIII | bII | bVII'),
    cadence: ['bVII', 'Im'],
  },
};
