/** Music for children. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const CHILDREN: readonly Style[] = [
  {
    id: 'music-box',
    name: 'Music box',
    keywords: ['lullaby', 'waltz', 'bedtime', 'baby', 'sleep', 'nursery'],
    tempo: { min: 72, max: 100 },
    beatsPerBar: 3,
    swing: 0.5,
    harmony: HARMONIES.nursery,
    melody: { syncopation: 0, pace: 1.8, pentatonic: 0.45 },
    vocal: {
      register: 'higher',
      vibrato: 0.3,
      scoop: 0.15,
      breathiness: 0.65,
      reverb: 0.55,
      echo: 0.1,
    },
  },
];
