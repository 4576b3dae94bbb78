/** Hip-hop beats. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const HIP_HOP: readonly Style[] = [
  {
    id: 'trap',
    name: 'Trap',
    keywords: ['hip-hop', 'hip hop', 'rap', '808', 'beat'],
    tempo: { min: 128, max: 156 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.loop,
    melody: { syncopation: 0.5, pace: 3.7, pentatonic: 0.85 },
    vocal: {
      register: 'lower',
      vibrato: 0.1,
      scoop: 0.25,
      breathiness: 0.2,
      reverb: 0.3,
      echo: 0.45,
    },
  },
];
