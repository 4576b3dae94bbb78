/** Latin American styles. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const LATIN: readonly Style[] = [
  {
    id: 'bossa-nova',
    name: 'Bossa nova',
    keywords: ['bossa', 'brazilian', 'latin', 'jazz', 'lounge', 'samba'],
    tempo: { min: 116, max: 144 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.jazz,
    melody: { syncopation: 0.65, pace: 2.7, pentatonic: 0.15 },
    vocal: {
      register: 'higher',
      vibrato: 0.15,
      scoop: 0.2,
      breathiness: 0.6,
      reverb: 0.3,
      echo: 0.05,
    },
  },
];
