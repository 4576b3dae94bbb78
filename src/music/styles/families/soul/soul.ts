/** Sixties Detroit: a snare on every beat, a tambourine and a bass that never sits still. */
import { FILLS } from '../../library/fills';
import { SOUL_HARMONY } from '../../library/harmonies/soul';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const SOUL: Style = {
  id: 'soul',
  name: 'Soul',
  about: 'Horns and tambourine',
  keywords: ['motown', 'northern soul', 'soulful', 'sixties', '60s'],
  tempo: { min: 108, max: 132 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: SOUL_HARMONY,
  melody: { syncopation: 0.5, pace: 3, pentatonic: 0.8, melisma: 0.6 },
  vocal: {
    register: 'higher',
    vibrato: 0.5,
    scoop: 0.6,
    breathiness: 0.2,
    reverb: 0.4,
    echo: 0.1,
  },
  band: {
    roomSec: 1.6,
    openers: ['bass', 'drums'],
    tag: 'X. .X -. X.',
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: -3 },
        plays: {
          1: { kick: 'X. .. x. .o', snare: 'o x o x', hat: 'x' },
          3: { kick: 'X. .x .x .x', snare: 'x X x X', ride: 'xo' },
        },
        fills: FILLS.pickup,
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 1, lowPassHz: 1100 },
        centre: 37,
        plays: {
          0: 'X- -5 8- --',
          1: ['X- -5 68 -5', 'X- .x 5- 6c'],
          3: 'X-.x 5-6- 8-.5 -3ac',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -9, pan: -0.35 },
        voicing: 'triad',
        centre: 64,
        plays: { 0: 'x - - -', 1: 'x- -x -- --', 3: 'X x X xo' },
      },
      lead(SOUNDS.brass, 69),
      lead(SOUNDS.baritoneSax, 52),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -9, pan: 0.55 },
        grip: 'high',
        plays: { 1: '. X... . X...' },
      },
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -7.5, pan: -0.45 },
        plays: {
          2: { tambourine: BACKBEAT },
          3: { tambourine: 'xo Xo xo Xo', clap: SOFT_BACKBEAT },
        },
      },
      answers(SOUNDS.brass, 69),
      {
        role: 'keys',
        sound: SOUNDS.vibraphone,
        channel: { gainDb: -10, pan: 0.4 },
        voicing: 'triad',
        centre: 74,
        touch: 'ring',
        plays: { 3: 'x - - -' },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.strings,
        channel: { gainDb: -7.5, pan: -0.5 },
        voicing: 'triad',
        centre: 77,
        plays: { 3: '3' },
      },
    ],
  },
};
