/** A clipped four in the verses, and the habanera and three-three-two in the choruses. */
import { TANGO_HARMONY } from '../../library/harmonies/tango';
import { answers, lead } from '../../library/players';
import { SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const TANGO: Style = {
  id: 'tango',
  name: 'Tango',
  about: 'Bandoneon and violin',
  keywords: ['milonga', 'argentine', 'bandoneon', 'habanera'],
  tempo: { min: 108, max: 126 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: TANGO_HARMONY,
  melody: { syncopation: 0.3, pace: 3.1, pentatonic: 0, melisma: 0.15 },
  vocal: {
    register: 'lower',
    vibrato: 0.7,
    scoop: 0.45,
    breathiness: 0.15,
    reverb: 0.35,
    echo: 0,
  },
  band: {
    roomSec: 1.5,
    openers: ['keys', 'bass'],
    tag: 'X. . X. .',
    core: [
      {
        role: 'bass',
        sound: SOUNDS.uprightBass,
        channel: { gainDb: 0 },
        centre: 38,
        plays: {
          0: 'x - - 5',
          1: 'X. 5. X. 5c',
          3: 'X- -5 8. 5.',
          4: 'X- -5 -- 8c',
        },
      },
      {
        role: 'keys',
        sound: SOUNDS.bandoneon,
        channel: { gainDb: -8.5, pan: 0.3 },
        voicing: 'close',
        centre: 62,
        plays: {
          0: 'x - - -',
          1: ['X.. o.. X.. o..', 'X.. o.. X.. o.. | oX -. x. .o'],
          3: 'X- .x X. x.',
          4: 'X- .X -. X.',
        },
      },
      lead(SOUNDS.violin, 76, { gainDb: 5 }),
      lead(SOUNDS.bandoneon, 71),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -8.5, pan: -0.35 },
        voicing: 'open',
        centre: 57,
        plays: { 1: 'X.. . x.. .', 3: 'X. .x x. x.', 4: 'X. .X .. X.' },
      },
      answers(SOUNDS.violin, 76, { gainDb: 0.5 }),
      {
        role: 'keys',
        sound: SOUNDS.strings,
        channel: { gainDb: -7.5, pan: -0.5 },
        voicing: 'triad',
        centre: 72,
        inOctaves: true,
        plays: { 3: '3 - -2 1. | 2 - - -' },
      },
      {
        role: 'keys',
        sound: SOUNDS.pizzicato,
        channel: { gainDb: -7.5, pan: 0.55 },
        voicing: 'triad',
        centre: 60,
        plays: { 2: '1 .3 2 3' },
      },
    ],
  },
};
