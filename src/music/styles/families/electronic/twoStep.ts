/** Two-step: a kick that skips beats, shuffled hats and an organ bass. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { NEO_SOUL_HARMONY } from '../../library/harmonies/neoSoul';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, HELD } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import { SYNTH_BASSES } from '../../library/synthBasses';
import { SYNTHS } from '../../library/synths';
import type { Style } from '../../style';

const GROOVE: Groove = {
  kick: 'X . .X . | X ...x .X .',
  rim: BACKBEAT,
  hat: '..xo ..x. .ox. ..xo',
};

export const TWO_STEP: Style = {
  id: 'two-step',
  name: 'UK garage',
  about: 'A skipping two-step beat',
  keywords: ['two-step', '2-step', 'garage', 'ukg'],
  tempo: { min: 128, max: 136 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: NEO_SOUL_HARMONY,
  melody: { syncopation: 0.75, pace: 3.3, pentatonic: 0.7, melisma: 0.55 },
  vocal: {
    register: 'higher',
    vibrato: 0.25,
    scoop: 0.4,
    breathiness: 0.4,
    reverb: 0.35,
    echo: 0.45,
  },
  band: {
    roomSec: 1.4,
    lilt: 0.63,
    openers: ['drums'],
    tag: 'X..X ..X.',
    core: [
      {
        role: 'drums',
        sound: KITS.punchyMachine,
        channel: { gainDb: 0.5 },
        plays: {
          0: { hat: '..xo' },
          1: GROOVE,
          3: {
            ...GROOVE,
            snare: BACKBEAT,
            rim: '. ...o . .o.o',
            openHat: '. . . . | . . . .x',
          },
        },
        fills: FILLS.breakbeat,
        trimDb: { kick: -2, hat: 4, openHat: 2, snare: -2, rim: 2 },
      },
      {
        role: 'bass',
        sound: SYNTH_BASSES.organBass,
        channel: { gainDb: 2 },
        centre: 38,
        plays: {
          0: 'x - - .',
          1: 'X-.x . .X -. | X-.. ...x -.5. 8.a.',
          3: 'X-.x ..8. .X ...5 | X-.x ...x -.5. 8.a.',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.jazzOrgan,
        channel: { gainDb: -7, pan: 0.25, echo: 0.25 },
        voicing: 'close',
        centre: 66,
        plays: { 0: 'x - - .', 1: '...x -. . .x', 3: 'x-.x -. .x-. .x' },
      },
      lead(SYNTHS.pluck, 76, { echo: 0.3 }),
      lead(SOUNDS.vibraphone, 76),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -12.5, pan: -0.4 },
        voicing: 'triad',
        centre: 74,
        plays: { 2: HELD },
      },
      answers(SOUNDS.fmPiano, 77),
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -6, pan: -0.45 },
        plays: { 2: { shaker: 'ooxo' } },
      },
      {
        role: 'keys',
        sound: SOUNDS.harp,
        channel: { gainDb: -6.5, pan: 0.55 },
        voicing: 'close',
        centre: 72,
        touch: 'ring',
        plays: { 3: '. . . . | 4.32 ..1. . .' },
      },
      PLAYERS.riser,
    ],
  },
};
