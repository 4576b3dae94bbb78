/** Church on Sunday: piano, organ, handclaps and a plagal amen. */
import { FILLS } from '../../library/fills';
import { GOSPEL_HARMONY } from '../../library/harmonies/gospel';
import { answers, lead, PLAYERS } from '../../library/players';
import { BACKBEAT, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const GOSPEL: Style = {
  id: 'gospel',
  name: 'Gospel',
  about: 'Piano, organ and handclaps',
  keywords: ['worship', 'hymn', 'spiritual', 'praise', 'church'],
  tempo: { min: 84, max: 116 },
  beatsPerBar: 4,
  swing: 0.64,
  harmony: GOSPEL_HARMONY,
  melody: { syncopation: 0.5, pace: 2.6, pentatonic: 0.9, melisma: 0.9 },
  vocal: {
    register: 'higher',
    vibrato: 0.8,
    scoop: 0.7,
    breathiness: 0.15,
    reverb: 0.5,
    echo: 0.05,
  },
  band: {
    roomSec: 2.2,
    openers: ['keys'],
    tag: 'X-x -x- X X',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -2.5 },
        plays: {
          1: { kick: 'x . x .', pedal: SOFT_BACKBEAT },
          2: { kick: 'X .o x .', snare: SOFT_BACKBEAT, hat: 'x' },
          3: { kick: 'X .x X .x', snare: BACKBEAT, clap: BACKBEAT, ride: 'x' },
        },
        fills: FILLS.shuffle,
      },
      {
        role: 'bass',
        sound: SOUNDS.fingeredBass,
        channel: { gainDb: 0.5 },
        centre: 35,
        plays: { 1: 'X - -5 -c', 3: 'X -3 5 6c', 4: 'X 3 5 c' },
      },
      {
        role: 'keys',
        sound: SOUNDS.brightPiano,
        channel: { gainDb: -6.5, pan: -0.3 },
        voicing: 'close',
        centre: 63,
        touch: 'ring',
        plays: { 0: 'X - 123 x', 1: 'X -o - x', 3: 'X xo -x x1' },
      },
      lead(SOUNDS.rockOrgan, 76, { gainDb: 5 }),
      lead(SOUNDS.brightPiano, 76),
    ],
    extras: [
      {
        ...PLAYERS.pad,
        sound: SOUNDS.organ,
        channel: { gainDb: -5, pan: 0.4 },
        centre: 67,
      },
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -6, pan: -0.5 },
        plays: { 2: { clap: SOFT_BACKBEAT }, 3: { tambourine: 'oo Xo oo Xo' } },
      },
      answers(SOUNDS.rockOrgan, 77, { gainDb: 0.5 }),
      {
        role: 'keys',
        sound: SOUNDS.brass,
        channel: { gainDb: -10, pan: 0.3 },
        voicing: 'triad',
        centre: 68,
        plays: { 4: '. .X . . | . .X -. X.' },
      },
    ],
  },
};
