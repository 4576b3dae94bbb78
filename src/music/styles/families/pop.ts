/** Pop and its ballads. */
import { HARMONIES } from '../library/harmonies';
import type { Style } from '../style';

export const POP: readonly Style[] = [
  {
    id: 'pop',
    name: 'Pop',
    keywords: ['radio', 'catchy', 'chart', 'upbeat'],
    tempo: { min: 92, max: 124 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.pop,
    melody: { syncopation: 0.45, pace: 3, pentatonic: 0.55 },
    vocal: {
      register: 'higher',
      vibrato: 0.4,
      scoop: 0.45,
      breathiness: 0.3,
      reverb: 0.35,
      echo: 0.3,
    },
  },
  {
    id: 'piano-ballad',
    name: 'Piano ballad',
    keywords: ['piano', 'ballad', 'slow', 'strings', 'love song'],
    tempo: { min: 62, max: 86 },
    beatsPerBar: 4,
    swing: 0.5,
    harmony: HARMONIES.ballad,
    melody: { syncopation: 0.3, pace: 2.3, pentatonic: 0.35 },
    vocal: {
      register: 'higher',
      vibrato: 0.65,
      scoop: 0.45,
      breathiness: 0.4,
      reverb: 0.55,
      echo: 0.2,
    },
  },
];
