/** Caribbean styles. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const CARIBBEAN: readonly Style[] = [
  {
    id: 'reggae',
    name: 'Reggae',
    keywords: ['jamaican', 'island', 'dub', 'ska', 'tropical'],
    tempo: { min: 132, max: 164 },
    beatsPerBar: 4,
    swing: 0.58,
    harmony: HARMONIES.roots,
    melody: { syncopation: 0.5, pace: 2.9, pentatonic: 0.7 },
    vocal: {
      register: 'lower',
      vibrato: 0.25,
      scoop: 0.5,
      breathiness: 0.2,
      reverb: 0.3,
      echo: 0.5,
    },
  },
];
