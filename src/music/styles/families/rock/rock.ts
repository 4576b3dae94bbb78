/** Driving eighths, with palm-muted verses. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { ROCK_HARMONY } from '../../library/harmonies/rock';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const ROCK: Style = {
  id: 'rock',
  name: 'Rock',
  about: 'Driving guitars and big drums',
  keywords: ['electric guitar', 'band', 'anthem', 'loud', 'indie', 'grunge'],
  tempo: { min: 108, max: 148 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: ROCK_HARMONY,
  melody: { syncopation: 0.45, pace: 3.1, pentatonic: 0.75, melisma: 0.2 },
  vocal: {
    register: 'lower',
    vibrato: 0.3,
    scoop: 0.55,
    breathiness: 0.1,
    reverb: 0.28,
    echo: 0.25,
  },
  band: {
    roomSec: 1.2,
    openers: ['guitar'],
    tag: 'X. .X -. XX',
    core: [
      {
        role: 'drums',
        sound: KITS.power,
        channel: { gainDb: -2.5 },
        plays: GROOVES.rock,
        fills: FILLS.toms,
        trimDb: { ride: -3, openHat: -1.5, crash: -1.5, snare: 1 },
      },
      {
        role: 'bass',
        sound: SOUNDS.pickedBass,
        channel: { gainDb: -1, drive: 0.15 },
        centre: 35,
        plays: {
          0: 'x - - -',
          1: 'X- -- Xx -- | X- -- Xx -a',
          2: 'Xx xx Xx xx | Xx xx Xx xa',
          3: 'X- -X -- Xx | xX -X -- xa',
          4: 'Xx xX xx Xa | Xx xX x8 5a',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.drivenGuitar,
        channel: { gainDb: -4.5, pan: -0.6, lowPassHz: 3600 },
        grip: 'power',
        plays: {
          0: 'x - - -',
          1: ['xm mm mm mm', 'xm mx mm xm'],
          2: ['X- mm X- mm', 'Xm mX mm Xm'],
          3: ['X- -X -- X- | -X -X -- xx', 'X- xX -x Xx'],
          4: 'Xx xX xx Xx',
        },
      },
      lead(SOUNDS.drivenGuitar, 71, { pan: 0.1, reverb: 0.3, echo: 0.25 }),
      lead(SOUNDS.rockOrgan, 74, { gainDb: 3 }),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.distortedGuitar,
        channel: { gainDb: -6.5, pan: 0.75, lowPassHz: 3600 },
        grip: 'power',
        plays: { 3: 'X- -X -- -- | X- -X -- x-', 4: 'X- xX -x X-' },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -9, pan: 0.6, chorus: 0.35 },
        grip: 'open',
        touch: 'ring',
        plays: {
          0: 'B3 21 -2 32',
          1: 'x - - -',
          2: ['B3 21 -2 32', 'B2 3B 23 12'],
          3: '.',
        },
      },
      answers(SOUNDS.drivenGuitar, 71, { gainDb: -1, pan: 0.3, reverb: 0.25 }),
      {
        ...PLAYERS.pad,
        sound: SOUNDS.rockOrgan,
        channel: { gainDb: -13, pan: -0.25 },
        centre: 69,
        plays: { 0: HELD, 1: '.', 4: HELD },
      },
      {
        ...PLAYERS.shaker,
        plays: {
          3: { tambourine: '. x . x' },
          4: { tambourine: 'xo Xo xo Xo' },
        },
      },
    ],
  },
};
