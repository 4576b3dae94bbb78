/** Dance music made of synthesisers and drum machines. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const ELECTRONIC: readonly Style[] = [
  {
    id: 'house',
    name: 'House',
    keywords: ['dance', 'electronic', 'edm', 'club', 'techno', 'disco'],
    tempo: { min: 118, max: 128 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.club,
    melody: { syncopation: 0.6, pace: 2.8, pentatonic: 0.65 },
    vocal: {
      register: 'higher',
      vibrato: 0.25,
      scoop: 0.3,
      breathiness: 0.35,
      reverb: 0.45,
      echo: 0.55,
    },
  },
];
