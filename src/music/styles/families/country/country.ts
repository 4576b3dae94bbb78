/** The train beat, a boom-chick guitar and a crying steel. */
import { FILLS } from '../../library/fills';
import { COUNTRY_HARMONY } from '../../library/harmonies/country';
import { answers, lead } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const COUNTRY: Style = {
  id: 'country',
  name: 'Country',
  about: 'Train beat and steel guitar',
  keywords: [
    'nashville',
    'honky-tonk',
    'americana',
    'cowboy',
    'western',
    'country and western',
    'country rock',
  ],
  tempo: { min: 100, max: 128 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: COUNTRY_HARMONY,
  melody: { syncopation: 0.25, pace: 3.1, pentatonic: 0.85, melisma: 0.35 },
  vocal: {
    register: 'lower',
    vibrato: 0.3,
    scoop: 0.75,
    breathiness: 0.15,
    reverb: 0.25,
    echo: 0.2,
  },
  band: {
    roomSec: 1.2,
    openers: ['guitar'],
    tag: 'X. .X -. X.',
    core: [
      {
        role: 'drums',
        sound: KITS.brushes,
        channel: { gainDb: -4 },
        plays: {
          1: { kick: 'x . x .', snare: 'ooxo', pedal: '.o' },
          3: { kick: 'X x X x', snare: 'ooXo', pedal: '.x' },
        },
        fills: FILLS.train,
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 2, lowPassHz: 1200 },
        centre: 37,
        plays: {
          0: 'x - 5 -',
          1: 'x. 5. x. 5.',
          3: 'X. 5. X. 5. | X. 5. X3 5a',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -8.5, pan: -0.45 },
        grip: 'open',
        touch: 'ring',
        plays: { 0: 'B ou b ou', 1: 'Bo bo Bo bo', 3: 'B.xu b.xu B.xu b.xu' },
      },
      lead(SOUNDS.cleanGuitar, 64, { echo: 0.2 }),
      lead(SOUNDS.fiddle, 74, { gainDb: 5.5 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SYNTHS.steelSlide,
        channel: { gainDb: -8, pan: 0.45 },
        voicing: 'triad',
        centre: 70,
        plays: { 0: 'o - - -', 1: '. . . . | . . o -', 3: 'x - - -' },
      },
      {
        role: 'guitar',
        sound: SOUNDS.mutedGuitar,
        channel: { gainDb: -9, pan: 0.65 },
        grip: 'high',
        plays: { 2: '.x' },
      },
      answers(SOUNDS.fiddle, 74, { gainDb: 1 }),
      {
        role: 'keys',
        sound: SOUNDS.honkyTonk,
        channel: { gainDb: -12, pan: -0.6 },
        voicing: 'triad',
        centre: 72,
        plays: { 4: '.x .x .x 123.' },
      },
    ],
  },
};
