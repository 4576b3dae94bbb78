/** Bands of electric guitars, bass and drums. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const ROCK: readonly Style[] = [
  {
    id: 'rock',
    name: 'Rock',
    keywords: ['electric guitar', 'band', 'anthem', 'loud', 'punk'],
    tempo: { min: 108, max: 148 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.rock,
    melody: { syncopation: 0.45, pace: 3.1, pentatonic: 0.75 },
    vocal: {
      register: 'lower',
      vibrato: 0.3,
      scoop: 0.55,
      breathiness: 0.1,
      reverb: 0.28,
      echo: 0.25,
    },
  },
];
