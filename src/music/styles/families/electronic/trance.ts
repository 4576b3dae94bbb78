/** A rolling bass and gated saws that climb to the drop. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { POP_HARMONY } from '../../library/harmonies/pop';
import { answers, lead, PLAYERS } from '../../library/players';
import {
  BACKBEAT,
  FOUR_ON_THE_FLOOR,
  HELD,
  OFF_BEATS,
  SOFT_BACKBEAT,
} from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: FOUR_ON_THE_FLOOR,
  hat: OFF_BEATS,
  shaker: 'ooxo',
};

export const TRANCE: Style = {
  id: 'trance',
  name: 'Trance',
  about: 'Soaring, racing synths',
  keywords: ['edm', 'techno', 'rave', 'eurodance'],
  tempo: { min: 132, max: 140 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: POP_HARMONY,
  melody: { syncopation: 0.35, pace: 2.4, pentatonic: 0.4, melisma: 0.2 },
  vocal: {
    register: 'higher',
    vibrato: 0.3,
    scoop: 0.2,
    breathiness: 0.45,
    reverb: 0.65,
    echo: 0.65,
  },
  band: {
    roomSec: 2.8,
    openers: ['drums', 'bass'],
    core: [
      {
        role: 'drums',
        sound: KITS.punchyMachine,
        channel: { gainDb: -1.5 },
        plays: {
          1: GROOVE,
          2: { ...GROOVE, clap: SOFT_BACKBEAT },
          3: {
            ...GROOVE,
            clap: BACKBEAT,
            hat: 'xo.o',
            openHat: OFF_BEATS,
            ride: 'x',
          },
        },
        fills: FILLS.snareRoll,
        trimDb: { kick: -1, clap: -4, snare: -3, hat: 3, openHat: 3, ride: 3 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.pulseBass,
        channel: { gainDb: 0.5, pump: 0.4 },
        centre: 36,
        plays: { 0: 'o - - -', 1: '.X', 2: '.xXx' },
      },
      {
        role: 'keys',
        sound: SYNTHS.pluck,
        channel: { gainDb: -8.5, echo: 0.45, pump: 0.35, pan: 0.2 },
        voicing: 'triad',
        centre: 69,
        plays: { 0: '1.3. 2.4. 1.3. 2.43', 1: '1314 1314 1315 1413' },
      },
      lead(SYNTHS.wideSaws, 76, { echo: 0.4, pump: 0.3 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SYNTHS.wideSaws,
        channel: { gainDb: -5, pump: 0.6 },
        voicing: 'open',
        centre: 67,
        plays: { 0: 'o - - -', 1: '.', 3: 'x.xx .xx. x.xx .x.x' },
      },
      PLAYERS.riser,
      {
        ...PLAYERS.pad,
        sound: SYNTHS.glassPad,
        channel: { gainDb: -10, pump: 0.7 },
        centre: 64,
        plays: { 1: HELD },
      },
      answers(SOUNDS.piano, 81),
    ],
  },
};
