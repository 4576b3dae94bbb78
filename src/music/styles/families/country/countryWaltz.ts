/** A slow, lilting three, with brushes and a steel guitar. */
import { FILLS } from '../../library/fills';
import { COUNTRY_HARMONY } from '../../library/harmonies/country';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const COUNTRY_WALTZ: Style = {
  id: 'country-waltz',
  name: 'Country waltz',
  about: 'A slow sway in three',
  keywords: ['country ballad', 'cowboy waltz'],
  tempo: { min: 84, max: 112 },
  beatsPerBar: 3,
  swing: 0.62,
  harmony: COUNTRY_HARMONY,
  melody: { syncopation: 0.1, pace: 2.3, pentatonic: 0.8, melisma: 0.45 },
  vocal: {
    register: 'higher',
    vibrato: 0.45,
    scoop: 0.7,
    breathiness: 0.3,
    reverb: 0.35,
    echo: 0.1,
  },
  band: {
    roomSec: 1.6,
    isGentle: true,
    core: [
      {
        role: 'drums',
        sound: KITS.brushes,
        channel: { gainDb: -3.5 },
        plays: {
          1: { kick: 'x . .', snare: '. o o' },
          3: { kick: 'X . .', snare: '. xo x', ride: 'x o o' },
        },
        fills: FILLS.gentle,
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 1.5 },
        centre: 38,
        plays: { 0: 'x - -', 1: 'x - . | 5 - .', 3: 'X - . | 5 3 a' },
      },
      {
        role: 'guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -6.5, pan: -0.35 },
        grip: 'open',
        touch: 'ring',
        plays: { 0: 'B 32 1', 1: 'B o o', 3: 'B xu xu' },
      },
      lead(SOUNDS.fiddle, 72, { gainDb: 5.5 }),
      lead(SOUNDS.piano, 74),
    ],
    extras: [
      {
        role: 'keys',
        sound: SYNTHS.steelSlide,
        channel: { gainDb: -7, pan: 0.5 },
        voicing: 'triad',
        centre: 69,
        plays: { 0: 'o - -', 1: '.', 2: 'x - - | - - -' },
      },
      answers(SOUNDS.piano, 74),
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -9.5, pan: 0.3 },
        voicing: 'triad',
        centre: 64,
        plays: { 3: '. x x' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -12.5, pan: -0.5 },
        centre: 64,
        plays: { 4: HELD },
      },
    ],
  },
};
