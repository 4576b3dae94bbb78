/** Nineties rap: a hard, swung break under a chopped jazz loop. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { LOOP_HARMONY } from '../../library/harmonies/loop';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HELD, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: 'X ...x ..X. . | X.x. ...o .xX. .',
  snare: BACKBEAT,
  hat: 'xo',
};

export const BOOM_BAP: Style = {
  id: 'boom-bap',
  name: 'Boom bap',
  about: 'Rap over a dusty beat',
  keywords: [
    'rap',
    'old school',
    'old school hip hop',
    '90s hip hop',
    'freestyle',
  ],
  tempo: { min: 84, max: 96 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: LOOP_HARMONY,
  melody: {
    syncopation: 0.6,
    pace: 3.6,
    pentatonic: 0.9,
    melisma: 0.1,
    rap: true,
  },
  vocal: {
    register: 'lower',
    vibrato: 0.1,
    scoop: 0.25,
    breathiness: 0.1,
    reverb: 0.15,
    echo: 0.2,
  },
  band: {
    roomSec: 1,
    lilt: 0.59,
    openers: ['keys'],
    tag: 'X..X ..X.',
    core: [
      {
        role: 'drums',
        sound: KITS.power,
        channel: { gainDb: 2.5, lowPassHz: 8000, drive: 0.15, reverb: 0.04 },
        plays: {
          1: GROOVE,
          3: { ...GROOVE, hat: 'xo xo xo x.', openHat: '. . . .x' },
        },
        fills: FILLS.breakbeat,
        trimDb: { hat: -2, kick: 1.5 },
      },
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 1, lowPassHz: 600 },
        centre: 35,
        plays: {
          0: 'x - - .',
          1: 'X-. ...x --X- -.',
          3: 'X-x. ...x --X- -.5a',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -6.5, pan: -0.2, lowPassHz: 3000, highPassHz: 220 },
        voicing: 'close',
        centre: 64,
        plays: {
          0: 'x - - -',
          1: ['x--. ..o- -. .', 'x--x --.. . 4-3-'],
          3: 'X--x --.. x-.. 4-32',
        },
      },
      lead(SOUNDS.mutedTrumpet, 71, { echo: 0.3 }),
      lead(SOUNDS.vibraphone, 74),
    ],
    extras: [
      answers(SOUNDS.tenorSax, 63, { gainDb: 0 }),
      {
        role: 'keys',
        sound: SOUNDS.vibraphone,
        channel: { gainDb: -8, pan: 0.5, echo: 0.25 },
        voicing: 'triad',
        centre: 74,
        touch: 'ring',
        plays: { 2: '. . . . | . .3 2 1' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -12.5, pan: 0.3 },
        voicing: 'triad',
        centre: 72,
        plays: { 3: HELD },
      },
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -7.5, pan: -0.4 },
        plays: { 3: { tambourine: SOFT_BACKBEAT, shaker: 'o.xo' } },
      },
    ],
  },
};
