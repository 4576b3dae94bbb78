/** The eighties at night: a pulsing bass, a huge snare and brassy pads. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { POP_HARMONY } from '../../library/harmonies/pop';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HELD, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = { kick: 'X . X .', snare: BACKBEAT, hat: 'xo' };

export const SYNTHWAVE: Style = {
  id: 'synthwave',
  name: 'Synthwave',
  about: 'Neon eighties synths',
  keywords: [
    'synth-pop',
    'synthpop',
    'synth',
    'retrowave',
    'new wave',
    'eighties',
    '80s',
    '1980s',
  ],
  tempo: { min: 96, max: 118 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: POP_HARMONY,
  melody: { syncopation: 0.35, pace: 2.6, pentatonic: 0.45, melisma: 0.15 },
  vocal: {
    register: 'lower',
    vibrato: 0.25,
    scoop: 0.3,
    breathiness: 0.4,
    reverb: 0.6,
    echo: 0.5,
  },
  band: {
    roomSec: 2.4,
    openers: ['bass'],
    tag: 'X. X. .X X.',
    core: [
      {
        role: 'drums',
        sound: KITS.punchyMachine,
        channel: { gainDb: 0, reverb: 0.22 },
        plays: {
          1: GROOVE,
          3: {
            ...GROOVE,
            kick: 'X . Xx .',
            hat: 'xoxo',
            tambourine: SOFT_BACKBEAT,
          },
        },
        fills: FILLS.machineToms,
        trimDb: { kick: -2, hat: 2 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.pulseBass,
        channel: { gainDb: 1.5, pump: 0.25 },
        centre: 35,
        plays: { 0: 'x - - -', 1: 'Xx', 3: 'Xoxo xoxo Xoxo xo8o' },
      },
      {
        role: 'keys',
        sound: SYNTHS.synthBrass,
        channel: { gainDb: -7.5, chorus: 0.6 },
        voicing: 'open',
        centre: 63,
        plays: { 0: 'o - - -', 3: 'X- -x -- -- | X- -x -- x-' },
      },
      lead(SYNTHS.squareLead, 74),
      lead(SOUNDS.altoSax, 69, { gainDb: 4, reverb: 0.5 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SYNTHS.pluck,
        channel: { gainDb: -12.5, pan: -0.5, echo: 0.4 },
        voicing: 'triad',
        centre: 74,
        plays: { 2: '12 34 12 34', 3: '1234 5432 1234 5432' },
      },
      answers(SOUNDS.fmPiano, 79),
      {
        ...PLAYERS.pad,
        channel: { gainDb: -10.5, chorus: 0.5 },
        centre: 60,
        plays: { 1: HELD },
      },
      {
        role: 'guitar',
        sound: SOUNDS.cleanGuitar,
        channel: { gainDb: -10.5, pan: 0.6, chorus: 0.7, echo: 0.35 },
        grip: 'high',
        touch: 'ring',
        plays: { 4: 'x - -1 23' },
      },
    ],
  },
};
