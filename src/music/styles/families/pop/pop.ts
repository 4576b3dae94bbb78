/** Radio pop: piano and a backbeat, with four on the floor at the peak. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { POP_HARMONY } from '../../library/harmonies/pop';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const POP: Style = {
  id: 'pop',
  name: 'Pop',
  about: 'Piano and a bright backbeat',
  keywords: ['radio', 'catchy', 'chart', 'upbeat'],
  tempo: { min: 92, max: 124 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: POP_HARMONY,
  melody: { syncopation: 0.45, pace: 3, pentatonic: 0.55, melisma: 0.35 },
  vocal: {
    register: 'higher',
    vibrato: 0.4,
    scoop: 0.45,
    breathiness: 0.3,
    reverb: 0.35,
    echo: 0.3,
  },
  band: {
    roomSec: 1.5,
    openers: ['keys'],
    tag: 'X- -X -- X.',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -3 },
        plays: GROOVES.pop,
        fills: FILLS.toms,
        trimDb: { kick: 2.5, rim: 2, hat: -1.5, openHat: -2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 0.5 },
        centre: 35,
        plays: {
          0: 'o - - -',
          1: 'X- -x -- -.',
          2: ['X- .x x- .a', 'X- ...x -x -a'],
          3: 'X- -x Xx -a | X- -x X5 8a',
          4: 'Xx xx Xx xa',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -7.5, pan: -0.25 },
        voicing: 'close',
        centre: 60,
        touch: 'ring',
        plays: {
          0: 'X - x -',
          1: ['x- -o -- --', 'x- -o -- o-'],
          2: ['x o x o', 'x- -x -3 42'],
          3: ['X- -x -- x- | X- -x -o x-', 'X- x- X- xo'],
          4: 'Xo ox oo xo',
        },
      },
      lead(SYNTHS.softLead, 74),
      lead(SOUNDS.piano, 76, { gainDb: 3, echo: 0.2 }),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.steelGuitar,
        channel: { gainDb: -11, pan: 0.6, highPassHz: 180 },
        grip: 'open',
        touch: 'ring',
        plays: {
          2: ['B3 23 13 23', 'B2 31 b2 31'],
          3: ['X. xu .U xu', 'X. x..u .ux. x.xu'],
          4: 'X.xu X.xu .uxu X.xu',
        },
      },
      { ...PLAYERS.pad, plays: { 0: HELD, 1: '.', 3: HELD } },
      answers(SOUNDS.electricPiano, 76, { pan: 0.35 }),
      PLAYERS.shaker,
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -10, pan: -0.65, chorus: 0.4, echo: 0.3 },
        grip: 'high',
        touch: 'ring',
        plays: { 3: '32 13 21 32' },
      },
      { ...PLAYERS.highStrings, plays: { 4: HELD } },
    ],
  },
};
