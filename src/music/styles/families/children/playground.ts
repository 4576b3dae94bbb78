/** A skipping tune for small children, with claps, wood blocks and a xylophone. */
import type { Groove } from '../../band';
import { NURSERY_HARMONY } from '../../library/harmonies/nursery';
import { PERCUSSION_FILLS } from '../../library/percussionFills';
import { answers, lead } from '../../library/players';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = { lowBlock: 'x . x .', highBlock: '. x . xo' };

export const PLAYGROUND: Style = {
  id: 'playground',
  name: 'Sing-along',
  about: 'Xylophone and clapping',
  keywords: [
    'singalong',
    'nursery rhyme',
    'kids',
    'children',
    'toddler',
    'preschool',
    'cartoon',
  ],
  tempo: { min: 100, max: 124 },
  beatsPerBar: 4,
  swing: 0.6,
  harmony: NURSERY_HARMONY,
  melody: { syncopation: 0, pace: 2.6, pentatonic: 0.6, melisma: 0 },
  vocal: {
    register: 'higher',
    vibrato: 0.15,
    scoop: 0.15,
    breathiness: 0.2,
    reverb: 0.22,
    echo: 0,
  },
  band: {
    roomSec: 1,
    openers: ['guitar'],
    tag: 'X xx X X',
    core: [
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -4, highPassHz: 45 },
        plays: {
          1: GROOVE,
          2: { ...GROOVE, kick: 'x . x .' },
          3: { ...GROOVE, kick: 'X . X .', clap: '. x . x | . x xx x' },
        },
        fills: PERCUSSION_FILLS.woodblocks,
      },
      {
        role: 'bass',
        sound: SOUNDS.tuba,
        channel: { gainDb: 2 },
        centre: 41,
        plays: { 0: 'x. . 5. .', 3: 'X. . 5. . | X. 3. 5. a.' },
      },
      {
        role: 'guitar',
        sound: SOUNDS.nylonGuitar,
        channel: { gainDb: -3.5, pan: -0.35, highPassHz: 220 },
        grip: 'high',
        plays: { 0: 'x - o -', 1: 'x ou x ou', 3: 'X xu .u xu' },
      },
      lead(SOUNDS.xylophone, 79),
      lead(SOUNDS.clarinet, 70),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.marimba,
        channel: { gainDb: -7, pan: 0.45 },
        voicing: 'triad',
        centre: 67,
        plays: { 2: '1 3 2 3', 3: '13 23 13 2' },
      },
      answers(SOUNDS.glockenspiel, 86),
      {
        role: 'keys',
        sound: SOUNDS.pizzicato,
        channel: { gainDb: -10, pan: -0.55 },
        voicing: 'triad',
        centre: 62,
        plays: { 3: '. x . x' },
      },
      {
        role: 'drums',
        name: 'Tambourine',
        sound: KITS.percussion,
        channel: { gainDb: -9.5, pan: 0.5 },
        plays: { 4: { tambourine: 'xo', triangle: 'x . . .' } },
      },
    ],
  },
};
