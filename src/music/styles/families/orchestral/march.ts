/** A parade band: tuba on the beat, horns after it, and a rudimental snare. */
import { CLASSICAL_HARMONY } from '../../library/harmonies/classical';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const MARCH: Style = {
  id: 'march',
  name: 'March',
  about: 'A brass band on parade',
  keywords: [
    'marching band',
    'brass band',
    'fanfare',
    'military',
    'parade',
    'oompah',
  ],
  tempo: { min: 108, max: 124 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: CLASSICAL_HARMONY,
  melody: { syncopation: 0, pace: 2.9, pentatonic: 0.1, melisma: 0 },
  vocal: {
    register: 'lower',
    vibrato: 0.4,
    scoop: 0.1,
    breathiness: 0.05,
    reverb: 0.35,
    echo: 0,
  },
  band: {
    roomSec: 1.7,
    openers: ['drums'],
    tag: 'X. X.XX X. X.',
    core: [
      {
        role: 'drums',
        sound: KITS.jazz,
        channel: { gainDb: -6, reverb: 0.25 },
        plays: {
          1: { kick: 'x . x .', snare: 'x. o..o x. ooo' },
          3: { kick: 'X x X x', snare: 'X..o x. xoo X.x. | X..o x. oooooo X' },
          4: {
            kick: 'X x X x',
            snare: 'X.oo xooo X.oo oooooo',
            crash: 'x . x .',
          },
        },
        fills: PERCUSSION_FILLS.rudiments,
        trimDb: { crash: -5 },
      },
      {
        role: 'bass',
        sound: SOUNDS.tuba,
        channel: { gainDb: 3 },
        centre: 38,
        plays: {
          0: 'x. . 5. .',
          1: 'x. 5. x. 5.',
          3: 'X. 5. X. 5. | X. 5. 85 3a',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.frenchHorns,
        channel: { gainDb: -2, pan: -0.35 },
        voicing: 'triad',
        centre: 60,
        plays: { 0: 'o - - -', 1: '..x.', 3: '..x. ..x. ..xx ..x.' },
      },
      lead(SOUNDS.trumpet, 72, { gainDb: 3.5 }),
      lead(SOUNDS.clarinet, 74),
    ],
    extras: [
      answers(SOUNDS.flute, 86),
      {
        role: 'keys',
        sound: SOUNDS.trombone,
        channel: { gainDb: -3.5, pan: 0.4 },
        voicing: 'triad',
        centre: 55,
        plays: { 2: '1 - 2 - | 3 - 2 -.' },
      },
      {
        role: 'keys',
        sound: SOUNDS.glockenspiel,
        channel: { gainDb: -8.5, pan: 0.5 },
        voicing: 'triad',
        centre: 84,
        touch: 'ring',
        plays: { 3: '3 . 2 . | 1 2 3 .' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -8, pan: 0.2 },
        voicing: 'triad',
        centre: 69,
        plays: { 4: 'X- -..x X. x.' },
      },
    ],
  },
};
