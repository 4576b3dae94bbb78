/** Songs around an acoustic guitar. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const FOLK: readonly Style[] = [
  {
    id: 'folk',
    name: 'Folk',
    keywords: [
      'acoustic',
      'guitar',
      'campfire',
      'country',
      'singer-songwriter',
    ],
    tempo: { min: 84, max: 118 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.folk,
    melody: { syncopation: 0.2, pace: 2.8, pentatonic: 0.7 },
    vocal: {
      register: 'lower',
      vibrato: 0.3,
      scoop: 0.3,
      breathiness: 0.3,
      reverb: 0.28,
      echo: 0.05,
    },
  },
];
