/** Four on the floor under open hats, an octave bass and strings in octaves. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { CLUB_HARMONY } from '../../library/harmonies/club';
import { answers, lead } from '../../library/players';
import {
  BACKBEAT,
  FOUR_ON_THE_FLOOR,
  OFF_BEATS,
  SOFT_BACKBEAT,
} from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: FOUR_ON_THE_FLOOR,
  snare: SOFT_BACKBEAT,
  hat: 'o.xo',
};

export const DISCO: Style = {
  id: 'disco',
  name: 'Disco',
  about: 'Strings on the dance floor',
  keywords: ['seventies', '70s', 'nu-disco', 'mirrorball'],
  tempo: { min: 112, max: 126 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: CLUB_HARMONY,
  melody: { syncopation: 0.55, pace: 3, pentatonic: 0.55, melisma: 0.35 },
  vocal: {
    register: 'higher',
    vibrato: 0.45,
    scoop: 0.4,
    breathiness: 0.3,
    reverb: 0.4,
    echo: 0.25,
  },
  band: {
    roomSec: 1.5,
    openers: ['drums', 'bass'],
    tag: 'X..X ..X. . XX',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -3 },
        plays: {
          0: { kick: 'x' },
          1: GROOVE,
          3: { ...GROOVE, snare: BACKBEAT, hat: 'xo..', openHat: OFF_BEATS },
        },
        fills: FILLS.pickup,
        trimDb: { kick: 3, openHat: -2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 0.5 },
        centre: 35,
        plays: {
          0: 'x - - -',
          1: 'X. .x X. 5a',
          2: 'X-8.',
          3: 'X-88 X-8. X-88 X-8a',
        },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -10, pan: 0.5, chorus: 0.2, highPassHz: 300 },
        grip: 'high',
        plays: {
          0: 'x-.u ..x. . .',
          1: 'x.uu ..xu .u.u x.u.',
          3: 'Xuou xuXu ouXu ouxu',
        },
      },
      lead(SOUNDS.strings, 77),
      lead(SOUNDS.brass, 70),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.electricPiano,
        channel: { gainDb: -10, pan: -0.45 },
        voicing: 'close',
        centre: 62,
        plays: { 0: 'x - - -', 2: 'x- -x -- .o' },
      },
      {
        role: 'keys',
        sound: SOUNDS.strings,
        channel: { gainDb: -8.5, pan: -0.3 },
        voicing: 'triad',
        centre: 72,
        inOctaves: true,
        plays: { 3: '3 - - - | 2 - -. 1234' },
      },
      answers(SOUNDS.brass, 70),
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -11, pan: 0.4 },
        plays: {
          2: { highConga: '. .x . .xx.', lowConga: '. . ...x .' },
          4: { highConga: '. .x . .xx.', clap: BACKBEAT, tambourine: 'ooxo' },
        },
      },
    ],
  },
};
