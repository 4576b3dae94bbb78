/** A half-time clap, hat rolls and an 808. */
import { FILLS } from '../../library/fills';
import { GROOVES } from '../../library/grooves';
import { LOOP_HARMONY } from '../../library/harmonies/loop';
import { answers, lead, PLAYERS } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

export const TRAP: Style = {
  id: 'trap',
  name: 'Trap',
  about: 'Rap over booming bass',
  keywords: ['hip hop', 'hiphop', '808', 'beat'],
  tempo: { min: 128, max: 156 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: LOOP_HARMONY,
  melody: {
    syncopation: 0.5,
    pace: 3.7,
    pentatonic: 0.85,
    melisma: 0.2,
    rap: true,
  },
  vocal: {
    register: 'lower',
    vibrato: 0.1,
    scoop: 0.25,
    breathiness: 0.2,
    reverb: 0.3,
    echo: 0.45,
  },
  band: {
    roomSec: 2,
    openers: ['keys'],
    core: [
      {
        role: 'drums',
        sound: KITS.deepMachine,
        channel: { gainDb: 1 },
        plays: GROOVES.trap,
        fills: FILLS.stutter,
        trimDb: { kick: -4, clap: -2, snare: -4, hat: 2, openHat: 2 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.boomBass,
        channel: { gainDb: 4 },
        centre: 33,
        plays: {
          0: 'o - - -',
          1: 'X - - - | -. .x - -.',
          2: 'X- -- -. .x | -. X- -- -. | X- -- -. x- | -. .X -. x-',
          3: 'X- -- -. .x | -. X- -- 8. | X- -- -. x- | -. .X -. 85',
        },
      },
      {
        role: 'keys',
        sound: SYNTHS.bell,
        channel: { gainDb: -5, pan: 0.25, echo: 0.2 },
        voicing: 'triad',
        centre: 72,
        touch: 'ring',
        plays: {
          0: '1 3 2 3',
          1: ['1- -3 -- 2- | 1- -3 -- 42', '3- 2- 1- -2 | 3- 4- 1- --'],
          3: '13 24 -3 23',
        },
      },
      lead(SOUNDS.flute, 77, { gainDb: 1.5, echo: 0.3 }),
      lead(SYNTHS.softLead, 72),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        channel: { gainDb: -12, lowPassHz: 900 },
        centre: 58,
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -7, pan: -0.4, lowPassHz: 2200, chorus: 0.3 },
        voicing: 'open',
        centre: 60,
        touch: 'ring',
        plays: { 2: 'x - - -', 4: 'x- -o -- o-' },
      },
      answers(SYNTHS.pluck, 76, { pan: -0.45 }),
      PLAYERS.riser,
      PLAYERS.highStrings,
    ],
  },
};
