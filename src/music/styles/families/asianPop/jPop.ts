/** An anime opening: a racing band, busy piano and strings, on the royal road chords. */
import { FILLS } from '../../library/fills';
import { ROYAL_ROAD_HARMONY } from '../../library/harmonies/royalRoad';
import { answers, lead } from '../../library/players';
import {
  FOUR_ON_THE_FLOOR,
  OFF_BEATS,
  SOFT_BACKBEAT,
} from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const J_POP: Style = {
  id: 'j-pop',
  name: 'J-pop',
  about: 'Bright, fast and busy',
  keywords: ['jpop', 'anime', 'japanese', 'japanese pop', 'j-rock', 'city pop'],
  tempo: { min: 144, max: 176 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: ROYAL_ROAD_HARMONY,
  melody: { syncopation: 0.55, pace: 4, pentatonic: 0.45, melisma: 0.1 },
  vocal: {
    register: 'higher',
    vibrato: 0.35,
    scoop: 0.3,
    breathiness: 0.2,
    reverb: 0.3,
    echo: 0.25,
  },
  band: {
    roomSec: 1.4,
    openers: ['keys'],
    tag: 'X- -X -- X.',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -5 },
        plays: {
          1: {
            kick: 'X. ...x .x ..',
            snare: SOFT_BACKBEAT,
            hat: 'xo x.oo xo xoo.',
          },
          3: {
            kick: FOUR_ON_THE_FLOOR,
            snare: '. X ...o X | . X .x .X',
            pedal: 'x',
            openHat: OFF_BEATS,
          },
        },
        fills: FILLS.toms,
        trimDb: { kick: 2, openHat: -2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.pickedBass,
        channel: { gainDb: 0.5 },
        centre: 37,
        plays: { 0: 'x - - -', 1: 'X- ---x -x 5a', 3: 'X--x --8- x8 5a' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brightPiano,
        channel: { gainDb: -8.5, pan: -0.3 },
        voicing: 'close',
        centre: 67,
        touch: 'ring',
        plays: {
          0: '13 24 35 42',
          1: 'x- ---x -- 34',
          3: 'X--x --x- -- x- | X--x --x- -4 32',
        },
      },
      lead(SOUNDS.violin, 79, { gainDb: 5 }),
      lead(SYNTHS.squareLead, 77),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.drivenGuitar,
        channel: { gainDb: -8.5, pan: 0.65, lowPassHz: 3800 },
        grip: 'power',
        plays: { 2: 'mm', 3: 'X- -X -x xx' },
      },
      {
        role: 'keys',
        sound: SOUNDS.strings,
        channel: { gainDb: -8.5, pan: -0.5 },
        voicing: 'triad',
        centre: 74,
        inOctaves: true,
        plays: { 3: '3 - - 2 | 1 - 12 34' },
      },
      answers(SOUNDS.glockenspiel, 86),
      {
        role: 'guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -15, pan: -0.65, highPassHz: 220 },
        grip: 'open',
        touch: 'ring',
        plays: { 4: 'X xu .u xu' },
      },
    ],
  },
};
