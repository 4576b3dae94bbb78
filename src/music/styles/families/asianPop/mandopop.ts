/** A pentatonic ballad, with a zither's ripples and a bamboo flute. */
import { FILLS } from '../../library/fills';
import { CANON_HARMONY } from '../../library/harmonies/canon';
import { answers, lead, PLAYERS } from '../../library/players';
import { HELD, SOFT_BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

export const MANDOPOP: Style = {
  id: 'mandopop',
  name: 'Mandopop',
  about: 'Zither and bamboo flute',
  keywords: [
    'c-pop',
    'cantopop',
    'chinese',
    'chinese pop',
    'guzheng',
    'gufeng',
  ],
  tempo: { min: 64, max: 84 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: CANON_HARMONY,
  melody: { syncopation: 0.2, pace: 2.5, pentatonic: 1, melisma: 0.5 },
  vocal: {
    register: 'higher',
    vibrato: 0.5,
    scoop: 0.55,
    breathiness: 0.5,
    reverb: 0.5,
    echo: 0.25,
  },
  band: {
    roomSec: 2.2,
    isGentle: true,
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -1, reverb: 0.22 },
        plays: {
          1: { highBlock: '. . . o', triangle: 'o . . . | . . . .' },
          2: { kick: 'x ...o x .', rim: SOFT_BACKBEAT, shaker: 'oo' },
          3: { kick: 'X ...x .x .', snare: SOFT_BACKBEAT, hat: 'xooo' },
        },
        fills: FILLS.gentle,
      },
      {
        role: 'bass',
        sound: SOUNDS.fretlessBass,
        channel: { gainDb: 2 },
        centre: 36,
        plays: { 0: 'x - - -', 2: 'x ---o 5 -', 3: 'X ---x -5 -a' },
      },
      {
        role: 'keys',
        sound: SOUNDS.koto,
        channel: { gainDb: -5, pan: 0.35 },
        voicing: 'triad',
        centre: 67,
        touch: 'ring',
        plays: {
          0: '1234 5 . 43',
          1: ['13 4 .3 2', '1 34 5 .3'],
          3: '1234 5-43 4-32 3-21',
        },
      },
      lead(SOUNDS.shakuhachi, 76),
      lead(SOUNDS.violin, 74, { gainDb: 5 }),
    ],
    extras: [
      {
        role: 'keys',
        sound: SOUNDS.piano,
        channel: { gainDb: -6, pan: -0.35 },
        voicing: 'open',
        centre: 60,
        touch: 'ring',
        plays: { 1: 'x - o -', 3: 'x o x o' },
      },
      answers(SOUNDS.shakuhachi, 76),
      {
        ...PLAYERS.pad,
        sound: SOUNDS.slowStrings,
        channel: { gainDb: -11, pan: -0.2 },
        plays: { 3: HELD },
      },
      {
        ...PLAYERS.pad,
        sound: SOUNDS.strings,
        channel: { gainDb: -12, pan: 0.5 },
        voicing: 'triad',
        centre: 77,
        plays: { 4: HELD },
      },
    ],
  },
};
